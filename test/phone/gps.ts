import { MINUTE, SECOND } from '../../src/constants/time';
import { metresBetween } from '../../src/lib/conditions/geo';
import type { Fix } from '../../src/lib/detection/types';
import { Accuracy, isDense, type LocationTasks, type Registration } from './locationTasks';
import { allowsAlways, type System } from './system';

const IOS_RELAUNCH_M = 500;
const ANDROID_THROTTLED_INTERVAL = 20 * MINUTE;
const ANDROID_DEFAULTS = {
  dense: { timeInterval: 2 * SECOND, distanceInterval: 50 },
  resting: { timeInterval: 3 * SECOND, distanceInterval: 100 },
};
/** A recording's fixes do not fall exactly on the interval that was asked for. */
const INTERVAL_SLACK = 0.9;
const APPROXIMATE = { gridDegrees: 0.02, accuracyM: 2000 };

export interface Delivery {
  task: string;
  fix: Fix;
}

/** Decides which of the phone's fixes reach which task, and in what state. */
export function createGps(system: System, tasks: LocationTasks) {
  /** Android's one filter on timestamps, shared by all tasks. */
  let newest = -Infinity;
  /** The position that iOS has cached. */
  let cached: Fix | null = null;

  function asReported(task: Registration, fix: Fix): Delivery {
    const unknownSpeed = system.manner === 'android' ? 0 : -1;
    // Below high accuracy, a position comes from Wi-Fi and masts, which give no speed.
    const fromSatellites = system.access.preciseLocation && (system.manner === 'plain' || isDense(task));
    const reported = { ...fix, speedMps: fromSatellites ? (fix.speedMps ?? unknownSpeed) : unknownSpeed };
    if (system.access.preciseLocation) return { task: task.name, fix: reported };
    const { gridDegrees, accuracyM } = APPROXIMATE;
    const snap = (degrees: number): number => Math.round(degrees / gridDegrees) * gridDegrees;
    return { task: task.name, fix: { ...reported, lat: snap(fix.lat), lon: snap(fix.lon), accuracyM } };
  }

  function isDue(task: Registration, fix: Fix, throttled: boolean): boolean {
    if (!task.subscribed) return false;
    if (!task.lastFix) return true;
    const defaults = ANDROID_DEFAULTS[isDense(task) ? 'dense' : 'resting'];
    const { timeInterval = defaults.timeInterval, distanceInterval = defaults.distanceInterval } =
      task.options;
    const interval = throttled ? ANDROID_THROTTLED_INTERVAL : timeInterval * INTERVAL_SLACK;
    return (
      Math.abs(fix.t - task.lastFix.t) >= interval && metresBetween(task.lastFix, fix) >= distanceInterval
    );
  }

  function onAndroid(fix: Fix): Delivery[] {
    const throttled = !system.onScreen && !tasks.runningService();
    if (throttled && !allowsAlways(system)) return [];
    const due = tasks.all().filter((task) => isDue(task, fix, throttled));
    if (due.length === 0 || fix.t <= newest) return [];
    for (const task of due) task.lastFix = fix;
    newest = fix.t;
    return [asReported(due[0], fix)];
  }

  function iosSuspends({ options }: Registration): boolean {
    const { pausesUpdatesAutomatically = true, distanceInterval = 0, accuracy = Accuracy.Balanced } = options;
    return (
      !system.onScreen && (pausesUpdatesAutomatically || distanceInterval > 0 || accuracy < Accuracy.Balanced)
    );
  }

  function onIos(fix: Fix, running: boolean): Delivery[] {
    const stale = (cached ??= fix);
    if (!running && !(metresBetween(stale, fix) >= IOS_RELAUNCH_M)) return [];
    cached = fix;
    const awake = tasks.all().filter((task) => !running || !iosSuspends(task));
    return awake.flatMap((task) => (running ? [fix] : [stale, fix]).map((each) => asReported(task, each)));
  }

  return {
    /** `running` is whether the app has a process. */
    deliveriesOf(fix: Fix, running: boolean): Delivery[] {
      if (system.access.location !== 'granted' || !system.access.locationServices) return [];
      if (system.manner === 'android') return onAndroid(fix);
      if (!running && !allowsAlways(system)) return [];
      return system.manner === 'ios' ? onIos(fix, running) : tasks.all().map((task) => asReported(task, fix));
    },
    forgetNewest() {
      newest = -Infinity;
    },
  };
}
