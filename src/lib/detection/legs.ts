import type { Span, TrackPoint } from '../conditions/geo';
import { follow, movementFrom } from './movement';
import { SEAT_SWAP } from './thresholds';

/** The stretches of a drive in which the car moved, split at stops long enough to swap seats. */
export function legsOf(points: readonly TrackPoint[], span: Span): Span[] {
  const [first, ...rest] = points.filter(({ t }) => span.startAt <= t && t <= span.endAt);
  if (!first) return [];
  const legs: Span[] = [];
  let movement = movementFrom(first);
  for (const point of rest) {
    const before = movement;
    movement = follow(before, point, null);
    if (movement.moved === before.moved) continue;
    const leg = legs.at(-1);
    if (leg && movement.setOffAt - leg.endAt < SEAT_SWAP) leg.endAt = movement.moved.t;
    else legs.push({ startAt: movement.setOffAt, endAt: movement.moved.t });
  }
  return legs;
}
