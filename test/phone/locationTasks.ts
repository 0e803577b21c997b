import type { LocationTaskOptions } from 'expo-location';
import type { Fix } from '../../src/lib/detection/types';
import type { ExpoModules } from '../../src/lib/device/expo/modules';
import { allowsAlways, nativeError, type System } from './system';

export const Accuracy = { Balanced: 3, High: 4 } as ExpoModules['Location']['Accuracy'];

export interface Registration {
  name: string;
  options: LocationTaskOptions;
  /** Android's foreground service is running for this task. */
  service: boolean;
  /** False on Android for a task that was started while location services were off. */
  subscribed: boolean;
  lastFix: Fix | null;
}

export function isDense({ options }: Registration): boolean {
  return (options.accuracy ?? Accuracy.Balanced) >= Accuracy.High;
}

export type LocationTasks = ReturnType<typeof createLocationTasks>;

/** The system's record of location tasks, which survives the process and a reboot. */
export function createLocationTasks(system: System) {
  const registrations = new Map<string, Registration>();
  const android = system.manner === 'android';

  function refusal({ foregroundService }: LocationTaskOptions): string | null {
    if (system.access.location !== 'granted') return 'ERR_LOCATION_UNAUTHORIZED';
    if (!android) return system.access.locationServices ? null : 'ERR_LOCATION_SERVICES_DISABLED';
    if (foregroundService) return system.onScreen ? null : 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED';
    return allowsAlways(system) ? null : 'ERR_LOCATION_BACKGROUND_UNAUTHORIZED';
  }

  const all = (): Registration[] => [...registrations.values()];

  return {
    all,
    unregister: (name: string) => registrations.delete(name),
    runningService: () => all().find(({ service }) => service)?.options.foregroundService,
    /** After a reboot or an update, Android brings tasks back without their service or their interval. */
    restore() {
      for (const task of all()) {
        Object.assign(task, {
          service: false,
          lastFix: null,
          options: { ...task.options, timeInterval: undefined },
        });
      }
    },
    Location: {
      Accuracy,
      hasStartedLocationUpdatesAsync: async (name: string) => registrations.has(name),
      async startLocationUpdatesAsync(name: string, options: LocationTaskOptions = {}) {
        const code = refusal(options);
        if (code) throw nativeError(code);
        const service = android && options.foregroundService !== undefined;
        registrations.set(name, {
          name,
          options,
          service,
          subscribed: system.access.locationServices,
          lastFix: null,
        });
        system.changed();
      },
      async stopLocationUpdatesAsync(name: string) {
        if (!registrations.delete(name)) throw nativeError('E_TASK_NOT_FOUND');
        system.changed();
      },
    },
  };
}
