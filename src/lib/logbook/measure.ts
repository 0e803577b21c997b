import { minuteFromIso, type LocalSpan } from '../../utils/localTime';
import { distanceOf } from '../conditions/distance';
import { covers, pointsIn, sameSpan, totalTime, type Position, type TrackPoint } from '../conditions/geo';
import { highwayStretches } from '../conditions/highway';
import { nightByClock, nightBySun, nightTime, SUNSET_TO_SUNRISE, type NightTest } from '../conditions/night';
import { outlineOf } from '../conditions/plane';
import type { Draft } from '../storage/draft';
import { minutesIn } from './minutes';
import { REGION_PLACES } from './regionPlaces';
import { setupOf } from './requirement';
import type { Logbook, Session } from './types';

export type Figures = Pick<
  Session,
  'durationMin' | 'distanceM' | 'distanceIncomplete' | 'nightMin' | 'highwayMin'
>;

type Measurement = Figures & Pick<Session, 'outline' | 'startPlace' | 'endPlace'>;

function coarse(position: Position | undefined): Position | null {
  if (!position) return null;
  // Adding zero turns -0, which does not survive JSON, into 0.
  return { lat: Math.round(position.lat * 100) / 100 + 0, lon: Math.round(position.lon * 100) / 100 + 0 };
}

/** Where a drive without points probably was: where the last one started, or else in the region. */
function likelyPlace({ saved, requirementSet }: Logbook, at: number): Position | undefined {
  const before = saved.find((session) => session.startPlace && session.startAt <= at);
  const nearest = before ?? saved.findLast((session) => session.startPlace);
  return nearest?.startPlace ?? REGION_PLACES[requirementSet.region];
}

export function nightTestFor(span: LocalSpan, startPlace: Position | null, logbook: Logbook): NightTest {
  const { nightMode, nightWindow, nightStart, nightEnd } = logbook.settings;
  const place = nightMode === 'fixed' ? null : (startPlace ?? likelyPlace(logbook, span.startAt));
  if (!place) return nightByClock(minuteFromIso(nightStart), minuteFromIso(nightEnd), span);
  return nightBySun(place, nightMode === 'region' ? nightWindow : SUNSET_TO_SUNRISE);
}

export function nightMinutes(span: LocalSpan, startPlace: Position | null, logbook: Logbook): number {
  return minutesIn(nightTime(span, nightTestFor(span, startPlace, logbook)));
}

/** Measures the part of a track that lies within a span. */
export function measure(span: LocalSpan, track: readonly TrackPoint[], logbook: Logbook): Measurement {
  const points = pointsIn(span, track);
  const startPlace = coarse(points[0]);
  return {
    ...distanceOf(points),
    durationMin: minutesIn(span.endAt - span.startAt),
    nightMin: nightMinutes(span, startPlace, logbook),
    highwayMin: minutesIn(totalTime(highwayStretches(points))),
    outline: outlineOf(points),
    startPlace,
    endPlace: coarse(points.at(-1)),
  };
}

/** The computed figures that a form shows. A session left as it was keeps its own, as its points may be gone. */
export function figuresAfterEdit(
  session: Session | null,
  span: LocalSpan,
  track: readonly TrackPoint[],
  logbook: Logbook,
): Figures {
  return session && !session.overridden && sameSpan(session, span) ? session : measure(span, track, logbook);
}

/** `measure` for commands. Other drives are read only when this one has no place of its own. */
export async function measureIn(
  draft: Draft,
  span: LocalSpan,
  track: readonly TrackPoint[],
): Promise<Measurement> {
  const located = track.some((point) => covers(span, point.t));
  const saved = located ? [] : await draft.sessions({ status: 'saved' });
  return measure(span, track, { ...setupOf(draft), saved });
}
