import * as SQLite from 'expo-sqlite';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openExpoDatabase } from '../../src/lib/device/expo/sqlite';
import { createSimulator, type Simulator } from './simulator';

export type Boot =
  | { stage: 'starting' | 'in-another-tab' }
  | { stage: 'failed'; cause: string }
  | { stage: 'ready'; simulator: Simulator };

const LOCK = 'roadtally-database';

/** SQLite's web build serves one tab at a time, so a tab waits its turn and keeps it until it closes. */
async function takeTurn(onWaiting: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK)) onWaiting();
  await new Promise<void>((granted) => {
    void navigator.locks.request(LOCK, () => new Promise(() => granted()));
  });
}

export function boot(): StoreApi<Boot> {
  const booting = createStore<Boot>(() => ({ stage: 'starting' }));

  async function start(): Promise<void> {
    await takeTurn(() => booting.setState({ stage: 'in-another-tab' }));
    const simulator = createSimulator(await openExpoDatabase(SQLite));
    await simulator.phone.open();
    booting.setState({ stage: 'ready', simulator });
  }

  start().catch((error: unknown) => booting.setState({ stage: 'failed', cause: String(error) }));
  return booting;
}
