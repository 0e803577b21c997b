import { at, play } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { SECOND } from '../../constants/time';

const DEPARTURE_MINUTE = 10;

/** A parked car whose phone sends one fix and then sleeps. */
const parkWithoutFixes = (options = {}) => road(options).loseSignal().stand(DEPARTURE_MINUTE);

/** Negative if the start is dated too early. */
function getStartErrorSeconds(fixes) {
  const [{ startAt }] = play(fixes).events;
  return (startAt - at(DEPARTURE_MINUTE)) / SECOND;
}

describe('an estimated start', () => {
  it('is within 20 s for a car that left on a clear road', () => {
    const { fixes } = parkWithoutFixes().go(0.6, 14).findSignal().go(10, 14).stand(10);
    expect(Math.abs(getStartErrorSeconds(fixes))).toBeLessThanOrEqual(20);
  });

  it('is earlier for a car that is then seen to stop at junctions', () => {
    const wakeInMotion = () => parkWithoutFixes().go(0.6, 14).findSignal().go(0.5, 14);
    const clearRoad = wakeInMotion().go(10, 14).stand(10);
    const junctions = wakeInMotion().stand(0.5).go(10, 14).stand(10);
    expect(getStartErrorSeconds(junctions.fixes)).toBeLessThan(getStartErrorSeconds(clearRoad.fixes) - 15);
  });

  it('includes the metres before a first fix that has no speed', () => {
    const route = parkWithoutFixes({ reportsSpeed: false }).go(0.15, 9).findSignal().go(10, 9).stand(10);
    const [{ startAt }] = play(route.fixes).events;
    expect(startAt).toBeLessThan(route.fixes[1].t);
  });
});

it("does not confirm a candidate caused by a runner's position error", () => {
  const route = road({ everyS: 30, reportsSpeed: false }).go(10, 4);
  const { fixes } = route.go(0.5, 9).go(10, 3.5).stand(10);
  expect(play(fixes).events).toEqual([]);
});

it('confirms a drive whose fixes are ten minutes apart', () => {
  const { fixes } = road({ everyS: 600, reportsSpeed: false }).go(100, 15);
  expect(play(fixes).drives).toHaveLength(1);
});

it('confirms a drive in a jam whose only fast step is its first', () => {
  const route = road({ everyS: 30, reportsSpeed: false }).stand(3).go(0.5, 4).go(0.5, 10);
  for (let burst = 0; burst < 10; burst++) route.stand(1).go(1, 4);
  expect(play(route.stand(10).fixes).drives).toHaveLength(1);
});
