import { dayOfDrive, startOfWeek, type Day, type LocalSpan } from '../../utils/localTime';
import { newestFirst } from '../storage/draft';
import type { Figures } from './measure';
import { byCategory, sumDrivenMinutes, toTenth, type Minutes } from './minutes';
import { requirementOf } from './requirement';
import { computeTotals, type TotalsDrive, type Totals } from './totals';
import type { Logbook } from './types';

/** A drive as its form would save it. */
export interface UnsavedDrive {
  /** The session that it replaces. Undefined for a new entry. */
  id: string | undefined;
  /** Each part becomes a session. */
  parts: readonly (LocalSpan & Figures)[];
  lesson: boolean;
}

export interface TotalsPreview {
  driven: Minutes;
  counted: Minutes;
  /** The minutes that later drives lose because this one consumes the cap or lesson allowance first. */
  displacedMin: number;
}

/** Returns what `computeTotals` will count for a drive once it is saved. */
export function previewTotals(logbook: Logbook, { id, parts, lesson }: UnsavedDrive): TotalsPreview {
  const { firstWeekday } = requirementOf(logbook);
  const getWeek = (span: LocalSpan): Day => startOfWeek(dayOfDrive(span), firstWeekday);
  const weeks = parts.map(getWeek);
  // Only these can share a cap or the lesson allowance with `parts`, so the rest are skipped.
  const related = logbook.saved.filter((session) => session.lesson || weeks.includes(getWeek(session)));
  const others = related.filter((session) => session.id !== id);
  const unsaved = parts.map((part, index): TotalsDrive => ({
    ...part,
    id: `unsaved-${index}`,
    lesson,
    badWeather: false,
    unchecked: false,
  }));

  const before = computeTotals({ ...logbook, saved: related });
  const after = computeTotals({ ...logbook, saved: [...unsaved, ...others].sort(newestFirst) });
  return {
    driven: sumDrivenMinutes(unsaved),
    counted: sumCounted(unsaved, after),
    displacedMin: Math.max(0, toTenth(sumCounted(others, before).total - sumCounted(others, after).total)),
  };
}

function sumCounted(drives: readonly TotalsDrive[], { adjustments }: Totals): Minutes {
  const counted = drives.map((drive) => adjustments.get(drive.id)?.counted ?? sumDrivenMinutes([drive]));
  return byCategory((category) => counted.reduce((sum, minutes) => sum + minutes[category], 0));
}
