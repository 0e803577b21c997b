import { LONGEST_DRIVE } from '../../constants/time';
import { coarse } from '../conditions/geo';
import type { DriveClock } from './clock';
import { remindAt } from './manual';
import { awaitedSighting, readUntil, type Pipeline } from './pipeline';
import { GAP, LATE_ARRIVAL, STOPPING_AFTER } from './thresholds';
import { getTimeoutAt, movedAt, verdictOn } from './trip';
import type { OpenDrive, Outlook, Phase } from './types';

function phaseOf({ journey, motion }: Pipeline, now: number): Phase {
  switch (journey.mode) {
    case 'resting': {
      const feelsLikeCar = motion?.kind === 'automotive' && now - motion.firstAt < STOPPING_AFTER;
      return feelsLikeCar ? 'candidate' : 'idle';
    }
    case 'candidate':
      return 'candidate';
    case 'detected':
      return now - movedAt(journey.trip) >= STOPPING_AFTER ? 'stopping' : 'driving';
    case 'manual':
      return 'driving';
    case 'interrupted':
    case 'dismissed':
      return 'idle';
  }
}

/** Its deadlines are by the phone's clock, which is `offset` behind the drive's. */
function getOpenDrive(pipeline: Pipeline, offset: number): OpenDrive | null {
  const { journey } = pipeline;
  if (journey.mode === 'manual') {
    const { startAt, trip } = journey;
    return {
      startAt,
      distanceM: trip?.odometer.metres ?? 0,
      startedByUser: true,
      lastMovedAt: trip && trip.travelledM > 0 ? movedAt(trip) : null,
      endPlace: trip && coarse(trip.movement.moved),
      endsBySilenceAt: startAt + LONGEST_DRIVE - offset,
      remindAt: remindAt(journey) - offset,
    };
  }
  if (journey.mode !== 'detected') return null;
  const { trip } = journey;
  const endsAt = Math.max(getTimeoutAt(trip), (awaitedSighting(pipeline)?.t ?? 0) + GAP) + LATE_ARRIVAL;
  return {
    startAt: trip.startAt,
    distanceM: trip.odometer.metres,
    startedByUser: false,
    lastMovedAt: movedAt(trip),
    endPlace: coarse(trip.movement.moved),
    endsBySilenceAt: verdictOn(trip).kind === 'ended' ? endsAt - offset : null,
    remindAt: null,
  };
}

/** By the phone's clock. A drive that the user started and that has no fixes may be moving until its reminder. */
function getParkedAt({ journey }: Pipeline, offset: number): number | null {
  if (journey.mode === 'resting' || journey.mode === 'interrupted') return null;
  if (journey.mode === 'manual')
    return (journey.trip ? getTimeoutAt(journey.trip) : remindAt(journey)) - offset;
  return getTimeoutAt(journey.trip) - offset;
}

/**
 * Sampling and deadlines cannot wait for late fixes, so this reads ahead through the inbox.
 * Whether a drive is open still follows the events given so far.
 */
export function lookAhead(pipeline: Pipeline, { offset, shownAt: now }: DriveClock): Outlook {
  const ahead = readUntil(pipeline, Infinity);
  const parkedAt = getParkedAt(ahead, offset);
  const settled = getOpenDrive(pipeline, offset);
  if (!settled) {
    const isCandidate = phaseOf(ahead, now) !== 'idle';
    return { phase: isCandidate ? 'candidate' : 'idle', wantsDenseFixes: isCandidate, parkedAt, drive: null };
  }
  const latest = getOpenDrive(ahead, offset);
  return latest?.startAt === settled.startAt
    ? { phase: phaseOf(ahead, now), wantsDenseFixes: true, parkedAt, drive: latest }
    : { phase: 'stopping', wantsDenseFixes: true, parkedAt, drive: settled };
}
