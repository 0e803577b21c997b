import { MINUTE } from '../../constants/time';
import { getOutlook } from '../detection/detector';
import type { OpenDrive } from '../detection/types';
import type { HeldNotice } from '../device/notifier';
import { matchesRejections } from '../logbook/regularTrips';
import { fallbackNotice, LEFT_RUNNING_NOTICE, reviewNotice } from './notices';
import { roundUp, type PlannedNotice } from './plannedNotice';
import type { Situation } from './situation';
import type { Recording, TrackerState } from './trackerState';
import { planReopenWarning, planStorageWarning } from './warningPlan';

/** Whether the open drive would be a regular trip if it ended at its current position. */
function wouldBeRegularTrip({ draft, device }: Situation, recording: Recording, drive: OpenDrive): boolean {
  return matchesRejections(draft.read('rejectedTrips'), {
    ...recording,
    id: recording.sessionId,
    startOffsetMin: device.clock.utcOffsetMin(recording.startAt),
    endPlace: drive.endPlace,
  });
}

/** What must show even if no more fixes come, and so no code runs. */
function planOpenDriveNotices(situation: Situation, { recording, detector }: TrackerState): PlannedNotice[] {
  const { drive, phase } = getOutlook(detector);
  if (!drive || !recording) return [];
  const { endsBySilenceAt: endsAt, remindAt } = drive;
  const planned: PlannedNotice[] = [];
  if (endsAt !== null && !wouldBeRegularTrip(situation, recording, drive)) {
    // While fixes come from a parked car, the next one ends the drive. The fallback leaves it time to.
    const at = phase === 'stopping' ? endsAt + MINUTE : roundUp(endsAt, MINUTE);
    planned.push({ notice: fallbackNotice(recording.sessionId), at });
  }
  if (remindAt !== null) planned.push({ notice: LEFT_RUNNING_NOTICE, at: roundUp(remindAt, MINUTE) });
  return planned;
}

function wasFallbackDue(situation: Situation, sessionId: string): boolean {
  const scheduled = planOpenDriveNotices(situation, situation.before.tracker);
  return scheduled.some(({ notice, at }) => notice.sessionId === sessionId && at <= situation.now);
}

async function planReviewNotices(situation: Situation, held: HeldNotice[]): Promise<PlannedNotice[]> {
  const { draft, device, now, before } = situation;
  const { decisions, recording } = draft.read('tracker');
  const justEnded = decisions.filter((decision) => !before.tracker.decisions.includes(decision));
  const planned: PlannedNotice[] = [];

  for (const id of new Set([...justEnded, ...held].map(({ sessionId }) => sessionId))) {
    if (id === null || id === recording?.sessionId) continue;
    const session = await draft.session(id);
    if (session?.status !== 'pending' || session.doubt === 'regular-trip') continue;
    const fresh = justEnded.some(({ sessionId }) => sessionId === id) && !wasFallbackDue(situation, id);
    // Only a drive seen to end means a parked car. Late news may come as the next drive sets off.
    const parked = fresh && situation.outlook.phase === 'idle';
    planned.push({ notice: reviewNotice(session, !parked || device.lifecycle.isOnScreen()), at: now, fresh });
  }
  return planned;
}

/** Every notification that should be showing or scheduled. Any other is to be withdrawn. */
export async function planNotices(situation: Situation, held: HeldNotice[]): Promise<PlannedNotice[]> {
  return [
    ...(await planReviewNotices(situation, held)),
    ...planOpenDriveNotices(situation, situation.draft.read('tracker')),
    ...planStorageWarning(situation, held),
    ...planReopenWarning(situation, held),
  ];
}
