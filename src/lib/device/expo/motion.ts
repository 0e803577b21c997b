import type { LocationSubscription, MotionActivityObject } from 'expo-location';
import type { Activity } from '../../detection/types';
import type { ExpoModules } from './modules';

/** The first that holds is reported: at a red light, iOS says both automotive and stationary. */
const KINDS = ['automotive', 'cycling', 'running', 'walking', 'stationary'] as const;

/** Expo's low, medium and high, which on Android part at 50 and 75. */
const CONFIDENCE = [30, 60, 90];

function toActivity({ activities, timestamp }: MotionActivityObject): Activity {
  const kind = KINDS.find((each) => activities[each].detected) ?? 'unknown';
  return { t: Math.round(timestamp), kind, confidence: CONFIDENCE[activities[kind].confidence] };
}

interface MotionWatch {
  /** Subscribes afresh, since Android pauses a subscription when the app leaves the screen. */
  restart(): Promise<void>;
  stop(): void;
}

export function motionWatch(
  { Location }: ExpoModules,
  onActivity: (activity: Activity) => Promise<void>,
): MotionWatch {
  let subscription: LocationSubscription | null = null;

  function stop(): void {
    subscription?.remove();
    subscription = null;
  }

  return {
    stop,
    async restart() {
      stop();
      // Motion is only a hint. Where it is unavailable or a report fails, detection goes by speed.
      const report = (sample: MotionActivityObject) => onActivity(toActivity(sample)).catch(() => {});
      subscription = await Location.watchMotionActivityAsync(report).catch(() => null);
    },
  };
}
