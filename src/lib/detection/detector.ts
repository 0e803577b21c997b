import { LONGEST_DRIVE } from '../../constants/time';
import { receiveFixes, receiveReport } from './inbox';
import { endManual, onStart, onStop, remindAt } from './manual';
import { apply, EMPTY_PIPELINE, passTime, readUntil, type Pipeline, type Reading } from './reading';
import { CANDIDATE_PATIENCE, LATE_ARRIVAL, STOPPING_AFTER } from './thresholds';
import { givenUpAt, movedAt, verdictOn } from './trip';
import type { DetectorEvent, DetectorInput, OpenDrive, Outlook, Phase } from './types';
import type { Journey } from './journey';

export interface DetectorState extends Pipeline {
  phase: Phase;
  since: number;
}

export const IDLE_DETECTOR: DetectorState = { phase: 'idle', since: 0, ...EMPTY_PIPELINE };

function phaseOf({ journey, report }: Pipeline, at: number): Phase {
  switch (journey.mode) {
    case 'resting':
      return report?.kind === 'automotive' && at - report.t < CANDIDATE_PATIENCE ? 'candidate' : 'idle';
    case 'candidate':
      return 'candidate';
    case 'detected':
      return at - movedAt(journey.trip) >= STOPPING_AFTER ? 'stopping' : 'driving';
    case 'manual':
      return 'driving';
    default:
      return 'idle';
  }
}

export function detect(
  state: DetectorState,
  input: DetectorInput,
): { state: DetectorState; events: DetectorEvent[] } {
  const { now } = input;
  const settled = now - LATE_ARRIVAL;
  let { inbox } = state;
  if (input.kind === 'fixes') inbox = receiveFixes(inbox, input.fixes, now);
  if (input.kind === 'activity') inbox = receiveReport(inbox, input.activity, now);
  const tapped = input.kind === 'start' || input.kind === 'stop';
  let reading: Reading = readUntil({ ...state, inbox, events: [] }, tapped ? now : settled);
  reading = passTime(reading, settled);
  if (input.kind === 'start') reading = apply(reading, onStart(reading.journey, now));
  if (input.kind === 'stop') reading = apply(reading, onStop(reading.journey, now));
  if (reading.journey.mode === 'manual' && now >= reading.journey.startAt + LONGEST_DRIVE)
    reading = apply(reading, endManual(reading.journey, now));
  const { events, ...pipeline } = reading;
  const phase = phaseOf(pipeline, settled);
  const next = { ...pipeline, phase, since: phase === state.phase ? state.since : now };
  const changed = (Object.keys(next) as (keyof DetectorState)[]).some((key) => next[key] !== state[key]);
  return { state: changed ? next : state, events };
}

function openDrive(journey: Journey): OpenDrive | null {
  if (journey.mode === 'manual') {
    const { startAt, trip } = journey;
    return {
      startAt,
      distanceM: trip?.distanceM ?? 0,
      startedByUser: true,
      lastMovedAt: trip && trip.travelledM > 0 ? movedAt(trip) : null,
      endsBySilenceAt: startAt + LONGEST_DRIVE,
      remindAt: remindAt(journey),
    };
  }
  if (journey.mode !== 'detected') return null;
  const { trip } = journey;
  return {
    startAt: trip.startAt,
    distanceM: trip.distanceM,
    startedByUser: false,
    lastMovedAt: movedAt(trip),
    endsBySilenceAt: verdictOn(trip).kind === 'ended' ? givenUpAt(trip) + LATE_ARRIVAL : null,
    remindAt: null,
  };
}

export function outlook(state: DetectorState): Outlook {
  const ahead = readUntil({ ...state, events: [] }, Infinity);
  const settled = openDrive(state.journey);
  const latest = openDrive(ahead.journey);
  const drive = latest?.startAt === settled?.startAt ? latest : settled;
  const stirring =
    ['candidate', 'detected'].includes(ahead.journey.mode) ||
    (ahead.journey.mode === 'resting' && state.inbox.reports.at(-1)?.kind === 'automotive');
  const phase = state.phase === 'idle' && stirring ? 'candidate' : state.phase;
  return { phase, wantsDenseFixes: phase !== 'idle', drive };
}
