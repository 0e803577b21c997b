import type { NightWindow } from '../lib/conditions/night';
import type { Preset } from '../lib/logbook/presets';
import { nightWindowIn } from '../lib/logbook/requirement';
import type { RegionRule, Settings } from '../lib/logbook/types';
import { counted, type DateFormats } from './format';
import { minuteFromIso } from './localTime';

type Target = Pick<
  Preset,
  'totalHours' | 'nightHours' | 'highwayHours' | 'badWeatherHours' | 'nightOrBadWeather'
>;

/** A target as it was typed: "7.25", and not "7.2". */
export function exactHours(hours: number): string {
  return String(Number(hours.toFixed(2)));
}

/** "120 hours, 20 at night" */
export function targetSentence(target: Target): string {
  const { totalHours, nightHours, highwayHours, badWeatherHours, nightOrBadWeather } = target;
  if (totalHours === null) return 'No set hours';
  return [
    counted(exactHours(totalHours), 'hour'),
    nightHours > 0 && `${exactHours(nightHours)} at night${nightOrBadWeather ? ' or in bad weather' : ''}`,
    badWeatherHours > 0 && !nightOrBadWeather && `${badWeatherHours} in bad weather`,
    highwayHours > 0 && `${exactHours(highwayHours)} on highways`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function presetSentence(preset: Preset): string {
  return preset.mandated ? targetSentence(preset) : `${targetSentence(preset)} · not mandated`;
}

export function ruleSentence(rule: RegionRule, preset: Preset): string {
  switch (rule) {
    case 'dailyCap':
      return `At most ${preset.dailyCapHours} hours a day count`;
    case 'weeklyCap':
      return `At most ${preset.weeklyCapHours} hours a week count`;
    case 'lessonCredit':
      return `The first ${preset.lessonCredit?.maxLessonHours} lesson hours count ${preset.lessonCredit?.multiplier} times`;
    case 'badWeather':
      return preset.nightOrBadWeather
        ? 'Bad weather counts with night hours'
        : `${preset.badWeatherHours} hours must be in bad weather`;
  }
}

export function ownFormSentence(preset: Preset | null): string | null {
  if (!preset?.ownFormOnly) return null;
  const form = preset.officialForm ? `: ${preset.officialForm}` : '';
  return `${preset.label} accepts only its own record${form}. Copy your drives into it.`;
}

/** What to know before relying on a preset. */
export function caveatsOf(preset: Preset): string[] {
  return [
    !preset.mandated && 'This target is not mandated. It is only a suggestion.',
    preset.source.kind === 'secondary' &&
      'These figures are second-hand. Confirm them with your licensing authority.',
    ownFormSentence(preset),
  ].filter((caveat) => typeof caveat === 'string');
}

/** "30 minutes after sunset to 30 minutes before sunrise" */
export function nightWindowWords({ afterSunsetMin, beforeSunriseMin }: NightWindow): string {
  const edge = (minutesLater: number, event: string): string =>
    minutesLater === 0
      ? event
      : `${Math.abs(minutesLater)} minutes ${minutesLater > 0 ? 'after' : 'before'} ${event}`;
  return `${edge(afterSunsetMin, 'sunset')} to ${edge(-beforeSunriseMin, 'sunrise')}`;
}

export function nightWords(settings: Settings, formats: DateFormats): string {
  if (settings.nightMode !== 'fixed') return nightWindowWords(nightWindowIn(settings));
  return [settings.nightStart, settings.nightEnd]
    .map((time) => formats.clock(minuteFromIso(time)))
    .join(' to ');
}
