import { onStart, onStop } from './buttons';
import { computeOffset, shifted, type DriveClock, type MonotonicTime } from './clock';
import { receiveFixes, receiveReport, type Inbox } from './inbox';
import { lookAhead } from './outlook';
import {
  apply,
  awaitedSighting,
  EMPTY_PIPELINE,
  passTime,
  readUntil,
  type Pipeline,
  type Reading,
} from './pipeline';
import { DRIVING_MPS, GAP, LATE_ARRIVAL } from './thresholds';
import { onTime } from './transitions';
import type { DetectorEvent, DetectorInput, Outlook } from './types';

/** Plain JSON of a few kilobytes, however long the drive. */
export interface DetectorState extends Pipeline, Outlook {
  /** When the phase last changed. */
  since: number;
  clock: DriveClock;
}

export const IDLE_DETECTOR: DetectorState = {
  phase: 'idle',
  since: 0,
  wantsDenseFixes: false,
  parkedAt: null,
  drive: null,
  clock: { offset: 0, shownAt: 0, uptime: 0, bootId: null },
  ...EMPTY_PIPELINE,
};

export function getOutlook({ phase, wantsDenseFixes, parkedAt, drive }: DetectorState): Outlook {
  return { phase, wantsDenseFixes, parkedAt, drive };
}

function receive(inbox: Inbox, input: DetectorInput): Inbox {
  if (input.kind === 'fixes') return receiveFixes(inbox, input.fixes, input.now);
  if (input.kind === 'activity') return receiveReport(inbox, input.activity, input.now);
  return inbox;
}

/** It is no silence while a backlog of driving is coming in, or a fix from beyond a gap waits its turn. */
function isSilent(reading: Reading, settledAt: number): boolean {
  const { inbox, cleaner } = reading;
  const backlog = inbox.heardAt > settledAt && inbox.sightings.length === 0;
  if (backlog && (cleaner.trail.at(-1)?.speedMps ?? 0) > DRIVING_MPS) return false;
  const awaited = awaitedSighting(reading);
  return !awaited || settledAt >= awaited.t + GAP;
}

function read(state: DetectorState, input: DetectorInput): Reading {
  const { kind, now } = input;
  const settledAt = now - LATE_ARRIVAL;
  // A button cannot wait for stragglers.
  const until = kind === 'start' || kind === 'stop' ? now : settledAt;
  let reading = readUntil({ ...state, inbox: receive(state.inbox, input) }, until);
  if (isSilent(reading, settledAt)) reading = passTime(reading, settledAt);
  // No late fix can put off the end of a drive that the user started.
  if (reading.journey.mode === 'manual') reading = apply(reading, onTime(reading.journey, now));
  if (kind === 'start') return apply(reading, onStart(reading.journey, now));
  if (kind === 'stop') return apply(reading, onStop(reading.journey, now));
  return reading;
}

/** After a jump of the phone's clock, a journey under way keeps its own time. Otherwise all starts afresh. */
function applyClockJump(input: DetectorInput, monotonic: MonotonicTime, state: DetectorState): DetectorState {
  const { clock, journey } = state;
  const offset = computeOffset(clock, input.now, monotonic);
  const open = journey.mode === 'detected' || journey.mode === 'manual';
  const followed = (journey.mode === 'candidate' || journey.mode === 'dismissed') && input.kind !== 'start';
  if (offset !== 0 && !open && !followed) return IDLE_DETECTOR;
  return offset === clock.offset ? state : { ...state, clock: { ...clock, offset } };
}

/** Pure. It returns the very same state when the input changes nothing. */
export function detect(
  state: DetectorState,
  input: DetectorInput,
  monotonic: MonotonicTime,
): { state: DetectorState; events: DetectorEvent[] } {
  const before = applyClockJump(input, monotonic, state);
  const { offset } = before.clock;
  const clock = { offset, shownAt: input.now + offset, ...monotonic };
  const { events, ...pipeline } = read(before, shifted(input, offset));
  const nothingNew =
    pipeline.inbox === before.inbox &&
    pipeline.cleaner === before.cleaner &&
    pipeline.journey === before.journey;
  if (nothingNew && input.kind !== 'tick') return { state: before, events };

  const ahead = lookAhead(pipeline, clock);
  const samePhase = ahead.phase === before.phase;
  if (nothingNew && samePhase) return { state: before, events };
  return { state: { ...ahead, since: samePhase ? before.since : input.now, clock, ...pipeline }, events };
}
