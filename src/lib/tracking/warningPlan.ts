import { HOUR, MINUTE } from '../../constants/time';
import { LONGEST_GAP } from '../detection/thresholds';
import type { HeldNotice, Notice } from '../device/notifier';
import { LONG_SILENCE, needsServiceRestart } from './health';
import { REOPEN_NOTICE, storageNotice } from './notices';
import { getScheduledAt, roundUp, type PlannedNotice } from './plannedNotice';
import type { Situation } from './situation';

/** A wake may be the start of a drive, which the detector needs a few more fixes to recognise. */
const DETECTION_DELAY = 3 * MINUTE;

interface Warning {
  notice: Notice;
  /** The current command caused it. */
  isNew: boolean;
  /** Until when the car may be moving without the detector knowing. */
  notBefore?: number;
}

function isHeld(held: HeldNotice[], notice: Notice): boolean {
  return held.some(({ id }) => id === notice.id);
}

/**
 * A warning must not show while the car moves. It is scheduled for when the car counts as parked and is
 * postponed by each movement, so it also shows if the process dies.
 */
function planWarning(situation: Situation, held: HeldNotice[], warning: Warning): PlannedNotice {
  const { device, now, outlook } = situation;
  const { notice, isNew, notBefore = 0 } = warning;
  const scheduledAt = getScheduledAt(held, notice);
  const isShowing = scheduledAt === null && isHeld(held, notice);
  const wasDismissed = !isNew && !isHeld(held, notice);
  if (isShowing || wasDismissed) return { notice, at: now, fresh: false };
  if (outlook.parkedAt === null && device.lifecycle.isOnScreen()) return { notice, at: now, fresh: true };

  // Between drives, a later command must not postpone the warning.
  const deadline = isNew || scheduledAt === null ? Infinity : scheduledAt;
  const dueAt = outlook.parkedAt ?? Math.min(now + DETECTION_DELAY, deadline);
  return { notice, at: roundUp(Math.max(dueAt, notBefore), MINUTE), fresh: true };
}

export function planStorageWarning(situation: Situation, held: HeldNotice[]): PlannedNotice[] {
  const { draft, before } = situation;
  const level = draft.level();
  if (level === 'ok' || !draft.read('settings').onboarded) return [];
  // Level `full` ends with its process. The next process starts at `low` and inherits the scheduled warning.
  const isInherited = level === 'low' && getScheduledAt(held, storageNotice('full')) !== null;
  const isNew = level !== before.storage || isInherited;
  return [planWarning(situation, held, { notice: storageNotice(level), isNew })];
}

/** Scheduled in advance and postponed by each fix and visit, since a stopped tracker can send nothing. */
export function planReopenWarning(situation: Situation, held: HeldNotice[]): PlannedNotice[] {
  const { draft, device, before, access } = situation;
  const { onboarded, autoDetect } = draft.read('settings');
  if (!onboarded || !autoDetect) return [];
  // If access is revoked in the background, the warning stays until Home has shown the cause.
  const isOutstanding = !device.lifecycle.isOnScreen() && isHeld(held, REOPEN_NOTICE);
  if (access.alwaysLocation !== 'granted' && !isOutstanding) return [];

  const tracker = draft.read('tracker');
  const { heartbeat, openedAt } = tracker;
  if (!needsServiceRestart(tracker)) {
    const lastActiveAt = Math.max(heartbeat?.at ?? 0, openedAt);
    return [{ notice: REOPEN_NOTICE, at: roundUp(lastActiveAt + LONG_SILENCE, HOUR) }];
  }
  // Without the service, fixes are too sparse for the detector to follow the car.
  const notBefore = (heartbeat?.movedAt ?? 0) + LONGEST_GAP;
  const isNew = !needsServiceRestart(before.tracker);
  return [planWarning(situation, held, { notice: REOPEN_NOTICE, isNew, notBefore })];
}
