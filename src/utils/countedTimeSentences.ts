import type { Requirement } from '../lib/logbook/requirement';
import type { Adjustment } from '../lib/logbook/totals';
import type { TotalsPreview } from '../lib/logbook/totalsPreview';
import { formatDuration } from './format';
import { ruleSentence } from './requirementSentences';

const NO_BREAK_SPACE = '\u00a0';

export interface CountedTimeText {
  title: string;
  detail: string;
}

function formatNonBreakingDuration(minutes: number): string {
  return formatDuration(minutes).replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns "counts as 2 h", or null if `drivenMin` and `countedMin` round down to the same minute. */
function formatCountsAs(drivenMin: number, countedMin: number): string | null {
  if (formatDuration(drivenMin) === formatDuration(countedMin)) return null;
  return `counts as ${formatNonBreakingDuration(countedMin)}`;
}

/** The counted time for a list row, such as "Capped, counts as 2 h". */
export function summarizeAdjustment(durationMin: number, { counted, overCap }: Adjustment): string | null {
  const countsAs = formatCountsAs(durationMin, counted.total);
  const reason = overCap.total > 0 ? 'Capped' : 'Lesson';
  return countsAs && `${reason}, ${countsAs}`;
}

/** The counted time for a form, with the rule that causes it. Null when no rule has an effect. */
export function describeCountedTime(
  { driven, counted, displacedMin }: TotalsPreview,
  { preset, dailyCapHours, weeklyCapHours, lessonCredit }: Requirement,
): CountedTimeText | null {
  const countsAs = formatCountsAs(driven.total, counted.total);
  const effectOnDrive = countsAs && `${formatNonBreakingDuration(driven.total)} ${countsAs}`;
  const effectOnLaterDrives =
    displacedMin >= 1 && `Later drives will count ${formatNonBreakingDuration(displacedMin)} less`;
  const title = effectOnDrive || effectOnLaterDrives;
  if (!preset || !title) return null;

  const sentences = [
    dailyCapHours && ruleSentence('dailyCap', preset),
    weeklyCapHours && ruleSentence('weeklyCap', preset),
    lessonCredit && ruleSentence('lessonCredit', preset),
    counted.night > counted.total &&
      `It still adds ${formatNonBreakingDuration(counted.night)} to your night hours`,
    effectOnLaterDrives !== title && effectOnLaterDrives,
  ];
  return { title, detail: `${sentences.filter(Boolean).join('. ')}.` };
}
