import type { Paper } from '../../device/files';
import type { Locale } from '../../device/locale';
import type { Requirement } from '../../logbook/requirement';

export const PAPERS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} satisfies Record<string, Paper>;

/** It follows the authority that gets the log, and the phone's country for a custom target. */
export function paperNameFor({ preset }: Requirement, { country }: Locale): keyof typeof PAPERS {
  return (preset?.country ?? country) === 'US' ? 'Letter' : 'A4';
}
