import type { Haptics } from '../haptics';
import type { ExpoModules } from './modules';

export function expoHaptics({ Haptics }: ExpoModules): Haptics {
  const feedback = (type: keyof typeof Haptics.NotificationFeedbackType) => () => {
    // A phone that cannot vibrate loses nothing that the screen does not show.
    Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]).catch(() => {});
  };
  return { saved: feedback('Success'), removed: feedback('Warning'), refused: feedback('Error') };
}
