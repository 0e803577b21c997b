import { MINUTE } from '../../constants/time';
import type { TrackerState } from '../tracking/trackerState';
import type { Changes, Records } from './repository';

const SCRUB_EVERY = 10 * MINUTE;

function periodOf({ heartbeat, openedAt }: TrackerState): number {
  return Math.floor(Math.max(heartbeat?.at ?? 0, openedAt) / SCRUB_EVERY);
}

/** Dropped points leave the disk at once. The fixes that pass through between drives go every few minutes. */
export function needsScrub({ tracks, records: { tracker } }: Changes, before: Records): boolean {
  if ([...tracks.values()].some(({ keepUntil }) => keepUntil < Infinity)) return true;
  return tracker !== undefined && !tracker.recording && periodOf(tracker) !== periodOf(before.tracker);
}
