import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME } from '../../src/lib/device/expo/sqlite';
import { runJob } from './job';
import { MEMORY_KEY } from './memory';
import type { Simulator } from './simulator';

/** Swaps the phone for a new one. It goes round the app, so it works when the logbook will not open. */
export function startOver(simulator: Simulator): Promise<void> {
  return runJob(simulator, { kind: 'start-over', title: 'Starting over' }, async () => {
    simulator.phone.kill();
    await simulator.database.close();
    await deleteDatabaseAsync(DATABASE_NAME);
    localStorage.removeItem(MEMORY_KEY);
    location.replace('/');
    // The job lasts until the page is gone, or the clock would tick and be remembered again.
    await new Promise(() => {});
  });
}
