import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { Refusal } from '../app/command';
import { checksumOf, lineOf } from './format';
import { readBackup } from './readBackup';

const FILE = readFileSync('test/fixtures/backup-format-1.jsonl', 'utf8');

/** The file with a change, and a checksum that agrees with it. */
function rewritten(change) {
  const values = FILE.trim().split('\n').slice(0, -1).map(JSON.parse);
  change({ label: values[0], setup: values[1], ...values[2], values });
  const lines = values.map(lineOf);
  return [...lines, lineOf({ crc32: checksumOf(lines) })].join('\n');
}

test.each([
  ['a byte order mark', `\uFEFF${FILE}`],
  ['Windows line endings', FILE.replaceAll('\n', '\r\n')],
  ['no last line ending', FILE.trimEnd()],
])('a copy with %s reads the same', async (_, text) => {
  expect(await readBackup(text)).toEqual(await readBackup(FILE));
});

test.each([
  ['', 'the file is empty'],
  ['%PDF-1.7\n', 'isn’t a Roadtally backup'],
  ['"date","start"\r\n', 'isn’t a Roadtally backup'],
  ['{"app":"other","format":1}', 'isn’t a Roadtally backup'],
  ['{"app":"roadtally","format":2}\nanything', 'from a newer version'],
])('%j is refused: %s', async (text, cause) => {
  await expect(readBackup(text)).rejects.toThrow(cause);
});

test('a file that was cut short, lost a line or was edited says so', async () => {
  await expect(readBackup(FILE.slice(0, FILE.length / 2))).rejects.toThrow('its end is missing');
  await expect(readBackup(FILE.split('\n').toSpliced(3, 1).join('\n'))).rejects.toThrow('it has changed');
  await expect(readBackup(FILE.replace('Mum', 'Mom'))).rejects.toThrow('it has changed');
  await expect(readBackup(FILE.replace('"durationMin":', '$&9'))).rejects.toThrow('it has changed');
});

test.each([
  ['more minutes than its times allow', ({ session }) => (session.durationMin += 1)],
  ['more night than minutes', ({ session }) => (session.nightMin = session.durationMin + 1)],
  ['its end before its start', ({ session }) => (session.endAt = session.startAt - 1)],
  ['a length of years', ({ session }) => (session.startAt = 0)],
  ['no end yet', ({ session }) => (session.status = 'recording')],
  ['no record of its removal', ({ session }) => (session.status = 'discarded')],
  ['too long a note', ({ session }) => (session.notes = 'a'.repeat(1001))],
  ['a path for an id', ({ session }) => (session.id = '../settings')],
  ['a point off the Earth', ({ route }) => route.push(1, 200e6, 0, 0, 0)],
  ['part of a point', ({ route }) => route.push(1)],
])('a drive written with %s is left out, and the others are read', async (_, change) => {
  const { sessions } = await readBackup(FILE);
  expect(await readBackup(rewritten(change))).toMatchObject({
    sessions: sessions.slice(1),
    impossibleDrives: 1,
  });
});

test.each([
  ['(broughtForward)', ({ setup }) => (setup.settings.broughtForward.nightMin = 9999)],
  ['(asOf)', ({ setup }) => (setup.settings.broughtForward.asOf = '2026-02-31')],
  ['(totalHours)', ({ setup }) => (setup.requirementSet.totalHours = 0)],
  ['the same drive twice', ({ values }) => values.push(values[2])],
])('a logbook that could not exist is refused: %s', async (cause, change) => {
  await expect(readBackup(rewritten(change))).rejects.toThrow(cause);
});

test('a note of 1,000 emoji is within the limit', async () => {
  const notes = '🚗'.repeat(1000);
  const backup = await readBackup(rewritten(({ session }) => (session.notes = notes)));
  expect(backup.sessions[0].notes).toBe(notes);
});

test('no changed character goes unnoticed', async () => {
  const property = fc.asyncProperty(
    fc.nat(FILE.length - 1),
    fc.constantFrom(...'019a",}-'),
    async (at, character) => {
      fc.pre(FILE[at] !== character);
      await expect(readBackup(FILE.slice(0, at) + character + FILE.slice(at + 1))).rejects.toThrow(Refusal);
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 300 });
});
