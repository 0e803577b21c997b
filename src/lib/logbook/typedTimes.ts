import { DAY, HOUR, LONGEST_DRIVE, MINUTE } from '../../constants/time';
import { dayOf, dayOfDrive, minuteOfDay, type Day, type LocalSpan } from '../../utils/localTime';
import { sameSpan, totalTime, type Span } from '../conditions/geo';
import type { Clock } from '../device/clock';

/** A drive's times as a form holds them. An end before the start is on the next day. */
export interface TypedTimes {
  day: Day;
  startMinute: number;
  endMinute: number;
}

export type Reading = { span: LocalSpan; problem?: never } | { span?: never; problem: string };

type Zone = Clock['utcOffsetMin'];

export function typedTimesOf(span: LocalSpan): TypedTimes {
  return {
    day: dayOfDrive(span),
    startMinute: minuteOfDay(span.startAt, span.startOffsetMin),
    endMinute: minuteOfDay(span.endAt, span.endOffsetMin),
  };
}

/** The phone's zone, unless the drive took place in another. */
function zoneOf(drive: LocalSpan | null, { utcOffsetMin }: Clock): Zone {
  if (!drive) return utcOffsetMin;
  const { startAt, endAt, startOffsetMin, endOffsetMin } = drive;
  if (utcOffsetMin(startAt) === startOffsetMin && utcOffsetMin(endAt) === endOffsetMin) return utcOffsetMin;
  return (at) => (at < (startAt + endAt) / 2 ? startOffsetMin : endOffsetMin);
}

function inZone({ startAt, endAt }: Span, zone: Zone): LocalSpan {
  return { startAt, endAt, startOffsetMin: zone(startAt), endOffsetMin: zone(endAt) };
}

/** Gives part of a drive that drive's local time. */
export function partOf(drive: LocalSpan, part: Span, clock: Clock): LocalSpan {
  return inZone(part, zoneOf(drive, clock));
}

/** None in the hour that the clocks skip, and two in the hour that they repeat. */
function instantsShowing(day: Day, minute: number, zone: Zone): number[] {
  const onTheWall = day * DAY + minute * MINUTE;
  const offsets = [...new Set([zone(onTheWall - DAY), zone(onTheWall + DAY)])];
  return offsets
    .filter((offset) => zone(onTheWall - offset * MINUTE) === offset)
    .map((offset) => onTheWall - offset * MINUTE);
}

/** Turns typed times into instants. An end that was left alone keeps its exact instant and offset. */
export function readTimes(typed: TypedTimes, original: LocalSpan | null, clock: Clock): Reading {
  const zone = zoneOf(original, clock);

  function moments(day: Day, minute: number, end: 'start' | 'end'): { at: number; offset: number }[] {
    const kept = original && { at: original[`${end}At`], offset: original[`${end}OffsetMin`] };
    if (kept && dayOf(kept.at, kept.offset) === day && minuteOfDay(kept.at, kept.offset) === minute)
      return [kept];
    return instantsShowing(day, minute, zone).map((at) => ({ at, offset: zone(at) }));
  }

  const overMidnight = typed.endMinute < typed.startMinute;
  const starts = moments(typed.day, typed.startMinute, 'start');
  const sameDayEnds = moments(typed.day, typed.endMinute, 'end');
  const nextDayEnds = overMidnight ? moments(typed.day + 1, typed.endMinute, 'end') : [];
  if (starts.length === 0 || (overMidnight ? nextDayEnds : sameDayEnds).length === 0) {
    return { problem: 'That time was skipped when the clocks went forward.' };
  }

  // In the repeated hour an edit is read as the smallest change, and a new entry as the shortest drive.
  const change = (span: Span): number => Math.abs(totalTime([span]) - totalTime(original ? [original] : []));
  const [span] = starts
    .flatMap((start) =>
      [...sameDayEnds, ...nextDayEnds].map((end) => ({
        startAt: start.at,
        endAt: end.at,
        startOffsetMin: start.offset,
        endOffsetMin: end.offset,
      })),
    )
    .filter(({ startAt, endAt }) => endAt > startAt)
    .sort((a, b) => change(a) - change(b));

  if (!span) return { problem: 'The end must be after the start.' };
  if (original && sameSpan(span, original)) return { span };
  if (span.endAt - span.startAt > LONGEST_DRIVE) {
    const limit = 'A drive can last 12 hours at most.';
    return { problem: overMidnight ? `The end must be after the start. ${limit}` : limit };
  }
  if (span.endAt > clock.now()) return { problem: 'That end time is still in the future.' };
  return { span };
}

/** For a form with no date field: a start typed after midnight falls on the day that the drive ran into. */
export function onNearestDay(times: TypedTimes, drive: LocalSpan): TypedTimes {
  const middleOnTheWall = (drive.startAt + drive.endAt) / 2 + drive.startOffsetMin * MINUTE;
  return { ...times, day: Math.round((middleOnTheWall - times.startMinute * MINUTE) / DAY) };
}

/** What a new entry starts from, ending on a round five minutes. */
export function hourJustGone(clock: Clock): LocalSpan {
  const endAt = Math.floor(clock.now() / (5 * MINUTE)) * 5 * MINUTE;
  return inZone({ startAt: endAt - HOUR, endAt }, clock.utcOffsetMin);
}
