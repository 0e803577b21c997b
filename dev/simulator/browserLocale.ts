import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../../src/lib/device/locale';

export function browserLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return { languageTag, country: regionCode, uses24HourClock: !hour12 };
}

export function browserTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
