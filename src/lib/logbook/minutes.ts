import { MINUTE } from '../../constants/time';
import type { Session } from './types';

/** Minutes by category. All the others are parts of the total. */
export interface Minutes {
  total: number;
  night: number;
  highway: number;
  badWeather: number;
  nightOrBadWeather: number;
  lesson: number;
  unchecked: number;
}

/** Stored minutes are whole tenths, so rounding a sum of them only removes floating-point error. */
export function toTenth(minutes: number): number {
  return Math.round(minutes * 10) / 10;
}

export function minutesIn(milliseconds: number): number {
  return toTenth(milliseconds / MINUTE);
}

export function byCategory(valueOf: (category: keyof Minutes) => number): Minutes {
  return {
    total: toTenth(valueOf('total')),
    night: toTenth(valueOf('night')),
    highway: toTenth(valueOf('highway')),
    badWeather: toTenth(valueOf('badWeather')),
    nightOrBadWeather: toTenth(valueOf('nightOrBadWeather')),
    lesson: toTenth(valueOf('lesson')),
    unchecked: toTenth(valueOf('unchecked')),
  };
}

export const NO_MINUTES = byCategory(() => 0);

export type DriveMinutes = Pick<
  Session,
  'durationMin' | 'nightMin' | 'highwayMin' | 'badWeather' | 'lesson' | 'unchecked'
>;

export function sumDrivenMinutes(sessions: readonly DriveMinutes[]): Minutes {
  const sum = { ...NO_MINUTES };
  for (const { durationMin, nightMin, highwayMin, badWeather, lesson, unchecked } of sessions) {
    sum.total += durationMin;
    sum.night += nightMin;
    sum.highway += highwayMin;
    sum.nightOrBadWeather += badWeather ? durationMin : nightMin;
    if (badWeather) sum.badWeather += durationMin;
    if (lesson) sum.lesson += durationMin;
    if (unchecked) sum.unchecked += durationMin;
  }
  return byCategory((category) => sum[category]);
}
