import * as v from 'valibot';
import { inBatches, type OnProgress } from '../../utils/inBatches';
import { Refusal } from '../app/command';
import type { Files } from '../device/files';
import { checksumOf, FORMAT, LARGEST_BACKUP_BYTES, LARGEST_BACKUP_MB } from './format';
import { checksumLine, driveLine, labelLine, setupLine } from './schema';
import type { Backup } from './types';

const PROBLEMS = {
  'too-large': `That file is over ${LARGEST_BACKUP_MB} MB, which is more than any backup.`,
  unreadable: 'That file couldn’t be read as a backup. If it is in a cloud folder, download it first.',
  foreign: 'That isn’t a Roadtally backup. Look for a file whose name starts with roadtally-backup.',
  newer: 'That backup is from a newer version of Roadtally. Update the app first.',
};

const damaged = (cause: string): Refusal =>
  new Refusal(`That backup is damaged: ${cause}. Try another copy.`);

function jsonOf(line = ''): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function setupIn(line: string): v.InferOutput<typeof setupLine> {
  const result = v.safeParse(setupLine, jsonOf(line), { abortEarly: true });
  if (result.success) return result.output;
  const field = result.issues[0].path?.findLast(({ key }) => typeof key === 'string')?.key;
  throw damaged(field ? `its setup has an impossible value (${field})` : 'its setup can’t be read');
}

/**
 * Throws a Refusal that names the cause, unless the file is just as it was made. A drive in it that could not
 * exist is then a fault of the app that made it, and is left out, so that it does not cost all the others.
 */
export async function readBackup(text: string, onProgress?: OnProgress): Promise<Backup> {
  // Trimming forgives a byte order mark and Windows line endings.
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length === 0) throw damaged('the file is empty');
  const label = jsonOf(lines[0]);
  if (!v.is(labelLine, label)) throw new Refusal(PROBLEMS.foreign);
  if (label.format > FORMAT) throw new Refusal(PROBLEMS.newer);
  const ending = jsonOf(lines.at(-1));
  if (!v.is(checksumLine, ending)) throw damaged('its end is missing');

  const setup = setupIn(lines[1]);
  const driveLines = lines.slice(2, -1);
  let crc32 = checksumOf(lines.slice(0, 2));
  function read(batch: string[]): v.InferOutput<typeof driveLine>[] {
    crc32 = checksumOf(batch, crc32);
    return batch.flatMap((line) => {
      const result = v.safeParse(driveLine, jsonOf(line), { abortEarly: true });
      return result.success ? [result.output] : [];
    });
  }
  const drives = await inBatches(driveLines, read, onProgress);
  if (crc32 !== ending.crc32) throw damaged('it has changed since it was made');

  const tracks = new Map(drives.map(({ session, route }) => [session.id, route]));
  if (tracks.size < drives.length) throw damaged('it holds the same drive twice');
  const impossibleDrives = driveLines.length - drives.length;
  return { ...setup, sessions: drives.map(({ session }) => session), tracks, impossibleDrives };
}

/** Asks the user for a file. Null if they back out. */
export async function pickBackup(files: Files, onProgress?: OnProgress): Promise<Backup | null> {
  const picked = await files.pick(LARGEST_BACKUP_BYTES);
  if (picked && 'problem' in picked) throw new Refusal(PROBLEMS[picked.problem]);
  return picked && readBackup(picked.text, onProgress);
}
