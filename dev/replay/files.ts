import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { readTrace, TraceError, type Trace } from './trace';

export async function readTraceFile(path: string): Promise<Trace> {
  const text = await readFile(path, 'utf8').catch((error: Error) => {
    throw new TraceError(error.message);
  });
  return readTrace(basename(path), text);
}
