import { SECOND } from '../../../constants/time';
import type { ExpoModules } from './modules';

/** The only task on iOS. On Android it owns the foreground service. */
export const WATCH_TASK = 'roadtally-watch';
/** Android's dense fixes. It has no service of its own, so it can be started from the background. */
export const DRIVE_TASK = 'roadtally-drive';

export const ANDROID_SERVICE = {
  notificationTitle: 'Logging your drives',
  notificationBody: 'Your location stays on this phone.',
};

export interface TaskRequest {
  dense: boolean;
  /** Location is allowed in the background. */
  always: boolean;
  onScreen: boolean;
  /** This process has never been on screen. */
  headless: boolean;
}

export async function stopTask({ Location }: ExpoModules, name: string): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(name)) await Location.stopLocationUpdatesAsync(name);
}

/** Pausing, a distance filter or a lower accuracy would each let iOS suspend the app. */
export function startIosTask({ Location }: ExpoModules, { dense }: TaskRequest): Promise<void> {
  return Location.startLocationUpdatesAsync(WATCH_TASK, {
    accuracy: dense ? Location.Accuracy.High : Location.Accuracy.Balanced,
    pausesUpdatesAutomatically: false,
  });
}

export async function startAndroidTasks(modules: ExpoModules, request: TaskRequest): Promise<void> {
  const { Location } = modules;
  // The distance saves wakes, not positioning. At Expo's 100 m, a car leaving a car park goes unreported.
  const resting = { accuracy: Location.Accuracy.Balanced, timeInterval: 30 * SECOND, distanceInterval: 50 };
  // Without a screen each fix starts JavaScript anew, which draws on a daily quota of job time.
  const timeInterval = (request.headless ? 10 : 5) * SECOND;
  const dense = { accuracy: Location.Accuracy.High, timeInterval, distanceInterval: 0 };

  // Android refuses a service from the background, and a task without one unless location is "always".
  if (request.onScreen) {
    const options = request.dense && !request.always ? dense : resting;
    await Location.startLocationUpdatesAsync(WATCH_TASK, { ...options, foregroundService: ANDROID_SERVICE });
  }
  if (!request.dense || !request.always) return stopTask(modules, DRIVE_TASK);

  // Starting again restarts the GPS, which a new process for each fix must not do.
  if (request.onScreen || !(await Location.hasStartedLocationUpdatesAsync(DRIVE_TASK))) {
    await Location.startLocationUpdatesAsync(DRIVE_TASK, dense);
  }
}
