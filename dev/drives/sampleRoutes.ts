import type { Random } from './random';
import { LEFT, RIGHT, road, stop, type Route } from './route';

const HOME_STREET = road(300, 40);

/** Each corner turns back towards a course that curves gently, so the drive gets somewhere. */
function streets(count: number, random: Random): Route {
  const curve = random.between(-20, 20);
  let offCourse = 0;
  return Array.from({ length: count }, () => {
    const corner = offCourse > 0 ? LEFT : RIGHT;
    const street = road(
      random.between(400, 3700),
      random.pick([40, 50, 50, 60, 70]),
      random.between(-55, 55),
    );
    offCourse += corner.bend + street.bend - curve;
    return random.chance(0.7) ? [stop(random.between(5, 50)), corner, street] : [corner, street];
  }).flat();
}

/** From about a quarter to half an hour around town. */
export function townRoute(random: Random): Route {
  return [HOME_STREET, ...streets(random.between(5, 11), random)];
}

/** Up to three quarters of an hour, most of it at highway speed. */
export function highwayRoute(random: Random): Route {
  const sweeps = Array.from({ length: random.between(3, 7) }, () =>
    road(random.between(4000, 8000), 105, random.between(-50, 50)),
  );
  return [HOME_STREET, ...streets(2, random), ...sweeps, ...streets(2, random)];
}
