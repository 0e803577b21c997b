import type { MotionActivityCallback, MotionActivityObject } from 'expo-location';
import type { Activity } from '../../src/lib/detection/types';
import { nativeError, type System } from './system';

const KINDS = ['automotive', 'cycling', 'running', 'walking', 'stationary', 'unknown'];

/** Android's steps: a kind is detected from a confidence of 50, and highly so from 75. */
function toSample({ t, kind, confidence }: Activity): MotionActivityObject {
  const level = [50, 75].filter((step) => confidence >= step).length;
  const states = KINDS.map((each) => [
    each,
    each === kind ? { detected: level > 0, confidence: level } : { detected: false, confidence: 0 },
  ]);
  return { timestamp: t, activities: Object.fromEntries(states) };
}

/** Motion subscriptions, which die with their process. */
export function createMotion(system: System) {
  const subscriptions = new Set<{ callback: MotionActivityCallback; madeOnScreen: boolean }>();
  return {
    async watchMotionActivityAsync(callback: MotionActivityCallback) {
      if (system.access.motion !== 'granted') throw nativeError('ERR_MOTION_ACTIVITY_UNAUTHORIZED');
      const subscription = { callback, madeOnScreen: system.onScreen };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    async report(activity: Activity) {
      if (system.access.motion !== 'granted') return;
      for (const { callback, madeOnScreen } of [...subscriptions]) {
        const paused = system.manner === 'android' && madeOnScreen && !system.onScreen;
        if (!paused) await callback(toSample(activity));
      }
    },
  };
}
