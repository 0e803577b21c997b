import { groupBy } from '../../utils/groupBy';
import { dayFromIso, dayOfDrive, startOfWeek, type Day, type DayRange } from '../../utils/localTime';
import type { Draft } from '../storage/draft';
import { byCategory, minutesDriven, NO_MINUTES, toTenth, type Minutes } from './minutes';
import { requirementOf, setupOf, type Requirement } from './requirement';
import type { BroughtForward, Logbook, Session } from './types';

/** counted = driven − overCapMin + lessonCreditMin + broughtForward */
export interface Totals {
  drives: number;
  driven: Minutes;
  overCapMin: number;
  lessonCreditMin: number;
  broughtForward: Minutes;
  counted: Minutes;
}

/**
 * The one source of totals for screens, speech and exports. A range gets what it added to the days before
 * it, so that a cap or a lesson allowance that was already used is not granted again.
 */
export function tally(logbook: Logbook, range?: DayRange): Totals {
  if (!range) return tallyThrough(logbook, Infinity);
  const after = tallyThrough(logbook, range.to);
  const before = tallyThrough(logbook, range.from - 1);
  const added = (part: 'driven' | 'broughtForward' | 'counted'): Minutes =>
    byCategory((category) => after[part][category] - before[part][category]);
  return {
    drives: after.drives - before.drives,
    driven: added('driven'),
    overCapMin: toTenth(after.overCapMin - before.overCapMin),
    lessonCreditMin: toTenth(after.lessonCreditMin - before.lessonCreditMin),
    broughtForward: added('broughtForward'),
    counted: added('counted'),
  };
}

export async function readTotals(draft: Draft): Promise<Totals> {
  return tally({ ...setupOf(draft), saved: await draft.sessions({ status: 'saved' }) });
}

function tallyThrough(logbook: Logbook, lastDay: Day): Totals {
  const requirement = requirementOf(logbook);
  const sessions = logbook.saved.filter((session) => dayOfDrive(session) <= lastDay);
  const earlier = logbook.settings.broughtForward;
  const broughtForward = earlier && dayFromIso(earlier.asOf) <= lastDay ? minutesOf(earlier) : NO_MINUTES;

  const driven = minutesDriven(sessions);
  const capped = requirement.dailyCapHours ?? requirement.weeklyCapHours;
  const allowed = capped ? withinCaps(sessions, requirement) : driven;
  const lessonCreditMin = lessonCredit(allowed.lesson, broughtForward.lesson, requirement);
  const counted = byCategory(
    (category) => allowed[category] + broughtForward[category] + (category === 'total' ? lessonCreditMin : 0),
  );
  const overCapMin = toTenth(driven.total - allowed.total);
  return { drives: sessions.length, driven, overCapMin, lessonCreditMin, broughtForward, counted };
}

function minutesOf({ totalMin, nightMin, highwayMin, badWeatherMin, lessonMin }: BroughtForward): Minutes {
  return {
    total: totalMin,
    night: nightMin,
    highway: highwayMin,
    badWeather: badWeatherMin,
    // They may be the same hours, so their sum could count a minute twice.
    nightOrBadWeather: Math.max(nightMin, badWeatherMin),
    lesson: lessonMin,
    unchecked: 0,
  };
}

/** Each category is capped by itself, so the minutes that a cap removes are ordinary daytime ones first. */
function sumUpTo(parts: Minutes[], capHours: number | null): Minutes {
  const cap = capHours === null ? Infinity : capHours * 60;
  return byCategory((category) =>
    Math.min(
      cap,
      parts.reduce((sum, part) => sum + part[category], 0),
    ),
  );
}

function withinCaps(
  sessions: Session[],
  { dailyCapHours, weeklyCapHours, firstWeekday }: Requirement,
): Minutes {
  const weeks = groupBy(sessions, (session) => startOfWeek(dayOfDrive(session), firstWeekday));
  const allowedByWeek = [...weeks.values()].map((week) => {
    const days = [...groupBy(week, dayOfDrive).values()];
    return sumUpTo(
      days.map((day) => sumUpTo([minutesDriven(day)], dailyCapHours)),
      weeklyCapHours,
    );
  });
  return sumUpTo(allowedByWeek, null);
}

/** Lessons brought forward came with their credit, so they only use up the allowance. */
function lessonCredit(lessonMin: number, alreadyCreditedMin: number, requirement: Requirement): number {
  if (!requirement.lessonCredit) return 0;
  const { multiplier, maxLessonHours } = requirement.lessonCredit;
  const allowanceMin = Math.max(0, maxLessonHours * 60 - alreadyCreditedMin);
  return toTenth(Math.min(lessonMin, allowanceMin) * (multiplier - 1));
}
