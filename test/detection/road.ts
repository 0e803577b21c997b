import { MINUTE, SECOND } from '../../src/constants/time';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/lib/conditions/geo';
import type { Fix } from '../../src/lib/detection/types';

export const START = Date.UTC(2026, 2, 3, 1);
const HOME = { lat: -33.87, lon: 151.21 };

interface Receiver {
  seed?: number;
  everyS?: number;
  accuracyM?: number;
  reportsSpeed?: boolean;
}

/** A traveller with inertia, seen through a noisy receiver. The same seed gives the same fixes. */
export function road({ seed = 1, everyS = 5, accuracyM = 8, reportsSpeed = true }: Receiver = {}) {
  const fixes: Fix[] = [];
  let randomState = seed;
  let [seconds, north, east, heading, speedMps] = [0, 0, 0, 0, 0];
  let heard = true;

  function between(low: number, high: number): number {
    randomState = (Math.imul(randomState, 1664525) + 1013904223) >>> 0;
    return low + ((high - low) * randomState) / 2 ** 32;
  }

  function record(): void {
    const wobble = (): number => between(-accuracyM, accuracyM) / 3;
    fixes.push({
      t: START + seconds * SECOND,
      lat: HOME.lat + (north + wobble()) / METRES_PER_DEGREE,
      lon: HOME.lon + (east + wobble()) / METRES_PER_DEGREE / Math.cos(HOME.lat * RADIANS_PER_DEGREE),
      speedMps: reportsSpeed ? Math.max(0, speedMps + between(-0.2, 0.2)) : null,
      accuracyM,
    });
  }

  function passSecond(targetMps: number, acceleration: number): void {
    speedMps += Math.max(-1.5 * acceleration, Math.min(acceleration, targetMps - speedMps));
    north += speedMps * Math.cos(heading);
    east += speedMps * Math.sin(heading);
    seconds += 1;
    if (heard && seconds % everyS === 0) record();
  }

  const self = {
    fixes,
    between,
    now: () => START + seconds * SECOND,
    go(minutes: number, targetMps: number, acceleration = 1.8) {
      for (let s = 0; s < (minutes * MINUTE) / SECOND; s++) passSecond(targetMps, acceleration);
      return self;
    },
    brake(acceleration = 1.8) {
      while (speedMps > 0) passSecond(0, acceleration);
      return self;
    },
    stand: (minutes: number) => self.go(minutes, 0),
    walk: (minutes: number) => self.go(minutes, 1.4),
    turn(degrees: number) {
      heading += degrees * RADIANS_PER_DEGREE;
      return self;
    },
    loseSignal() {
      heard = false;
      return self;
    },
    findSignal() {
      heard = true;
      return self;
    },
  };
  record();
  return self;
}

export type Road = ReturnType<typeof road>;

/** A first lesson: side streets with a stop at every corner, and a three-point turn half way. */
export function firstLesson(way: Road, slowestKmh: number, fastestKmh: number, acceleration: number): Road {
  for (let street = 1; street <= 16; street++) {
    const speedMps = way.between(slowestKmh, fastestKmh) / 3.6;
    way.go(way.between(120, 450) / speedMps / 60, speedMps, acceleration).brake(acceleration);
    way.stand(way.between(2, 15) / 60).turn(way.between(0, 1) < 0.5 ? 90 : -90);
    for (let shunt = 0; street === 8 && shunt < 3; shunt++) way.go(0.1, 1.2).stand(0.15).turn(120);
  }
  return way;
}
