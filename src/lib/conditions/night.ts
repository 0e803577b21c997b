import { MINUTE, SECOND } from '../../constants/time';
import { minuteOfDay, type LocalSpan } from '../../utils/localTime';
import type { Position, Span } from './geo';
import { sunIsDown } from './sun';

export type NightTest = (t: number) => boolean;

/** How far inside sunset and sunrise the night lies. A negative figure widens it. */
export interface NightWindow {
  afterSunsetMin: number;
  beforeSunriseMin: number;
}

export const SUNSET_TO_SUNRISE: NightWindow = { afterSunsetMin: 0, beforeSunriseMin: 0 };

/** Too short to hold both a dusk and a dawn. */
const LONGEST_INTERVAL = 10 * MINUTE;

export function nightBySun(place: Position, { afterSunsetMin, beforeSunriseMin }: NightWindow): NightTest {
  const edges = [
    { margin: afterSunsetMin, shift: -afterSunsetMin * MINUTE },
    { margin: beforeSunriseMin, shift: beforeSunriseMin * MINUTE },
  ];
  return (t) =>
    sunIsDown(t, place)
      ? edges.every(({ margin, shift }) => margin <= 0 || sunIsDown(t + shift, place))
      : edges.some(({ margin, shift }) => margin < 0 && sunIsDown(t + shift, place));
}

/** Night between two minutes of the day, on the clock where the drive took place. */
export function nightByClock(fromMinute: number, untilMinute: number, drive: LocalSpan): NightTest {
  const halfway = (drive.startAt + drive.endAt) / 2;
  return (t) => {
    const minute = minuteOfDay(t, t < halfway ? drive.startOffsetMin : drive.endOffsetMin);
    const begun = minute >= fromMinute;
    const unfinished = minute < untilMinute;
    return fromMinute <= untilMinute ? begun && unfinished : begun || unfinished;
  };
}

/** An interval is night if its midpoint is. Long ones, and those over dusk or dawn, are split first. */
export function nightTime({ startAt, endAt }: Span, isNight: NightTest): number {
  const length = endAt - startAt;
  const midpoint = startAt + length / 2;
  if (length <= SECOND || (length <= LONGEST_INTERVAL && isNight(startAt) === isNight(endAt))) {
    return isNight(midpoint) ? length : 0;
  }
  return nightTime({ startAt, endAt: midpoint }, isNight) + nightTime({ startAt: midpoint, endAt }, isNight);
}
