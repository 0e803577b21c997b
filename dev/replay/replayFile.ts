import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Manner } from '../../test/phone/system';
import { replay, type Replayed } from './replay';
import { readTrace, TraceError } from './trace';

export type Outcome = { replayed: Replayed; timeZone: string } | { problem: string };

export async function replayFile(path: string, manner: Manner): Promise<Outcome> {
  try {
    const text = await readFile(path, 'utf8').catch((error: Error) => {
      throw new TraceError(error.message);
    });
    const trace = readTrace(basename(path), text);
    return { replayed: await replay(trace, manner), timeZone: trace.timeZone };
  } catch (error) {
    if (error instanceof TraceError) return { problem: `Cannot replay ${path}: ${error.message}` };
    throw error;
  }
}
