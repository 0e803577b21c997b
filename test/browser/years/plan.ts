// What really happened, in plain figures. Nothing in this folder uses the app's code to work them out.

interface Leg {
  minutes: number;
  kmh: number;
}

const MOTORWAY_KMH = 100;

export const streets = (minutes: number): Leg => ({ minutes, kmh: 45 });
export const motorway = (minutes: number): Leg => ({ minutes, kmh: MOTORWAY_KMH });
export const cyclePath = (minutes: number): Leg => ({ minutes, kmh: 22 });
export const halt = (minutes: number): Leg => ({ minutes, kmh: 0 });

export interface Route {
  legs: Leg[];
  /** Degrees from north, at a share of the way. */
  heading(share: number): number;
}

const bends = (share: number) => 35 * Math.sin(share * 6 * Math.PI) + 20 * Math.sin(share * 18 * Math.PI);

export function roundTrip(...legs: Leg[]): Route {
  return { legs, heading: (share) => 360 * share + bends(share) };
}

export function oneWay(heading: number, ...legs: Leg[]): Route {
  return { legs, heading: (share) => heading + bends(share) };
}

export function wayBack({ legs, heading }: Route): Route {
  return { legs: legs.toReversed(), heading: (share) => heading(1 - share) + 180 };
}

export function sumOf<Item>(items: Item[], figure: (item: Item) => number) {
  return items.reduce((sum, item) => sum + figure(item), 0);
}

export const minutesOf = (items: { minutes: number }[]) => sumOf(items, ({ minutes }) => minutes);
export const kmOf = (legs: Leg[]) => sumOf(legs, ({ minutes, kmh }) => (minutes * kmh) / 60);

/** A journey that the phone is taken on, whoever drives. */
export interface Trip {
  /** Local time: "2027-03-06T09:00". */
  at: string;
  route: Route;
  motion?: 'automotive' | 'cycling';
}

/** There and back on each weekday between two dates. */
export function commute(route: Route, [first, last]: string[], [out, home]: string[]): Trip[] {
  const trips: Trip[] = [];
  for (const day = new Date(first); day <= new Date(last); day.setUTCDate(day.getUTCDate() + 1)) {
    if ([0, 6].includes(day.getUTCDay())) continue;
    const date = day.toISOString().slice(0, 10);
    trips.push({ at: `${date}T${out}`, route }, { at: `${date}T${home}`, route: wayBack(route) });
  }
  return trips;
}

export interface Details {
  supervisor: string;
  nightMin?: number;
  notes?: string;
  lesson?: boolean;
  clocksChange?: boolean;
  exceedsCap?: boolean;
  /** It is never confirmed. */
  unchecked?: boolean;
  /** Its times are corrected by hand. */
  edited?: boolean;
}

/** Time at the wheel, which must become one line of the logbook. */
export interface Drive extends Details {
  at: string;
  minutes: number;
  highwayMin: number;
  km: number;
  loggedBy: 'detection' | 'buttons' | 'voice' | 'typing';
}

export function detected(at: string, route: Route, details: Details): Drive & Trip {
  const { legs } = route;
  const highwayMin = minutesOf(legs.filter(({ kmh }) => kmh === MOTORWAY_KMH));
  return {
    ...details,
    at,
    route,
    minutes: minutesOf(legs),
    highwayMin,
    km: kmOf(legs),
    loggedBy: 'detection',
  };
}

/** A drive of which the phone gets no fixes. */
export function unseen(loggedBy: Drive['loggedBy'], at: string, minutes: number, details: Details): Drive {
  return { ...details, at, minutes, highwayMin: 0, km: 0, loggedBy };
}
