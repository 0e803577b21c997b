import { dayFromIso, dayOfDrive, startOfWeek, type Day, type DayRange } from '../../utils/localTime';
import type { Draft } from '../storage/draft';
import {
  byCategory,
  sumDrivenMinutes,
  NO_MINUTES,
  toTenth,
  type DriveMinutes,
  type Minutes,
} from './minutes';
import { requirementOf, setupOf, type Requirement } from './requirement';
import type { BroughtForward, Session, Setup } from './types';

/** The fields of a session that `computeTotals` reads. */
export type TotalsDrive = DriveMinutes & Pick<Session, 'id' | 'startAt' | 'startOffsetMin'>;

interface TotalsInput extends Setup {
  /** Newest first. */
  saved: readonly TotalsDrive[];
}

/** The effect of the region's rules on one drive, or on several. */
export interface Adjustment {
  overCap: Minutes;
  lessonCreditMin: number;
  counted: Minutes;
}

/** counted = driven − overCap + lessonCreditMin + broughtForward */
export interface Totals extends Adjustment {
  drives: number;
  driven: Minutes;
  broughtForward: Minutes;
  /** By session id. A drive that counts exactly as driven has no entry. */
  adjustments: ReadonlyMap<string, Adjustment>;
}

const ALL_DAYS: DayRange = { from: -Infinity, to: Infinity };

/**
 * The one source of totals for screens, speech and exports. Caps and the lesson allowance are consumed in
 * chronological order over the whole logbook, so drives before `range` reduce what is available to it.
 */
export function computeTotals(logbook: TotalsInput, range: DayRange = ALL_DAYS): Totals {
  const drives = logbook.saved.filter((drive) => isInRange(dayOfDrive(drive), range));
  const adjusted = adjustDrives(logbook).filter(({ day }) => isInRange(day, range));

  const driven = sumDrivenMinutes(drives);
  const overCap = byCategory((category) => adjusted.reduce((sum, drive) => sum + drive.overCap[category], 0));
  const lessonCreditMin = toTenth(adjusted.reduce((sum, drive) => sum + drive.lessonCreditMin, 0));
  const broughtForward = getBroughtForwardMinutes(logbook.settings.broughtForward, range);
  const fromDrives = getCountedMinutes(driven, overCap, lessonCreditMin);
  return {
    drives: drives.length,
    driven,
    overCap,
    lessonCreditMin,
    broughtForward,
    counted: byCategory((category) => fromDrives[category] + broughtForward[category]),
    adjustments: new Map(adjusted.map((drive) => [drive.id, drive])),
  };
}

export async function readTotals(draft: Draft): Promise<Totals> {
  return computeTotals({ ...setupOf(draft), saved: await draft.sessions({ status: 'saved' }) });
}

function isInRange(day: Day, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}

function getCountedMinutes(driven: Minutes, overCap: Minutes, lessonCreditMin: number): Minutes {
  return byCategory(
    (category) => driven[category] - overCap[category] + (category === 'total' ? lessonCreditMin : 0),
  );
}

function getBroughtForwardMinutes(broughtForward: BroughtForward | null, range: DayRange): Minutes {
  if (!broughtForward || !isInRange(dayFromIso(broughtForward.asOf), range)) return NO_MINUTES;
  const { totalMin, nightMin, highwayMin, badWeatherMin, lessonMin } = broughtForward;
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

interface AdjustedDrive extends Adjustment {
  id: string;
  day: Day;
}

/** Applies the region's rules to each drive, oldest first, and returns the drives that they change. */
function adjustDrives(logbook: TotalsInput): AdjustedDrive[] {
  const requirement = requirementOf(logbook);
  const { dailyCapHours, weeklyCapHours, firstWeekday } = requirement;
  const applyDailyCap = createCap(dailyCapHours);
  const applyWeeklyCap = createCap(weeklyCapHours);
  const grantLessonCredit = createLessonAllowance(requirement, logbook.settings.broughtForward);
  const hasCap = dailyCapHours !== null || weeklyCapHours !== null;
  const adjustableDrives = logbook.saved.filter(({ lesson }) => hasCap || lesson).reverse();

  const adjusted: AdjustedDrive[] = [];
  for (const drive of adjustableDrives) {
    const day = dayOfDrive(drive);
    const driven = sumDrivenMinutes([drive]);
    const allowed = applyWeeklyCap(startOfWeek(day, firstWeekday), applyDailyCap(day, driven));
    const lessonCreditMin = grantLessonCredit(allowed.lesson);
    if (allowed.total === driven.total && lessonCreditMin === 0) continue;
    const overCap = byCategory((category) => driven[category] - allowed[category]);
    const counted = getCountedMinutes(driven, overCap, lessonCreditMin);
    adjusted.push({ id: drive.id, day, overCap, lessonCreditMin, counted });
  }
  return adjusted;
}

/**
 * Returns a function that adds `minutes` to the period starting on `firstDay`, and returns the part within
 * `capHours`. Each category is capped separately, so ordinary daytime minutes are excluded first.
 */
function createCap(capHours: number | null): (firstDay: Day, minutes: Minutes) => Minutes {
  if (capHours === null) return (_firstDay, minutes) => minutes;
  const capMin = capHours * 60;
  const usedByPeriod = new Map<Day, Minutes>();
  return (firstDay, minutes) => {
    const used = usedByPeriod.get(firstDay) ?? NO_MINUTES;
    const nowUsed = byCategory((category) => Math.min(capMin, used[category] + minutes[category]));
    usedByPeriod.set(firstDay, nowUsed);
    if (nowUsed.total < capMin) return minutes;
    return byCategory((category) => nowUsed[category] - used[category]);
  };
}

/**
 * Returns a function that deducts `lessonMin` from the allowance, and returns the credit in minutes.
 * Lessons in `broughtForward` already include their credit, so they only reduce the allowance.
 */
function createLessonAllowance(
  { lessonCredit }: Requirement,
  broughtForward: BroughtForward | null,
): (lessonMin: number) => number {
  if (!lessonCredit) return () => 0;
  let remainingMin = Math.max(0, lessonCredit.maxLessonHours * 60 - (broughtForward?.lessonMin ?? 0));
  return (lessonMin) => {
    const creditedMin = Math.min(lessonMin, remainingMin);
    remainingMin -= creditedMin;
    return toTenth(creditedMin * (lessonCredit.multiplier - 1));
  };
}
