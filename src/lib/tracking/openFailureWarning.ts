import { MINUTE } from '../../constants/time';
import { metresBetween } from '../conditions/geo';
import { DRIVING_MPS, ELSEWHERE_M, PARKED_AFTER } from '../detection/thresholds';
import type { Fix } from '../detection/types';
import type { Device } from '../device/device';
import { REOPEN_NOTICE } from './notices';
import { getScheduledAt, roundUp } from './plannedNotice';

function showsMovement(fixes: readonly Fix[]): boolean {
  const lastFix = fixes.at(-1);
  if (!lastFix) return false;
  if ((lastFix.speedMps ?? 0) > DRIVING_MPS) return true;
  const earlierFix = fixes.findLast(({ t }) => t <= lastFix.t - MINUTE);
  return earlierFix !== undefined && metresBetween(earlierFix, lastFix) > ELSEWHERE_M;
}

/**
 * Reports a database that will not open, by rescheduling `REOPEN_NOTICE` for when the car counts as parked.
 * The detector's state is in that database, so movement is read from `waitingFixes` instead.
 * Once the notice has shown it is no longer scheduled, so it is not repeated.
 */
export async function scheduleOpenFailureWarning(
  { clock, location, notifier }: Device,
  waitingFixes: readonly Fix[],
): Promise<void> {
  const scheduledAt = getScheduledAt(await notifier.held(), REOPEN_NOTICE);
  const now = clock.now();
  const parkedAt = roundUp(now + PARKED_AFTER, MINUTE);
  if (scheduledAt === null || scheduledAt === parkedAt) return;
  const isFirstFailure = scheduledAt > parkedAt;
  const isMoving = showsMovement(waitingFixes) || (await location.reportsOnlyMovement());
  if (isFirstFailure || isMoving) await notifier.schedule(REOPEN_NOTICE, parkedAt);
}
