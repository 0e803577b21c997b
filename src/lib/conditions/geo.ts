export interface Position {
  lat: number;
  lon: number;
}

/** A cleaned fix on a drive's track. `t` is in epoch milliseconds, like every instant in the app. */
export interface TrackPoint extends Position {
  t: number;
  speedMps: number;
  accuracyM: number;
}

export interface Span {
  startAt: number;
  endAt: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance, by the haversine formula. */
export function metresBetween(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(north * north + narrowing * east * east)));
}

/** Spans that only touch do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.startAt < b.endAt && b.startAt < a.endAt;
}

export function covers(span: Span, t: number): boolean {
  return span.startAt <= t && t <= span.endAt;
}

export function totalTime(spans: readonly Span[]): number {
  return spans.reduce((total, { startAt, endAt }) => total + endAt - startAt, 0);
}

export function sameSpan(a: Span, b: Span): boolean {
  return a.startAt === b.startAt && a.endAt === b.endAt;
}

export function pointsIn(span: Span, track: readonly TrackPoint[]): TrackPoint[] {
  return track.filter((point) => covers(span, point.t));
}

/** To about a kilometre. */
export function coarse({ lat, lon }: Position): Position {
  // Adding zero turns -0, which does not survive JSON, into 0.
  return { lat: Math.round(lat * 100) / 100 + 0, lon: Math.round(lon * 100) / 100 + 0 };
}
