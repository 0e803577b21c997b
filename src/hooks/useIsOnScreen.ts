import { useSyncExternalStore } from 'react';
import { useApp } from './useApp';

/** Whether the app is in the foreground. On iOS, location tracking keeps timers running outside it. */
export function useIsOnScreen(): boolean {
  const { lifecycle } = useApp().device;
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isOnScreen);
}
