import type { IconName } from '../components/common/Icon';
import type { GoalKind } from '../lib/logbook/goals';
import type { Tone } from './theme';

/** Each category has one word, one icon and one colour, wherever it is shown. */
export const CATEGORIES: Record<GoalKind, { label: string; icon: IconName; tone: Tone }> = {
  total: { label: 'Total', icon: 'time-outline', tone: 'accent' },
  night: { label: 'Night', icon: 'moon-outline', tone: 'night' },
  nightOrBadWeather: { label: 'Night or bad weather', icon: 'cloudy-night-outline', tone: 'night' },
  badWeather: { label: 'Bad weather', icon: 'rainy-outline', tone: 'secondary' },
  highway: { label: 'Highway, estimate', icon: 'speedometer-outline', tone: 'highway' },
};
