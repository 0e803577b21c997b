import { parseArgs } from 'node:util';
import { replayFiles } from './replayFiles';
import { tableRows } from './table';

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
  for await (const outcome of replayFiles(paths, manner)) {
    if ('problem' in outcome) {
      console.error(outcome.problem);
      process.exitCode = 1;
    } else if (json) console.log(JSON.stringify(outcome.replayed));
    else rows.push(...tableRows(outcome.replayed, outcome.timeZone));
  }
  if (rows.length > 0) console.table(rows);
}

void main();
