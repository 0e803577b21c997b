import { parseArgs } from 'node:util';
import { readTraceFile } from './files';
import { replay } from './replay';
import { tableRows } from './table';
import { TraceError } from './trace';

const USAGE = 'Usage: npm run -s replay -- [--json] [--phone ios|android] FILE...';

function readArguments() {
  try {
    const { values, positionals: paths } = parseArgs({
      options: { json: { type: 'boolean' }, phone: { type: 'string' } },
      allowPositionals: true,
    });
    const phone = values.phone?.toLowerCase();
    if (phone !== undefined && phone !== 'ios' && phone !== 'android')
      throw new Error(`Unknown phone "${phone}".`);
    if (paths.length === 0) throw new Error('Name at least one trace or GPX file.');
    return { paths, json: values.json, manner: phone ?? 'plain' } as const;
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

async function main(): Promise<void> {
  const { paths, json, manner } = readArguments();
  const rows: object[] = [];
  for (const path of paths) {
    try {
      const trace = await readTraceFile(path);
      const result = await replay(trace, manner);
      if (json) console.log(JSON.stringify(result));
      else rows.push(...tableRows(result, trace.timeZone));
    } catch (error) {
      if (!(error instanceof TraceError)) throw error;
      console.error(`Cannot replay ${path}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  if (rows.length > 0) console.table(rows);
}

void main();
