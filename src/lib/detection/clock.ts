import { SECOND } from '../../constants/time';
import { metresBetween } from '../conditions/geo';
import type { Sighting } from './inbox';
import { GAP, LATE_ARRIVAL, SLOT, TOWN_MPS } from './thresholds';
import type { DetectorInput, Fix } from './types';

/** A drive keeps the time that it started by, so that setting the phone's clock does not change its length. */
export interface DriveClock {
  /** Added to the phone's time to give the drive's. */
  offset: number;
  /** The drive's time when the state last changed. */
  shownAt: number;
  /** The phone's uptime then. Setting the clock leaves it alone, but it stops while the phone sleeps. */
  uptime: number;
}

/** The time unaccounted for between two fixes at speed that are a step apart on the road. */
function skippedBetween(last: Sighting, next: Fix): number {
  const speedMps = Math.min(last.speedMps ?? 0, next.speedMps ?? 0);
  if (!(speedMps >= TOWN_MPS && next.t - last.t > GAP)) return 0;
  const taken = Math.ceil(metresBetween(last, next) / speedMps) * SECOND;
  return taken > 0 && taken < 3 * SLOT ? next.t - last.t - taken : 0;
}

/** The offset that undoes any jump of the phone's clock since `last`, the newest sighting. */
export function offsetFor(clock: DriveClock, input: DetectorInput, uptime: number, last?: Sighting): number {
  const { offset, shownAt } = clock;
  const elapsed = input.now + offset - shownAt;
  if (elapsed < -LATE_ARRIVAL) return offset - elapsed;
  const unwitnessed = elapsed - (uptime - clock.uptime);
  if (unwitnessed <= GAP || input.kind !== 'fixes' || !last) return offset;
  const [next] = input.fixes
    .map((fix) => ({ ...fix, t: fix.t + offset }))
    .filter(({ t }) => t > last.t + SLOT && t <= input.now + offset)
    .sort((a, b) => a.t - b.t);
  return next ? offset - skippedBetween(last, next) : offset;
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
