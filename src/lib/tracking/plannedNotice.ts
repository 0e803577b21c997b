import type { HeldNotice, Notice } from '../device/notifier';

export interface PlannedNotice {
  notice: Notice;
  /** When it should show. */
  at: number;
  /** It has not been shown yet. Otherwise, one that is missing from the tray was dismissed and is not repeated. */
  fresh?: boolean;
}

/** Rounding keeps a time that advances with each fix from being rescheduled at each fix. */
export function roundUp(at: number, step: number): number {
  return Math.ceil(at / step) * step;
}

/** Null if `notice` is showing or the phone does not hold it. */
export function getScheduledAt(held: readonly HeldNotice[], notice: Notice): number | null {
  return held.find(({ id }) => id === notice.id)?.scheduledAt ?? null;
}
