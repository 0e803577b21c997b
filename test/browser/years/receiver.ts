import type { Calendar } from './calendar';
import { halt, kmOf, type Trip } from './plan';

export interface Place {
  lat: number;
  lon: number;
}

const KM_PER_DEGREE = 111.2;
const FIXES_PER_MINUTE = 6;
const MS_PER_FIX = 60_000 / FIXES_PER_MINUTE;
const PARKED = halt(10);

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The phone's GPS and motion sensor. Each trip leaves from where the last one ended. */
export function receiverAt({ lat, lon }: Place, calendar: Calendar) {
  function* readingsOf({ at, route, motion = 'automotive' }: Trip) {
    let t = calendar.instantOf(at);
    let kmDone = 0;
    yield { t, lat, lon, kmh: 0, motion: 'stationary' };

    for (const { minutes, kmh } of [...route.legs, PARKED]) {
      const km = kmh / 60 / FIXES_PER_MINUTE;
      for (let fix = 0; fix < minutes * FIXES_PER_MINUTE; fix++) {
        const heading = km && radians(route.heading((kmDone + km / 2) / kmOf(route.legs)));
        t += MS_PER_FIX;
        kmDone += km;
        lat += (km * Math.cos(heading)) / KM_PER_DEGREE;
        lon += (km * Math.sin(heading)) / KM_PER_DEGREE / Math.cos(radians(lat));
        yield { t, lat, lon, kmh, motion: kmh > 0 ? motion : 'stationary' };
      }
    }
  }

  /** A trace file, as the simulator opens it. */
  return function record(trips: Trip[]) {
    const readings = trips.flatMap((trip) => [...readingsOf(trip)]);
    const changes = readings.filter(({ motion }, index) => motion !== readings[index - 1]?.motion);
    return JSON.stringify({
      fixes: readings.map(({ t, lat, lon, kmh }) => [t, lat, lon, kmh / 3.6, 6]),
      activities: changes.map(({ t, motion }) => [t, motion, 90]),
    });
  };
}
