export interface Locale {
  /** BCP 47, such as "en-AU". */
  languageTag: string;
  /** ISO 3166-1, such as "AU". */
  country: string | null;
  uses24HourClock: boolean;
}
