import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { SECOND } from '../constants/time';
import { comeToForeground, tick } from '../lib/tracking/commands';
import { useApp } from './useApp';

const TICK_EVERY = 10 * SECOND;

/** Tells the app when it is on screen. iOS mounts the routes in the background too, where this waits. */
export function usePresence(): { failed: boolean; retry(): Promise<void> } {
  const { device, send, watch } = useApp();
  const onScreen = useSyncExternalStore(device.lifecycle.onChange, device.lifecycle.isOnScreen);
  const [failed, setFailed] = useState(false);

  const arrive = useCallback(() => {
    watch();
    return send(comeToForeground()).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }, [send, watch]);

  useEffect(() => {
    if (!onScreen) return;
    // A failed tick changes nothing, and the next one tries again.
    const passTime = (): void => void send(tick()).catch(() => {});
    const timer = setInterval(passTime, TICK_EVERY);
    void arrive();
    return () => {
      clearInterval(timer);
      if (!device.lifecycle.isOnScreen()) passTime();
    };
  }, [onScreen, arrive, send, device]);

  return { failed, retry: arrive };
}
