import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { replay } from '../../dev/replay/replay';
import { readTrace } from '../../dev/replay/trace';
import { MINUTE, SECOND } from '../../src/constants/time';

const FOLDER = join(__dirname, '../traces');

const cases = readdirSync(FOLDER).map((name) => {
  const text = readFileSync(join(FOLDER, name), 'utf8');
  const { id, story, expect: drives } = JSON.parse(text);
  return [id, story, readTrace(name, text), drives];
});

/** A case leaves out the figures that it does not judge. */
function expectWithin(actual: number, expected: number | null | undefined, tolerance: number) {
  if (typeof expected === 'number') expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);
}

test.each(cases)('%s: %s', async (_id, _story, trace, drives) => {
  const { sessions } = await replay(trace, 'plain');

  expect(sessions).toHaveLength(drives.length);
  for (const [index, drive] of drives.entries()) {
    const session = sessions[index];
    expectWithin(session.start, drive.start, drive.withinS * SECOND);
    expectWithin(session.end, drive.end, drive.withinS * SECOND);
    expectWithin(session.distanceM, drive.distanceM, drive.distanceM * 0.03);
    expectWithin(session.nightMin, drive.nightMin, 1);
    expectWithin(session.highwayMin, drive.highwayMin, 0.3);
    expect(session.doubt).toBe(drive.doubt);
    expect(session.notifiedAt).toHaveLength(1);
    expect(session.notifiedAt[0]).toBeGreaterThanOrEqual(drive.end);
    expectWithin(session.notifiedAt[0], drive.end, drive.notifiedWithinMin * MINUTE);
  }
});
