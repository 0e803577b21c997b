import { router } from 'expo-router';
import { useEffect } from 'react';
import { tick } from '../lib/tracking/commands';
import { useApp } from './useApp';
import { useCommand } from './useCommand';

/** Opens the drive that a tapped notification is about. Mounted with the navigator, so a cold start works. */
export function useNotificationTaps(): void {
  const { device, published } = useApp();
  const run = useCommand();

  useEffect(
    () =>
      device.notifier.onTap(async (sessionId) => {
        // A scheduled notification shows without the app running, so its drive may not be closed yet.
        await run(tick());
        const { snapshot } = published.getState();
        if (!snapshot?.settings.onboarded) return;
        const ended = sessionId !== null && sessionId !== snapshot.tracking.live?.sessionId;
        if (ended) router.navigate(`/review/${sessionId}`);
        else if (router.canDismiss()) router.dismissTo('/');
        else router.navigate('/');
      }),
    [device, published, run],
  );
}
