import { getCapName } from '../../../utils/progressSentences';
import { wasCorrected } from '../../logbook/session';
import type { Session } from '../../logbook/types';
import type { Log } from './types';

interface Mark {
  letter: string;
  meaning: string;
  appliesTo(session: Session): boolean;
}

export function listMarks({ requirement, totals }: Log): Mark[] {
  return [
    {
      letter: 'U',
      meaning: 'unchecked (saved automatically, not confirmed)',
      appliesTo: ({ unchecked }) => unchecked,
    },
    { letter: 'E', meaning: 'edited after recording', appliesTo: wasCorrected },
    { letter: 'T', meaning: 'typed in, not recorded', appliesTo: ({ typedIn }) => typedIn },
    {
      letter: 'L',
      meaning: 'lesson with an instructor',
      appliesTo: ({ lesson }) => lesson && requirement.lessonCredit !== null,
    },
    {
      letter: 'W',
      meaning: 'bad weather',
      appliesTo: ({ badWeather }) => badWeather && requirement.badWeatherHours > 0,
    },
    {
      // Without it, the row's times and its minutes would seem to contradict each other.
      letter: 'C',
      meaning: 'the clocks changed during the drive',
      appliesTo: ({ startOffsetMin, endOffsetMin }) => startOffsetMin !== endOffsetMin,
    },
    {
      letter: 'X',
      meaning: `exceeds the ${getCapName(requirement)} (day minutes are deducted before night minutes)`,
      appliesTo: ({ id }) => (totals.adjustments.get(id)?.overCap.total ?? 0) > 0,
    },
  ];
}

export function formatMarks(session: Session, marks: readonly Mark[]): string {
  return marks
    .filter(({ appliesTo }) => appliesTo(session))
    .map(({ letter }) => letter)
    .join(' ');
}

export const isPartlyMeasured = (session: Session): boolean =>
  session.distanceIncomplete && session.distanceM > 0;

/** Explains only the marks that `log` uses. */
export function formatLegend(log: Log): string {
  const { sessions } = log;
  const usedMarks = listMarks(log).filter(({ appliesTo }) => sessions.some(appliesTo));
  return [
    ...usedMarks.map(({ letter, meaning }) => `${letter}: ${meaning}.`),
    ...(sessions.some(isPartlyMeasured) ? ['>: part of the distance was not measured.'] : []),
    'Highway time is an estimate from speed, and is part of the total.',
    'Each figure in hours and minutes is rounded down, so a total can differ slightly from its parts.',
  ].join(' ');
}
