export interface Road {
  metres: number;
  limitMps: number;
  /** How far it turns over its length, in degrees to the right. */
  bend: number;
  underground: boolean;
}

export interface Stop {
  seconds: number;
}

export type Route = readonly (Road | Stop)[];

export function road(metres: number, kmh: number, bend = 0): Road {
  return { metres, limitMps: kmh / 3.6, bend, underground: false };
}

export function tunnel(metres: number, kmh: number, bend = 0): Road {
  return { ...road(metres, kmh, bend), underground: true };
}

export function stop(seconds: number): Stop {
  return { seconds };
}

export const LEFT = road(18, 16, -90);
export const RIGHT = road(18, 16, 90);

export function repeat(times: number, route: Route): Route {
  return Array.from({ length: times }, () => route).flat();
}
