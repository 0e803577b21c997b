import { SECOND } from '../../src/constants/time';
import type { Fix } from '../../src/lib/detection/types';
import { comeToForeground, tick } from '../../src/lib/tracking/commands';
import { createGps } from './gps';
import { startProcess, type AppProcess, type Platform } from './process';

const HEADLESS_LIFETIME = 2 * SECOND;

/** Starts and ends the app's process, for the user and for location events. */
export function createLauncher(platform: Platform) {
  const { system, tasks } = platform;
  const gps = createGps(system, tasks);
  let running: AppProcess | null = null;
  /** When a process that has never been on screen last had an event. */
  let headlessSince: number | null = null;
  let forceQuit = false;

  function endJavaScript(): void {
    running?.kill();
    running = null;
    headlessSince = null;
  }

  function kill(): void {
    endJavaScript();
    gps.forgetNewest();
    system.onScreen = false;
    system.changed();
  }

  function wake(): AppProcess {
    if (!running || headlessSince !== null) headlessSince = system.now;
    return (running ??= startProcess(platform));
  }

  function setOnScreen(onScreen: boolean): void {
    if (system.onScreen === onScreen) return;
    system.onScreen = onScreen;
    running?.announceState();
  }

  return {
    running: () => running,
    kill,
    forceQuit() {
      kill();
      forceQuit = system.manner === 'ios';
    },
    async open() {
      setOnScreen(true);
      forceQuit = false;
      headlessSince = null;
      const { app } = (running ??= startProcess(platform));
      app.watch();
      system.changed();
      // A logbook that will not open is published as a failure, for the screens to show.
      await app.send(comeToForeground()).catch((error: unknown) => {
        if (!app.published.getState().failure) throw error;
      });
      return app;
    },
    async background() {
      setOnScreen(false);
      system.changed();
      await running?.app.send(tick());
    },
    endIdleProcess() {
      const idle = headlessSince !== null && system.now - headlessSince >= HEADLESS_LIFETIME;
      if (idle && system.manner === 'android') endJavaScript();
    },
    async deliver(fixes: readonly Fix[]) {
      if (forceQuit) return;
      const deliveries = fixes.flatMap((fix) => gps.deliveriesOf(fix, running !== null));
      for (const { name } of tasks.all()) {
        const batch = deliveries.filter(({ task }) => task === name).map(({ fix }) => fix);
        if (batch.length > 0 || fixes.length === 0) await wake().runTask(name, batch);
      }
    },
  };
}
