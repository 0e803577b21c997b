import { GAP, LATE_ARRIVAL } from './thresholds';
import type { DetectorInput } from './types';

/** A reading of the phone's monotonic clock, which setting the time does not change. */
export interface MonotonicTime {
  uptime: number;
  /** Two readings with the same non-null `bootId` have no restart between them. */
  bootId: string | null;
}

/** The clocks when the state last changed. A drive keeps the time that it started by, and so its length. */
export interface DriveClock extends MonotonicTime {
  /** Added to the phone's time to give the drive's. */
  offset: number;
  /** The drive's time. */
  shownAt: number;
}

function isSameBoot(before: MonotonicTime, after: MonotonicTime, wallElapsed: number): boolean {
  if (after.bootId !== null && after.bootId === before.bootId) return true;
  // A phone that started within `wallElapsed` may have been off for the rest of it.
  return after.uptime >= before.uptime && after.uptime > wallElapsed;
}

/** The offset that undoes any jump of the phone's clock since the state last changed. */
export function computeOffset(clock: DriveClock, now: number, monotonic: MonotonicTime): number {
  const wallElapsed = now + clock.offset - clock.shownAt;
  const jump = wallElapsed - Math.max(0, monotonic.uptime - clock.uptime);
  const hasJumped = isSameBoot(clock, monotonic, wallElapsed)
    ? Math.abs(jump) > GAP
    : wallElapsed < -LATE_ARRIVAL;
  return hasJumped ? clock.offset - Math.round(jump) : clock.offset;
}

export function shifted(input: DetectorInput, offset: number): DetectorInput {
  const now = input.now + offset;
  switch (input.kind) {
    case 'fixes':
      return { ...input, now, fixes: input.fixes.map((fix) => ({ ...fix, t: fix.t + offset })) };
    case 'activity':
      return { ...input, now, activity: { ...input.activity, t: input.activity.t + offset } };
    default:
      return { ...input, now };
  }
}
