import type { Random } from './random';
import { LEFT, RIGHT, road, stop, type Route } from './route';

/** Turns come in opposite pairs more often than not, so that the drive gets somewhere. */
function streets(pairs: number, random: Random): Route {
  const street = (): Route => [
    road(random.between(300, 1700), random.pick([40, 50, 50, 60, 70]), random.between(-35, 35)),
    ...(random.chance(0.5) ? [stop(random.between(5, 45))] : []),
  ];
  return Array.from({ length: pairs }, () => {
    const [first, second] = random.pick([
      [LEFT, RIGHT],
      [RIGHT, LEFT],
      [RIGHT, LEFT],
      [RIGHT, RIGHT],
    ]);
    return [first, ...street(), second, ...street()];
  }).flat();
}

/** From about a quarter to half an hour around town. */
export function townRoute(random: Random): Route {
  return streets(random.between(4, 11), random);
}

/** Up to three quarters of an hour, most of it at highway speed. */
export function highwayRoute(random: Random): Route {
  const sweeps = Array.from({ length: random.between(3, 7) }, () =>
    road(random.between(4000, 8000), 105, random.between(-50, 50)),
  );
  return [...streets(2, random), ...sweeps, ...streets(2, random)];
}
