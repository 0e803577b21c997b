import { minuteFromIso, type LocalSpan } from '../../utils/localTime';
import { distanceOf } from '../conditions/distance';
import {
  coarse,
  covers,
  pointsIn,
  sameSpan,
  totalTime,
  type Position,
  type TrackPoint,
} from '../conditions/geo';
import { highwayStretches } from '../conditions/highway';
import { nightByClock, nightBySun, nightTime, type NightTest } from '../conditions/night';
import { outlineOf } from '../conditions/plane';
import type { Draft } from '../storage/draft';
import { keepingLostFigures } from './carryOver';
import { minutesIn } from './minutes';
import { REGION_PLACES } from './regionPlaces';
import { nightWindowIn, setupOf } from './requirement';
import type { Logbook, Session } from './types';

export type Figures = Pick<
  Session,
  'durationMin' | 'distanceM' | 'distanceIncomplete' | 'nightMin' | 'highwayMin'
>;

const DAYLIGHT_SAVING_MIN = 60;

type Measurement = Figures & Pick<Session, 'outline' | 'startPlace' | 'endPlace'>;

/** Where a drive without points probably was: where the last one in its time zone started, or in the region. */
function likelyPlace({ saved, requirementSet }: Logbook, span: LocalSpan): Position | undefined {
  const nearby = ({ startPlace, startOffsetMin }: Session): boolean =>
    startPlace !== null && Math.abs(startOffsetMin - span.startOffsetMin) <= DAYLIGHT_SAVING_MIN;
  const before = saved.find((session) => session.startAt <= span.startAt && nearby(session));
  return (before ?? saved.findLast(nearby))?.startPlace ?? REGION_PLACES[requirementSet.region];
}

export function nightTestFor(span: LocalSpan, startPlace: Position | null, logbook: Logbook): NightTest {
  const { nightMode, nightStart, nightEnd } = logbook.settings;
  const place = nightMode === 'fixed' ? null : (startPlace ?? likelyPlace(logbook, span));
  if (!place) return nightByClock(minuteFromIso(nightStart), minuteFromIso(nightEnd), span);
  return nightBySun(place, nightWindowIn(logbook.settings));
}

function nightMinutes(span: LocalSpan, startPlace: Position | null, logbook: Logbook): number {
  return minutesIn(nightTime(span, nightTestFor(span, startPlace, logbook)));
}

/** Leaves alone what was typed. A session whose minutes stay the same is the same object. */
export function recountNight(sessions: readonly Session[], logbook: Logbook): Session[] {
  const located = { ...logbook, saved: logbook.saved.filter(({ startPlace }) => startPlace) };
  return sessions.map((session) => {
    if (session.overridden) return session;
    const nightMin = nightMinutes(session, session.startPlace, located);
    return nightMin === session.nightMin ? session : { ...session, nightMin };
  });
}

/** Measures the part of a track that lies within a span. */
export function measure(span: LocalSpan, track: readonly TrackPoint[], logbook: Logbook): Measurement {
  const points = pointsIn(span, track);
  const [startPlace, endPlace] = [points.at(0), points.at(-1)].map((point) => (point ? coarse(point) : null));
  return {
    ...distanceOf(points),
    durationMin: minutesIn(span.endAt - span.startAt),
    nightMin: nightMinutes(span, startPlace, logbook),
    highwayMin: minutesIn(totalTime(highwayStretches(points))),
    outline: outlineOf(points),
    startPlace,
    endPlace,
  };
}

/** The computed figures that a form shows. */
export function figuresAfterEdit(
  session: Session | null,
  span: LocalSpan,
  track: readonly TrackPoint[],
  logbook: Logbook,
): Figures {
  if (session && !session.overridden && sameSpan(session, span)) return session;
  const measured = measure(span, track, logbook);
  return session ? keepingLostFigures(session, track, measured) : measured;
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
