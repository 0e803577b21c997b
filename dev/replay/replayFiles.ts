import { Worker, type JestWorkerFarm } from 'jest-worker';
import { availableParallelism } from 'node:os';
import type { Manner } from '../../test/phone/system';
import type { Outcome, replayFile } from './replayFile';

/** Replays files on every core, and yields their outcomes in the order given. */
export async function* replayFiles(paths: string[], manner: Manner): AsyncGenerator<Outcome> {
  const workers = new Worker(require.resolve('./replayFile'), {
    exposedMethods: ['replayFile'],
    numWorkers: Math.min(paths.length, availableParallelism()),
  }) as JestWorkerFarm<{ replayFile: typeof replayFile }>;
  try {
    yield* paths.map((path) => workers.replayFile(path, manner));
  } finally {
    await workers.end();
  }
}
