import type { LocationObject } from 'expo-location';
import type { Fix } from '../../detection/types';
import type { Device } from '../device';
import type { Lifecycle } from '../lifecycle';
import type { LocationListener, LocationSource } from '../locationSource';
import {
  ANDROID_SERVICE,
  DRIVE_TASK,
  startAndroidTasks,
  startIosTask,
  stopTask,
  WATCH_TASK,
} from './locationTasks';
import type { ExpoModules } from './modules';
import { motionWatch } from './motion';

const TASKS = [DRIVE_TASK, WATCH_TASK];

function toFix({ timestamp, coords }: LocationObject): Fix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: coords.speed,
    accuracyM: coords.accuracy,
  };
}

export function createExpoLocation(
  modules: ExpoModules,
  system: Device['system'],
  lifecycle: Lifecycle,
): LocationSource {
  let listener: LocationListener | undefined;
  let headless = true;
  const motion = motionWatch(modules, async (activity) => listener?.onActivity(activity));
  const startTasks = system === 'ios' ? startIosTask : startAndroidTasks;

  return {
    listen(given) {
      listener = given;
      // Android gives each fix to only one of the tasks, so both feed the same listener.
      for (const name of TASKS) {
        modules.TaskManager.defineTask<{ locations?: LocationObject[] } | null>(name, async ({ data }) => {
          // iOS also wakes the task to report an error, with no locations.
          if (data?.locations) await given.onFixes(data.locations.map(toFix));
        });
      }
    },
    async start(sampling, access) {
      const dense = sampling === 'dense';
      const onScreen = lifecycle.isOnScreen();
      if (onScreen) headless = false;
      await startTasks(modules, { dense, always: access.alwaysLocation === 'granted', onScreen, headless });
      // An iPhone classifies motion all day anyway. Android runs its sensors for whoever is asking.
      if (access.motion === 'granted' && (dense || onScreen || system === 'ios')) await motion.restart();
      else motion.stop();
    },
    async stop() {
      motion.stop();
      for (const name of TASKS) await stopTask(modules, name);
    },
    async reportsOnlyMovement() {
      return system === 'android' && !(await modules.Location.hasStartedLocationUpdatesAsync(DRIVE_TASK));
    },
    async serviceSeemsDown() {
      if (system === 'ios') return false;
      const tray = await modules.Notifications.getPresentedNotificationsAsync();
      return !tray.some(({ request }) => request.content.title === ANDROID_SERVICE.notificationTitle);
    },
  };
}
