import type { Locale } from '../locale';
import type { ExpoModules } from './modules';

export function readLocale({ Localization }: ExpoModules): Locale {
  const [{ languageTag, regionCode }] = Localization.getLocales();
  const [{ uses24hourClock }] = Localization.getCalendars();
  return { languageTag, country: regionCode, uses24HourClock: uses24hourClock ?? false };
}
