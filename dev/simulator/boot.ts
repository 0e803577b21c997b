import { createStore, type StoreApi } from 'zustand/vanilla';
import { openBrowserDatabase } from './browserDatabase';
import { createSimulator, type Simulator } from './simulator';

export type Boot =
  | { stage: 'starting' | 'in-another-tab' }
  | { stage: 'failed'; cause: string }
  | { stage: 'ready'; simulator: Simulator };

export function bootSimulator(): StoreApi<Boot> {
  const bootStore = createStore<Boot>(() => ({ stage: 'starting' }));

  async function startSimulator(): Promise<void> {
    const database = await openBrowserDatabase(() => bootStore.setState({ stage: 'in-another-tab' }));
    const simulator = createSimulator(database);
    await simulator.phone.open();
    bootStore.setState({ stage: 'ready', simulator });
  }

  startSimulator().catch((error: unknown) => bootStore.setState({ stage: 'failed', cause: String(error) }));
  return bootStore;
}
