import type { Requirement } from '../../logbook/requirement';
import { wasCorrected } from '../../logbook/session';
import type { Session } from '../../logbook/types';
import type { Log } from './types';

interface Mark {
  letter: string;
  meaning: string;
  fits(session: Session, requirement: Requirement): boolean;
}

const MARKS: Mark[] = [
  {
    letter: 'U',
    meaning: 'unchecked (saved automatically, not confirmed)',
    fits: ({ unchecked }) => unchecked,
  },
  {
    letter: 'E',
    meaning: 'edited after recording',
    fits: wasCorrected,
  },
  { letter: 'T', meaning: 'typed in, not recorded', fits: ({ typedIn }) => typedIn },
  {
    letter: 'L',
    meaning: 'lesson with an instructor',
    fits: ({ lesson }, { lessonCredit }) => lesson && lessonCredit !== null,
  },
  {
    letter: 'W',
    meaning: 'bad weather',
    fits: ({ badWeather }, { badWeatherHours }) => badWeather && badWeatherHours > 0,
  },
  {
    // Without it, the row's times and its minutes would seem to contradict each other.
    letter: 'C',
    meaning: 'the clocks changed during the drive',
    fits: ({ startOffsetMin, endOffsetMin }) => startOffsetMin !== endOffsetMin,
  },
];

export function marksOf(session: Session, requirement: Requirement): string {
  return MARKS.filter(({ fits }) => fits(session, requirement))
    .map(({ letter }) => letter)
    .join(' ');
}

export const isPartlyMeasured = (session: Session): boolean =>
  session.distanceIncomplete && session.distanceM > 0;

/** Explains only the marks that this log uses. */
export function keyToMarks({ sessions, requirement }: Log): string {
  const used = MARKS.filter(({ fits }) => sessions.some((session) => fits(session, requirement)));
  return [
    ...used.map(({ letter, meaning }) => `${letter}: ${meaning}.`),
    ...(sessions.some(isPartlyMeasured) ? ['>: part of the distance was not measured.'] : []),
    'Highway time is an estimate from speed, and is part of the total.',
    'Each figure in hours and minutes is rounded down, so a total can differ slightly from its parts.',
  ].join(' ');
}
