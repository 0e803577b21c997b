import type { IconName } from '../../src/components/common/Icon';
import type { ActivityKind } from '../../src/lib/detection/types';
import type { Route } from './route';
import * as routes from './routes';

export interface Script {
  name: string;
  detail: string;
  icon: IconName;
  route: Route;
  /** What the motion sensor reports on the move. Null if it stays silent. */
  activity: ActivityKind | null;
  /** The clock moves on for it. Other drives leave at once. */
  waitsFor?: 'sunset' | 'timetable';
}

export const SCRIPTS: Script[] = [
  {
    name: 'School run',
    detail: '22 minutes across town',
    icon: 'school-outline',
    route: routes.SCHOOL_RUN,
    activity: 'automotive',
  },
  {
    name: 'Dusk',
    detail: 'The sun sets halfway',
    icon: 'moon-outline',
    route: routes.COUNTRY_LOOP,
    activity: 'automotive',
    waitsFor: 'sunset',
  },
  {
    name: 'Motorway',
    detail: 'No signal in the tunnel',
    icon: 'speedometer-outline',
    route: routes.MOTORWAY,
    activity: 'automotive',
  },
  {
    name: 'First lesson',
    detail: 'Slow laps, no motion data',
    icon: 'sync-outline',
    route: routes.QUIET_STREETS,
    activity: null,
  },
  {
    name: 'Seat swap',
    detail: 'Three legs, two drivers',
    icon: 'people-outline',
    route: routes.THREE_LEGS,
    activity: 'automotive',
  },
  {
    name: 'Too short',
    detail: '3 minutes to the shop',
    icon: 'basket-outline',
    route: routes.CORNER_SHOP,
    activity: 'automotive',
  },
  {
    name: 'Bicycle',
    detail: 'The app asks first',
    icon: 'bicycle-outline',
    route: routes.CYCLE_PATH,
    activity: 'cycling',
  },
  {
    name: 'Bus ride',
    detail: 'The same each morning',
    icon: 'bus-outline',
    route: routes.BUS_LINE,
    activity: 'automotive',
    waitsFor: 'timetable',
  },
];
