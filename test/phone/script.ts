import { MINUTE, SECOND } from '../../src/constants/time';
import { METRES_PER_DEGREE, type Position } from '../../src/lib/conditions/geo';
import type { Fix } from '../../src/lib/detection/types';

const SYDNEY: Position = { lat: -33.8688, lon: 151.2093 };
const STEP = 5 * SECOND;

export interface Script {
  move(minutes: number, speedMps: number): Script;
  still(minutes: number): Script;
  /** No fixes come, while the phone stands or travels on. */
  silence(minutes: number, speedMps?: number): Script;
  /** Takes the fixes made since it was last called. The script can then go on from where it is. */
  fixes(): Fix[];
}

/** Clean fixes every five seconds, heading north: `script(phone.now).move(20, 15).still(10).fixes()`. */
export function script(startAt: number, from: Position = SYDNEY): Script {
  const made: Fix[] = [];
  let t = startAt;
  let lat = from.lat;
  const fix = (speedMps: number): Fix => ({ t, lat, lon: from.lon, speedMps, accuracyM: 5 });
  made.push(fix(0));

  function travel(minutes: number, speedMps: number, heard: boolean): Script {
    for (const end = t + minutes * MINUTE; t < end;) {
      t += STEP;
      lat += (speedMps * (STEP / SECOND)) / METRES_PER_DEGREE;
      if (heard) made.push(fix(speedMps));
    }
    return self;
  }

  const self: Script = {
    move: (minutes, speedMps) => travel(minutes, speedMps, true),
    still: (minutes) => travel(minutes, 0, true),
    silence: (minutes, speedMps = 0) => travel(minutes, speedMps, false),
    fixes: () => made.splice(0),
  };
  return self;
}
