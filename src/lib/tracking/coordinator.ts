import { MINUTE } from '../../constants/time';
import type { Context } from '../app/command';
import { coarse, type Span, type TrackPoint } from '../conditions/geo';
import { detect } from '../detection/detector';
import type { DetectorEvent, DetectorInput } from '../detection/types';
import { beginRecording, finishRecording, reopenRecording } from '../logbook/recording';
import type { Source } from '../logbook/types';
import { purgeExpired } from '../logbook/upkeep';
import type { Decision } from './status';
import type { Recording, TrackerState } from './trackerState';

const DECISIONS_KEPT = 6;

export function updateTracker({ draft }: Context, change: Partial<TrackerState>): void {
  draft.write('tracker', { ...draft.read('tracker'), ...change });
}

async function openRecording(context: Context, startAt: number): Promise<void> {
  const sessionId = await beginRecording(context, startAt);
  updateTracker(context, { recording: { sessionId, source: 'auto', startAt, startPlace: null } });
}

/** Every recording opens with source `auto`. This attributes the open one to the user's command. */
export async function setRecordingSource(context: Context, source: Source): Promise<void> {
  const { draft, now } = context;
  const { recording } = draft.read('tracker');
  const session = recording && (await draft.session(recording.sessionId));
  if (!session) throw new Error(`Cannot set source "${source}": no session is recording`);
  draft.putSession({ ...session, source, updatedAt: now });
  updateTracker(context, { recording: { ...recording, source } });
}

/** A drive that the user has already dealt with stays as it is, and a new one starts where it ended. */
async function resumeRecording(context: Context, endedAt: number): Promise<void> {
  const [last, ...earlier] = context.draft.read('tracker').decisions;
  const session = last && (await reopenRecording(context, last.sessionId));
  if (!session) return openRecording(context, endedAt);
  const { id: sessionId, startAt, startPlace } = session;
  updateTracker(context, {
    recording: { sessionId, source: 'auto', startAt, startPlace },
    decisions: earlier,
  });
}

function appendPoints(context: Context, recording: Recording, points: TrackPoint[]): void {
  context.draft.addPoints(recording.sessionId, points);
  if (!recording.startPlace)
    updateTracker(context, { recording: { ...recording, startPlace: coarse(points[0]) } });
}

function conclude(context: Context, sessionId: string, span: Span, outcome: Decision['outcome']): void {
  const decision: Decision = {
    sessionId,
    startAt: span.startAt,
    offsetMin: context.device.clock.utcOffsetMin(span.startAt),
    durationMin: (span.endAt - span.startAt) / MINUTE,
    outcome,
  };
  const decisions = [decision, ...context.draft.read('tracker').decisions].slice(0, DECISIONS_KEPT);
  updateTracker(context, { recording: null, decisions });
}

async function applyEvent(context: Context, event: DetectorEvent, input: DetectorInput): Promise<void> {
  if (event.kind === 'started') return openRecording(context, event.startAt);
  if (event.kind === 'resumed') return resumeRecording(context, event.endedAt);

  const { draft } = context;
  const { recording } = draft.read('tracker');
  if (!recording) return;
  const { sessionId, startAt } = recording;
  switch (event.kind) {
    case 'points':
      return appendPoints(context, recording, event.points);
    case 'dropped':
      draft.purgeSession(sessionId);
      return conclude(context, sessionId, event, event.reason);
    case 'ended': {
      const span = { startAt: Math.max(startAt, event.startAt), endAt: event.endAt };
      // What seemed to carry on from a reviewed drive can prove to be a run, dated back to before it began.
      if (recording.source === 'auto' && span.endAt <= span.startAt) {
        draft.purgeSession(sessionId);
        return updateTracker(context, { recording: null });
      }
      // The walk away from the car is not part of the drive, so it is not kept.
      draft.dropPoints(sessionId, span.endAt);
      const session = await finishRecording(context, sessionId, span, event.doubt);
      await purgeExpired(context);
      const outcome = session.doubt ?? (input.kind === 'stop' ? 'stopped' : 'logged');
      return conclude(context, sessionId, session, outcome);
    }
  }
}

/** Passes `input` to the detector, and applies the resulting events to the logbook. */
export async function advanceDetector(context: Context, input: DetectorInput): Promise<void> {
  const before = context.draft.read('tracker').detector;
  const monotonic = { uptime: context.uptime, bootId: context.device.clock.getBootId() };
  const { state, events } = detect(before, input, monotonic);
  if (state !== before) updateTracker(context, { detector: state });
  for (const event of events) await applyEvent(context, event, input);
}
