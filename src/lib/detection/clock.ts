import { GAP, LATE_ARRIVAL } from './thresholds';
import type { DetectorInput } from './types';

/** A drive keeps the time that it started by, so that setting the phone's clock does not change its length. */
export interface DriveClock {
  /** Added to the phone's time to give the drive's. */
  offset: number;
  /** The drive's time when the state last changed. */
  shownAt: number;
  /** The phone's uptime then. Setting the clock leaves it alone. */
  uptime: number;
}

/** The offset that undoes any jump of the phone's clock since the state last changed. */
export function offsetFor(clock: DriveClock, now: number, uptime: number): number {
  const elapsed = now + clock.offset - clock.shownAt;
  const witnessed = Math.max(0, uptime - clock.uptime);
  // A phone that started within that time may have been off for the rest of it.
  const stayedOn = uptime >= clock.uptime && uptime > elapsed;
  const jumped = stayedOn ? Math.abs(elapsed - witnessed) > GAP : elapsed < -LATE_ARRIVAL;
  return jumped ? clock.offset - Math.round(elapsed - witnessed) : clock.offset;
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
