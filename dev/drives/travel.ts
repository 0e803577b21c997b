import { SECOND } from '../../src/constants/time';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
  type TrackPoint,
} from '../../src/lib/conditions/geo';
import type { Random } from './random';
import type { Route } from './route';

const ACCELERATION_MPS2 = 1.3;
const BRAKING_MPS2 = 1.6;
const SECONDS_PER_FIX = 5;

export interface Departure {
  from: Position;
  at: number;
  /** Degrees clockwise from north. */
  heading: number;
}

/** Where the vehicle really is, in metres from where it set off. */
interface Moment {
  east: number;
  north: number;
  speedMps: number;
  underground: boolean;
}

function fastestBefore(speedMps: number, metres: number): number {
  return Math.sqrt(speedMps ** 2 + 2 * BRAKING_MPS2 * metres);
}

/** The speed at which each part may be left, so that there is room to brake for all that follows. */
function exitSpeeds(route: Route): number[] {
  const speeds = [0];
  for (const part of route.slice(1).reverse()) {
    speeds.unshift('seconds' in part ? 0 : Math.min(part.limitMps, fastestBefore(speeds[0], part.metres)));
  }
  return speeds;
}

function eachSecond(route: Route, heading: number, random: Random): Moment[] {
  const exits = exitSpeeds(route);
  const moments: Moment[] = [];
  let [east, north, speedMps] = [0, 0, 0];

  for (const [index, part] of route.entries()) {
    if ('seconds' in part) {
      speedMps = 0;
      moments.push(...Array(Math.round(part.seconds)).fill({ east, north, speedMps, underground: false }));
      continue;
    }
    for (let left = part.metres; left > 0; left -= speedMps) {
      const wanted =
        part.limitMps * (0.95 + 0.04 * Math.sin(moments.length / 11) + random.between(-0.01, 0.01));
      speedMps = Math.min(speedMps + ACCELERATION_MPS2, wanted, fastestBefore(exits[index], left));
      heading += (part.bend * Math.min(speedMps, left)) / part.metres;
      east += speedMps * Math.sin(heading * RADIANS_PER_DEGREE);
      north += speedMps * Math.cos(heading * RADIANS_PER_DEGREE);
      moments.push({ east, north, speedMps, underground: part.underground });
    }
  }
  return moments;
}

/** What a phone's GPS reports along a route. Its error wanders, as a real receiver's does. */
export function travel(route: Route, { from, at, heading }: Departure, random: Random): TrackPoint[] {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const error = { east: 0, north: 0 };
  const fixes: TrackPoint[] = [];

  eachSecond(route, heading, random).forEach(({ east, north, speedMps, underground }, second) => {
    if (underground || second % SECONDS_PER_FIX !== 0) return;
    error.east = 0.85 * error.east + random.between(-2, 2);
    error.north = 0.85 * error.north + random.between(-2, 2);
    fixes.push({
      t: at + second * SECOND,
      lat: from.lat + (north + error.north) / METRES_PER_DEGREE,
      lon: from.lon + (east + error.east) / metresPerDegreeEast,
      speedMps: Math.max(0, speedMps + random.between(-0.3, 0.3)),
      accuracyM: Math.round(random.between(4, 11)),
    });
  });
  return fixes;
}
