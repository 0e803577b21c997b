import type { Paper } from '../../device/files';
import type { Locale } from '../../device/locale';
import type { Requirement } from '../../logbook/requirement';

export const PAPERS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} satisfies Record<string, Paper>;

/** Where the log will be read: in the authority's country, or the phone's for a custom target. */
function countryOf({ preset }: Requirement, { country }: Locale): string {
  return preset?.country ?? country ?? 'GB';
}

export function paperNameFor(requirement: Requirement, locale: Locale): keyof typeof PAPERS {
  return countryOf(requirement, locale) === 'US' ? 'Letter' : 'A4';
}

/** The phone's own language may have digits or a calendar that a clerk cannot read. */
export function localeOnPaper(requirement: Requirement, locale: Locale): Locale {
  return { ...locale, languageTag: `en-${countryOf(requirement, locale)}` };
}
