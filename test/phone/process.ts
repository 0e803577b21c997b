import type { LocationObject } from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import type { AppStateStatus } from 'react-native';
import { createApp } from '../../src/lib/app/createApp';
import type { Fix } from '../../src/lib/detection/types';
import type { Clock } from '../../src/lib/device/clock';
import type { Device } from '../../src/lib/device/device';
import { expoDevice } from '../../src/lib/device/expo/device';
import type { ExpoModules } from '../../src/lib/device/expo/modules';
import type { Assistant } from './assistant';
import type { Disk } from './disk';
import type { FileStore } from './files';
import type { LocationTasks } from './locationTasks';
import { createMotion } from './motion';
import type { NotificationCentre } from './notifications';
import { permissionCalls } from './permissions';
import type { Sundries } from './sundries';
import type { System } from './system';

/** The parts of the phone that a process runs on. */
export interface Platform {
  system: System;
  clock: Clock;
  tasks: LocationTasks;
  centre: NotificationCentre;
  disk: Disk;
  sundries: Sundries;
  assistant: Assistant;
  files: FileStore;
  overrides: Partial<Device>;
  /** Runs before each call that the app makes to location, notifications or the database. */
  beforeCall(name: string, args: unknown[]): void;
}

function toLocation({ t, lat, lon, speedMps, accuracyM }: Fix): LocationObject {
  const unused = { altitude: null, altitudeAccuracy: null, heading: null };
  return {
    timestamp: t,
    coords: { latitude: lat, longitude: lon, speed: speedMps, accuracy: accuracyM, ...unused },
  };
}

export type AppProcess = ReturnType<typeof startProcess>;

/** One run of the app's JavaScript: what the production entry does, on doubles of the Expo modules. */
export function startProcess({
  system,
  clock,
  tasks,
  centre,
  disk,
  sundries,
  assistant,
  files,
  overrides,
  beforeCall,
}: Platform) {
  const executors = new Map<string, TaskManagerTaskExecutor>();
  const stateListeners = new Set<(state: AppStateStatus) => void>();
  const motion = createMotion(system);
  const appState = (): AppStateStatus => (system.onScreen ? 'active' : 'background');
  const announceState = (): void => stateListeners.forEach((listener) => listener(appState()));
  // A prompt takes the app off the screen and back.
  const permissions = permissionCalls(system, announceState);
  let alive = true;

  /** A killed process cannot be halted here, so instead none of its calls reaches the phone. */
  function mortal<Module extends object>(module: Module): Module {
    const guard =
      (name: string, call: (...args: unknown[]) => unknown) =>
      async (...args: unknown[]) => {
        if (alive) beforeCall(name, args);
        if (!alive) throw new Error('The process was killed');
        return call(...args);
      };
    const entries = Object.entries(module).map(([name, member]) => [
      name,
      /Async$|^(exec|run|all)$/.test(name) ? guard(name, member) : member,
    ]);
    return Object.fromEntries(entries);
  }

  const modules: ExpoModules = {
    ...sundries.modules,
    ...assistant.modules,
    ...files.modules,
    AppState: {
      get currentState() {
        return appState();
      },
      addEventListener(_type, listener) {
        stateListeners.add(listener);
        return { remove: () => stateListeners.delete(listener) };
      },
    },
    Location: mortal({
      ...tasks.Location,
      ...permissions.Location,
      watchMotionActivityAsync: motion.watchMotionActivityAsync,
    }),
    Notifications: mortal({ ...centre.calls, ...permissions.Notifications }),
    TaskManager: { defineTask: (name, executor) => void executors.set(name, executor) },
  };

  // The worst case on iOS: the sandbox refuses the boot identifier, so each process has its own.
  const processId = crypto.randomUUID();
  const app = createApp({
    ...expoDevice(modules, system.manner === 'android' ? 'android' : 'ios'),
    clock: system.manner === 'ios' ? { ...clock, getBootId: () => processId } : clock,
    openDatabase: async () => mortal(await disk.connect()),
    ...overrides,
  });

  return {
    app,
    reportMotion: motion.report,
    announceState,
    kill() {
      alive = false;
      centre.forgetProcess();
      assistant.forgetProcess();
    },
    /** With no fixes, this is the error that iOS sends when it cannot find a position. */
    async runTask(taskName: string, fixes: Fix[]) {
      const execute = executors.get(taskName);
      if (!execute) return void tasks.unregister(taskName);
      const body =
        fixes.length > 0
          ? { data: { locations: fixes.map(toLocation) }, error: null }
          : { data: null, error: { code: 0, message: 'Location unknown' } };
      // The system would drop a failure. Here it is raised unless a kill caused it, so that tests see it.
      await execute({ ...body, executionInfo: { eventId: '', taskName } }).catch((error: unknown) => {
        if (alive) throw error;
      });
    },
  };
}
