import type { Goal } from '../lib/logbook/goals';
import type { Pace } from '../lib/logbook/pace';
import { requirementOf, type Requirement } from '../lib/logbook/requirement';
import type { Totals } from '../lib/logbook/totals';
import type { RegionRule, Setup } from '../lib/logbook/types';
import { counted, DAYS_WITHOUT_YEAR, formatDuration, formatHours, type DateFormats } from './format';
import { dayFromIso, startOfMonth, type Day } from './localTime';
import { exactHours, ruleSentence } from './requirementSentences';

const FURTHEST_FORECAST_DAYS = 5 * 365;

export const targetOf = ({ targetMin }: Goal): string => exactHours(targetMin / 60);

/** "68.4 of 120 hours" */
export function goalSentence(goal: Goal): string {
  const done = formatHours(goal.doneMin);
  return goal.targetMin > 0
    ? `${done} of ${counted(targetOf(goal), 'hour')}`
    : `${counted(done, 'hour')}, not required`;
}

function whenWords(day: Day, today: Day, formats: DateFormats): string {
  if (day - today <= 7) return 'within a week';
  if (day - today > FURTHEST_FORECAST_DAYS) return 'in more than five years';
  if (day - today > DAYS_WITHOUT_YEAR) return `in ${formats.monthAndYear(day)}`;
  const third = Math.min(2, Math.floor((day - startOfMonth(day)) / 10));
  return `in ${['early ', 'mid-', 'late '][third]}${formats.month(day)}`;
}

export function paceSentence(pace: Pace | null, today: Day, formats: DateFormats): string {
  if (!pace) return 'After your next drive, you’ll see when you’re likely to finish.';
  const weekly =
    pace.weeklyMin < 60 ? formatDuration(pace.weeklyMin) : counted(formatHours(pace.weeklyMin), 'hour');
  return `At your recent ${weekly} a week, you’ll finish ${whenWords(pace.finishOn, today, formats)}.`;
}

/** Never a bare "limit": in a driving log, being over that means something else. */
export function getCapName({ dailyCapHours }: Requirement): string {
  return dailyCapHours ? 'daily cap' : 'weekly cap';
}

/** Why the counted hours are not the driven ones. Null when they are. */
export function describeDifference(
  { driven, overCap, lessonCreditMin, broughtForward }: Totals,
  requirement: Requirement,
): string | null {
  const earlier = broughtForward.total > 0 ? `${formatDuration(broughtForward.total)} brought forward` : null;
  if (driven.total === 0) return earlier;
  const reasons = [
    overCap.total > 0 && `less ${formatDuration(overCap.total)} over the ${getCapName(requirement)}`,
    lessonCreditMin > 0 && `plus ${formatDuration(lessonCreditMin)} of lesson credit`,
    earlier && `plus ${earlier}`,
  ].filter(Boolean);
  return reasons.length > 0 ? `${formatDuration(driven.total)} driven, ${reasons.join(', ')}` : null;
}

/** Explains night hours that are lower than those driven. Null when no cap removed any. */
export function describeCappedNight({ overCap }: Totals): string | null {
  if (overCap.night === 0) return null;
  return `Of the time over the cap, ${formatDuration(overCap.night)} comes off the night hours.`;
}

export interface ReckoningLine {
  title: string;
  detail?: string;
  value: string;
}

/** The same difference as a sum, with each step's reason. Empty when there is none. */
export function buildReckoning(
  totals: Totals,
  { settings, requirementSet }: Setup,
  formats: DateFormats,
): ReckoningLine[] {
  const requirement = requirementOf({ settings, requirementSet });
  const { preset } = requirement;
  const describeRule = (rule: RegionRule): string | undefined =>
    preset ? ruleSentence(rule, preset) : undefined;
  const asOf = settings.broughtForward
    ? `As of ${formats.date(dayFromIso(settings.broughtForward.asOf))}`
    : undefined;
  const steps = [
    {
      title: `Over the ${getCapName(requirement)}`,
      detail: describeRule(preset?.dailyCapHours ? 'dailyCap' : 'weeklyCap'),
      minutes: -totals.overCap.total,
    },
    { title: 'Lesson credit', detail: describeRule('lessonCredit'), minutes: totals.lessonCreditMin },
    { title: 'Brought forward', detail: asOf, minutes: totals.broughtForward.total },
  ].filter(({ minutes }) => minutes !== 0);
  if (steps.length === 0) return [];
  return [
    { title: 'Driven', detail: counted(totals.drives, 'drive'), value: formatDuration(totals.driven.total) },
    ...steps.map(({ minutes, ...line }) => ({
      ...line,
      value: `${minutes < 0 ? '−' : '+'} ${formatDuration(Math.abs(minutes))}`,
    })),
    { title: 'Counted', value: formatDuration(totals.counted.total) },
  ];
}
