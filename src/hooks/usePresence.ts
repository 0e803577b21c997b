import { useCallback, useEffect, useState } from 'react';
import { SECOND } from '../constants/time';
import { comeToForeground, tick } from '../lib/tracking/commands';
import { useApp } from './useApp';
import { useIsOnScreen } from './useIsOnScreen';

const TICK_INTERVAL = 10 * SECOND;

/** Tells the app when it is on screen. iOS mounts the routes in the background too, where this waits. */
export function usePresence(): { failed: boolean; retry(): Promise<void> } {
  const { device, send, watch } = useApp();
  const onScreen = useIsOnScreen();
  const [failed, setFailed] = useState(false);

  const enterForeground = useCallback(() => {
    watch();
    return send(comeToForeground()).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }, [send, watch]);

  useEffect(() => {
    if (!onScreen) return;
    // A failed tick changes nothing, and the next one tries again.
    const sendTick = (): void => void send(tick()).catch(() => {});
    const timer = setInterval(sendTick, TICK_INTERVAL);
    void enterForeground();
    return () => {
      clearInterval(timer);
      if (!device.lifecycle.isOnScreen()) sendTick();
    };
  }, [onScreen, enterForeground, send, device]);

  return { failed, retry: enterForeground };
}
