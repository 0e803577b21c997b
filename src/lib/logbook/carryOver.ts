import type { TrackPoint } from '../conditions/geo';
import type { Figures } from './measure';
import { toTenth } from './minutes';
import type { Session } from './types';

// When a session's times change, a figure that cannot be measured again shrinks in proportion.

function shareKept(session: Session, { durationMin }: Figures): number {
  return durationMin < session.durationMin ? durationMin / session.durationMin : 1;
}

/** For a session whose points have gone. */
export function keepingLostFigures<Measured extends Figures>(
  session: Session,
  track: readonly TrackPoint[],
  measured: Measured,
): Measured {
  if (track.length > 0) return measured;
  const share = shareKept(session, measured);
  const highwayMin = session.overridden ? 0 : toTenth(session.highwayMin * share);
  return { ...measured, distanceM: Math.round(session.distanceM * share), highwayMin };
}

/** For a part of a session, which has no form in which to type its minutes again. */
export function keepingTypedMinutes<Measured extends Figures>(
  session: Session,
  track: readonly TrackPoint[],
  measured: Measured,
): Measured {
  const kept = keepingLostFigures(session, track, measured);
  if (!session.overridden) return kept;
  const share = shareKept(session, measured);
  return {
    ...kept,
    nightMin: toTenth(session.nightMin * share),
    highwayMin: toTenth(session.highwayMin * share),
  };
}
