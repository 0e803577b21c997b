import { inBatches, type OnProgress } from '../../utils/inBatches';
import { dayOf, isoOfDay } from '../../utils/localTime';
import { Refusal, type Command, type Send } from '../app/command';
import type { OutgoingFile } from '../device/files';
import type { Session } from '../logbook/types';
import { APP, checksumOf, FORMAT, LARGEST_BACKUP_BYTES, LARGEST_BACKUP_MB, lineOf } from './format';
import { readHoldings } from './holdings';
import { stepsOf } from './steps';

function driveLines(sessions: readonly Session[]): Command<string[]> {
  return async ({ draft }) => {
    const lines: string[] = [];
    for (const session of sessions)
      lines.push(lineOf({ session, route: stepsOf(await draft.points(session.id)) }));
    return lines;
  };
}

/** The figures are read in one command, so they agree. Routes follow in many, so fixes never wait long. */
export async function createBackupFile(
  send: Send,
  onProgress?: OnProgress,
): Promise<OutgoingFile & { text: string }> {
  const { sessions, today, ...setup } = await send(async ({ draft, device, now }) => ({
    madeAt: now,
    today: dayOf(now, device.clock.utcOffsetMin(now)),
    ...(await readHoldings(draft)),
  }));
  const head = [{ app: APP, format: FORMAT }, setup].map(lineOf);

  let crc32 = checksumOf(head);
  async function read(batch: Session[]): Promise<string[]> {
    const lines = await send(driveLines(batch));
    crc32 = checksumOf(lines, crc32);
    return lines;
  }
  const drives = await inBatches(sessions, read, onProgress);

  const text = [...head, ...drives, lineOf({ crc32 }), ''].join('\n');
  if (text.length > LARGEST_BACKUP_BYTES) {
    throw new Refusal(
      `The logbook is over the ${LARGEST_BACKUP_MB} MB that a backup holds. Export a PDF instead.`,
    );
  }
  return { kind: 'backup', name: `roadtally-backup-${isoOfDay(today)}.jsonl`, text };
}
