import type { HeldNotice, Notice } from '../device/notifier';

export interface PlannedNotice {
  notice: Notice;
  /** When it should show. */
  at: number;
  /** This command gave rise to it. An older one that is not in the tray was seen, and is not repeated. */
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
