import { LEFT, repeat, RIGHT, road, stop, tunnel, type Route } from './route';

const SIDE_STREETS = [road(350, 40), RIGHT, road(600, 50, -15), stop(6), LEFT];
const HIGH_STREET = [road(1300, 60, 12), stop(40), road(900, 60, -25), stop(25)];
const ROUNDABOUT = [road(15, 22, -45), road(50, 22, 150), road(15, 22, -45)];
const WINDING_ROAD = [road(1100, 70, 45), road(1400, 70, -80), road(1200, 70, 50)];
const SCHOOL_ZONE = [road(700, 40, 10), stop(20), RIGHT, road(450, 30)];
const THREE_POINT_TURN = [stop(8), road(7, 4, 80), stop(5), road(4, 3, 40), stop(5), road(7, 4, 60)];

export const SCHOOL_RUN: Route = [
  [SIDE_STREETS, HIGH_STREET, LEFT, road(1700, 60, 20), ROUNDABOUT, WINDING_ROAD, stop(45)],
  [RIGHT, HIGH_STREET, road(1500, 60, 30), stop(30), LEFT, road(1200, 50, -20), SCHOOL_ZONE],
].flat(2);

export const COUNTRY_LOOP: Route = [
  [SIDE_STREETS, HIGH_STREET, WINDING_ROAD, road(5200, 70, 25), ROUNDABOUT, WINDING_ROAD, stop(15)],
  [RIGHT, road(4800, 70, -30), WINDING_ROAD, HIGH_STREET, RIGHT, road(2600, 60, -20), SIDE_STREETS],
].flat(2);

export const MOTORWAY: Route = [
  [SIDE_STREETS, HIGH_STREET, road(350, 55, -70), road(5000, 105, 35), road(6000, 105, 45)],
  [tunnel(4500, 90, 15), road(6500, 105, 35), road(4000, 105, -50), road(400, 50, 80), stop(35)],
  [HIGH_STREET, LEFT, SIDE_STREETS],
].flat(2);

export const CORNER_SHOP: Route = [SIDE_STREETS, road(700, 50, 20), RIGHT, road(150, 30)].flat();

export const CYCLE_PATH: Route = [
  [road(500, 20), RIGHT, road(900, 23, -40), stop(25), LEFT, road(1400, 25, 60), road(700, 31, -45)],
  [stop(15), LEFT, road(600, 15, 30), road(1300, 24, 35), RIGHT, road(400, 19)],
].flat();

const BUS_STOPS = repeat(2, [road(650, 55, 8), stop(25), road(500, 55, -12), stop(20)]);

export const BUS_LINE: Route = [BUS_STOPS, LEFT, BUS_STOPS, RIGHT, BUS_STOPS, ROUNDABOUT, BUS_STOPS].flat();

export const THREE_LEGS: Route = [
  [SIDE_STREETS, HIGH_STREET, WINDING_ROAD, stop(210)],
  [LEFT, road(3200, 60, 40), ROUNDABOUT, WINDING_ROAD, HIGH_STREET, RIGHT, WINDING_ROAD, stop(180)],
  [LEFT, HIGH_STREET, road(1800, 60, -30), SIDE_STREETS],
].flat(2);

const HALF_A_BLOCK = [road(520, 38), stop(6), RIGHT, road(160, 28), stop(5), LEFT, road(210, 30)];
const CROSS_STREET = [stop(7), RIGHT, road(330, 34), stop(6), RIGHT];

export const QUIET_STREETS: Route = [
  repeat(4, [...HALF_A_BLOCK, ...CROSS_STREET]),
  [road(700, 35), ...THREE_POINT_TURN, road(600, 35)],
].flat();
