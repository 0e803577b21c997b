import simplify from 'simplify-js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from './geo';

export interface Dot {
  x: number;
  y: number;
}

/** The side of the square that a list's route outline is drawn in. */
export const OUTLINE_SIZE = 48;

/** A smaller track is not magnified further, or GPS noise would look like a route. */
const SMALLEST_EXTENT_M = 150;

/** Lays positions flat with north up, in true proportion, as large as fits and centred in a box. */
export function fitToBox(
  positions: readonly Position[],
  width: number,
  height: number,
): { dots: Dot[]; metresPerUnit: number } {
  const [origin] = positions;
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const flat = positions.map(({ lat, lon }) => ({
    // Wrapped, so that crossing the date line is a short step.
    x: (((lon - origin.lon + 540) % 360) - 180) * metresPerDegreeEast,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  }));

  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const { x, y } of flat) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }

  const metresPerUnit = Math.max((right - left) / width, Math.max(bottom - top, SMALLEST_EXTENT_M) / height);
  const dots = flat.map(({ x, y }) => ({
    x: width / 2 + (x - (left + right) / 2) / metresPerUnit,
    y: height / 2 + (y - (top + bottom) / 2) / metresPerUnit,
  }));
  return { dots, metresPerUnit };
}

/** The route's shape alone, as SVG polyline points. It has neither a place nor a scale. */
export function outlineOf(positions: readonly Position[]): string {
  if (positions.length < 2) return '';
  const { dots } = fitToBox(positions, OUTLINE_SIZE, OUTLINE_SIZE);
  return simplify(dots, 1)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}
