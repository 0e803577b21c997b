import { DAY } from '../../constants/time';
import { RADIANS_PER_DEGREE, type Position } from './geo';

const J2000 = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;

/** The sun's centre when its top edge meets the horizon: 16′ of radius and 34′ of refraction. */
const HORIZON_DEGREES = -50 / 60;

const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);

/** Whether an instant lies between sunset and sunrise, by the standard solar-position formula. */
export function sunIsDown(t: number, { lat, lon }: Position): boolean {
  const days = (t - J2000) / DAY;
  const centuries = days / DAYS_PER_CENTURY;

  const meanLongitude = 280.46646 + 36_000.76983 * centuries;
  const meanAnomaly = 357.52911 + 35_999.05029 * centuries;
  const centre = (1.914602 - 0.004817 * centuries) * sin(meanAnomaly) + 0.019993 * sin(2 * meanAnomaly);
  const aberration = 0.00569;
  const longitude = meanLongitude + centre - aberration;
  const obliquity = 23.439291 - 0.0130042 * centuries;

  const declination = Math.asin(sin(obliquity) * sin(longitude)) / RADIANS_PER_DEGREE;
  const rightAscension = Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)) / RADIANS_PER_DEGREE;
  const siderealTime = 280.46061837 + 360.98564736629 * days + lon;
  const hourAngle = siderealTime - rightAscension;

  const sinElevation = sin(lat) * sin(declination) + cos(lat) * cos(declination) * cos(hourAngle);
  return sinElevation < sin(HORIZON_DEGREES);
}
