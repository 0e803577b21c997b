import { toTenth } from './minutes';
import type { Requirement } from './requirement';
import type { Totals } from './totals';

export type GoalKind = 'total' | 'night' | 'highway' | 'badWeather' | 'nightOrBadWeather';

export interface Goal {
  kind: GoalKind;
  doneMin: number;
  /** 0 when the category is not required. */
  targetMin: number;
  leftMin: number;
  /** From 0 to 1. */
  progress: number;
}

export interface Goals {
  total: Goal;
  night: Goal;
  highway: Goal;
  all: Goal[];
  /** The least driving that could meet every goal. */
  leftMin: number;
}

export function goalsOf({ counted }: Totals, requirement: Requirement): Goals {
  function goal(kind: GoalKind, hours: number): Goal {
    const doneMin = counted[kind];
    const targetMin = toTenth(hours * 60);
    const leftMin = Math.max(0, toTenth(targetMin - doneMin));
    return { kind, doneMin, targetMin, leftMin, progress: targetMin ? Math.min(1, doneMin / targetMin) : 0 };
  }

  const { totalHours, nightHours, highwayHours, badWeatherHours, nightOrBadWeather } = requirement;
  const total = goal('total', totalHours);
  const night = goal(nightOrBadWeather ? 'nightOrBadWeather' : 'night', nightHours);
  const highway = goal('highway', highwayHours);
  const weather = badWeatherHours && !nightOrBadWeather ? [goal('badWeather', badWeatherHours)] : [];
  const all = [total, night, ...weather, highway];
  return { total, night, highway, all, leftMin: Math.max(...all.map(({ leftMin }) => leftMin)) };
}
