import { dayOfDrive, type Day } from '../../utils/localTime';
import { computeTotals } from './totals';
import type { Logbook } from './types';

export const PACE_WEEKS = 8;

export interface Pace {
  weeklyMin: number;
  finishOn: Day;
}

/** When the minutes left will be done at the recent pace. Null without recent drives. */
export function computePace(logbook: Logbook, leftMin: number, today: Day): Pace | null {
  const first = logbook.saved.at(-1);
  if (!first) return null;
  // At least a week, so that one first drive does not pass for a daily habit.
  const days = Math.min(7 * PACE_WEEKS, Math.max(7, today - dayOfDrive(first) + 1));
  const recent = computeTotals(logbook, { from: today - days + 1, to: today });
  // Lesson credit and hours brought forward will not come again.
  const dailyMin = (recent.driven.total - recent.overCap.total) / days;
  return dailyMin > 0 ? { weeklyMin: dailyMin * 7, finishOn: today + Math.ceil(leftMin / dailyMin) } : null;
}
