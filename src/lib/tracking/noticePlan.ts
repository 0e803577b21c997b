import { HOUR, MINUTE } from '../../constants/time';
import type { Context } from '../app/command';
import { outlook } from '../detection/detector';
import type { HeldNotice, Notice } from '../device/notifier';
import type { Access } from '../device/permissions';
import type { StorageLevel } from '../storage/draft';
import { fallbackNotice, LEFT_RUNNING_NOTICE, REOPEN_NOTICE, reviewNotice, storageNotice } from './notices';
import { LONG_SILENCE } from './health';
import type { TrackerState } from './trackerState';

/** How things stood before the command. */
export interface Baseline {
  tracker: TrackerState;
  storage: StorageLevel;
}

export interface PlannedNotice {
  notice: Notice;
  /** When it should show. */
  at: number;
  /** This command gave rise to it. An older one that is not in the tray was seen, and is not repeated. */
  fresh?: boolean;
}

/** Rounding keeps a time that creeps forward from being rescheduled at every fix. */
function roundUp(at: number, step: number): number {
  return Math.ceil(at / step) * step;
}

/** What must show even if no more fixes come, and so no code runs. */
function openDriveNotices({ detector, recording }: TrackerState): PlannedNotice[] {
  const { drive } = outlook(detector);
  if (!drive || !recording) return [];
  return [
    { notice: fallbackNotice(recording.sessionId), at: drive.endsBySilenceAt },
    { notice: LEFT_RUNNING_NOTICE, at: drive.remindAt },
  ].flatMap(({ notice, at }) => (at === null ? [] : { notice, at: roundUp(at, MINUTE) }));
}

async function reviewNotices(context: Context, before: Baseline, held: HeldNotice[]): Promise<PlannedNotice[]> {
  const { draft, device, now } = context;
  const { decisions, detector, recording } = draft.read('tracker');
  const justEnded = decisions.filter((decision) => !before.tracker.decisions.includes(decision));
  const planned: PlannedNotice[] = [];

  for (const id of new Set([...justEnded, ...held].map(({ sessionId }) => sessionId))) {
    if (id === null || id === recording?.sessionId) continue;
    const session = await draft.session(id);
    if (session?.status !== 'pending' || session.doubt === 'regular-trip') continue;
    const fallback = openDriveNotices(before.tracker).find(({ notice }) => notice.sessionId === id);
    const overdue = fallback !== undefined && fallback.at <= now;
    const fresh = !overdue && justEnded.some(({ sessionId }) => sessionId === id);
    // Only a drive seen to end means a parked car. Late news may come as the next drive sets off.
    const parked = fresh && outlook(detector).phase === 'idle';
    planned.push({ notice: reviewNotice(session, !parked || device.lifecycle.isOnScreen()), at: now, fresh });
  }
  return planned;
}

function storageNotices({ draft, now }: Context, before: Baseline): PlannedNotice[] {
  const level = draft.level();
  return level === 'ok' ? [] : [{ notice: storageNotice(level), at: now, fresh: level !== before.storage }];
}

/** Scheduled ahead and put off by every sign of life, since a dead tracker can send nothing. */
function reopenNotices({ draft, now }: Context, before: Baseline, access: Access): PlannedNotice[] {
  const { onboarded, autoDetect } = draft.read('settings');
  if (!onboarded || !autoDetect || access.alwaysLocation !== 'granted') return [];
  const { heartbeat, openedAt, serviceLost } = draft.read('tracker');
  if (serviceLost) return [{ notice: REOPEN_NOTICE, at: now, fresh: !before.tracker.serviceLost }];
  return [{ notice: REOPEN_NOTICE, at: roundUp(Math.max(heartbeat?.at ?? 0, openedAt) + LONG_SILENCE, HOUR) }];
}

/** Every notification that should be showing or scheduled. Any other is to be withdrawn. */
export async function planNotices(
  context: Context,
  before: Baseline,
  access: Access,
  held: HeldNotice[],
): Promise<PlannedNotice[]> {
  return [
    ...(await reviewNotices(context, before, held)),
    ...openDriveNotices(context.draft.read('tracker')),
    ...storageNotices(context, before),
    ...reopenNotices(context, before, access),
  ];
}
