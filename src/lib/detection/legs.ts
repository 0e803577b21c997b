import { metresBetween, pointsIn, type Span, type TrackPoint } from '../conditions/geo';
import { updateMovement, movementFrom, restBetween } from './movement';
import { ELSEWHERE_M, SEAT_SWAP } from './thresholds';

interface Stretch extends Span {
  metres: number;
}

function movingStretches([first, ...points]: readonly TrackPoint[]): Stretch[] {
  const stretches: Stretch[] = [];
  let before = movementFrom(first);
  for (const point of points) {
    const after = updateMovement(before, point, null);
    if (after.moved !== before.moved) {
      const rest = restBetween(before, after);
      const continued = rest < SEAT_SWAP ? stretches.pop() : undefined;
      const { startAt, metres } = continued ?? { startAt: before.moved.t + rest, metres: 0 };
      stretches.push({ startAt, endAt: after.moved.t, metres: metres + metresBetween(before.last, point) });
    }
    before = after;
  }
  return stretches;
}

/** The stretches of a drive in which the car moved, split at stops long enough to swap seats. */
export function legsOf(points: readonly TrackPoint[], span: Span): Span[] {
  const inside = pointsIn(span, points);
  if (inside.length === 0) return [];
  return movingStretches(inside)
    .filter(({ metres }) => metres > ELSEWHERE_M)
    .map(({ startAt, endAt }) => ({
      startAt: startAt - span.startAt < SEAT_SWAP ? span.startAt : startAt,
      endAt: span.endAt - endAt < SEAT_SWAP ? span.endAt : endAt,
    }));
}
