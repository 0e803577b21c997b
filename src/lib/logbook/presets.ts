import table from './presets.json';
import type { Units } from './types';

export type Country = 'AU' | 'US' | 'GB';

export interface LessonCredit {
  multiplier: number;
  maxLessonHours: number;
}

/** One region's requirement for one kind of learner. A null means that no rule was found. */
export interface Preset {
  id: string;
  country: Country;
  region: string;
  label: string;
  appliesTo: string;
  default: boolean;
  mandated: boolean;
  /** Null where the user must choose a target. */
  totalHours: number | null;
  nightHours: number;
  highwayHours: number;
  night: { afterSunsetMin: number | null; beforeSunriseMin: number | null } | null;
  badWeatherHours: number;
  /** Night and bad weather fill one target between them. */
  nightOrBadWeather: boolean;
  dailyCapHours: number | null;
  weeklyCapHours: number | null;
  lessonCredit: LessonCredit | null;
  ownFormOnly: boolean | null;
  officialForm: string | null;
  entryNeeds: string[] | null;
  source: { title: string; url: string; kind: string; dated: string | null };
}

export const PRESETS = table as Preset[];

export const COUNTRIES: Record<Country, { name: string; units: Units }> = {
  AU: { name: 'Australia', units: 'km' },
  US: { name: 'United States', units: 'mi' },
  GB: { name: 'United Kingdom', units: 'mi' },
};

export function isCountry(code: string | null): code is Country {
  return code !== null && code in COUNTRIES;
}

export function presetById(id: string): Preset | null {
  return PRESETS.find((preset) => preset.id === id) ?? null;
}

export function variantsOf(region: string): Preset[] {
  return PRESETS.filter((preset) => preset.region === region);
}

/** One preset for each of a country's regions, by name. */
export function regionsOf(country: Country): Preset[] {
  return regionsWhere((preset) => preset.country === country);
}

const OTHER_NAMES: Record<string, string> = {
  'GB-GBN': 'England Scotland Wales UK',
  'GB-NIR': 'UK',
  'US-DC': 'Washington DC',
};

/** Finds regions by the start of any word of their name, or by their code: "south", "N.S.W." */
export function searchRegions(text: string): Preset[] {
  const wordsOf = (name: string): string[] =>
    name
      .toLowerCase()
      .replaceAll('.', '')
      .split(/[\s,-]+/);
  const wanted = wordsOf(text);
  return regionsWhere(({ label, region }) => {
    const words = wordsOf(`${label} ${region} ${OTHER_NAMES[region] ?? ''}`);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
}

function regionsWhere(test: (preset: Preset) => boolean): Preset[] {
  const regions = PRESETS.filter((preset) => preset.default && test(preset));
  return regions.sort((a, b) => a.label.localeCompare(b.label));
}
