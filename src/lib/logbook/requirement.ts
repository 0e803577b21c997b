import { SUNSET_TO_SUNRISE, type NightWindow } from '../conditions/night';
import type { Draft } from '../storage/draft';
import { presetById, type LessonCredit, type Preset } from './presets';
import type { RegionRule, RequirementSet, Settings, Setup } from './types';

/** The chosen set, with those of its region's rules that are switched on. */
export interface Requirement extends RequirementSet {
  preset: Preset | null;
  dailyCapHours: number | null;
  weeklyCapHours: number | null;
  lessonCredit: LessonCredit | null;
  badWeatherHours: number;
  nightOrBadWeather: boolean;
  /** 0 for Sunday and 1 for Monday. It follows the region, so that no total depends on the phone. */
  firstWeekday: number;
}

export function setupOf(draft: Draft): Setup {
  return { settings: draft.read('settings'), requirementSet: draft.read('requirementSet') };
}

/** `ownTotalHours` serves only a preset that leaves the target to the user. */
export function setOfPreset(preset: Preset, ownTotalHours: number): RequirementSet {
  const { id, label, region, totalHours, nightHours, highwayHours } = preset;
  return {
    id,
    label,
    region,
    totalHours: totalHours ?? ownTotalHours,
    nightHours,
    highwayHours,
    custom: false,
  };
}

export function requirementOf({ requirementSet, settings }: Setup): Requirement {
  const preset = presetById(requirementSet.id);
  const ifOn = (rule: RegionRule): Preset | null => (settings.rulesOff.includes(rule) ? null : preset);
  return {
    // The bundled table wins over the stored copy, so that a corrected preset reaches everyone.
    ...(preset ? setOfPreset(preset, requirementSet.totalHours) : requirementSet),
    preset,
    dailyCapHours: ifOn('dailyCap')?.dailyCapHours ?? null,
    weeklyCapHours: ifOn('weeklyCap')?.weeklyCapHours ?? null,
    lessonCredit: ifOn('lessonCredit')?.lessonCredit ?? null,
    badWeatherHours: ifOn('badWeather')?.badWeatherHours ?? 0,
    nightOrBadWeather: ifOn('badWeather')?.nightOrBadWeather ?? false,
    firstWeekday: preset?.country === 'US' ? 0 : 1,
  };
}

/** The rules that a preset has, switched on or not. */
export function rulesOf(preset: Preset): RegionRule[] {
  const rules: RegionRule[] = [];
  if (preset.dailyCapHours) rules.push('dailyCap');
  if (preset.weeklyCapHours) rules.push('weeklyCap');
  if (preset.lessonCredit) rules.push('lessonCredit');
  if (preset.badWeatherHours) rules.push('badWeather');
  return rules;
}

/** The region's night, where that is not simply sunset to sunrise. */
export function nightWindowOf(preset: Preset | null): NightWindow | null {
  const afterSunsetMin = preset?.night?.afterSunsetMin ?? 0;
  const beforeSunriseMin = preset?.night?.beforeSunriseMin ?? 0;
  return afterSunsetMin || beforeSunriseMin ? { afterSunsetMin, beforeSunriseMin } : null;
}

/** The window in force wherever night goes by the sun. */
export function nightWindowIn({ nightMode, nightWindow }: Settings): NightWindow {
  return nightMode === 'region' ? nightWindow : SUNSET_TO_SUNRISE;
}
