import { dateFormats } from '../../utils/format';
import type { OnProgress } from '../../utils/inBatches';
import { isoOfDay, type Day } from '../../utils/localTime';
import type { OutgoingFile } from '../device/files';
import type { Locale } from '../device/locale';
import { csvOf } from './csv';
import type { Extract } from './extract';
import { renderLogHtml } from './pdf/logHtml';
import { localeOnPaper, paperNameFor, PAPERS } from './pdf/paper';

export interface ExportChoices {
  format: 'pdf' | 'csv';
  withNotes: boolean;
}

export interface ExportRequest extends ExportChoices {
  locale: Locale;
  today: Day;
}

export async function exportFile(
  whole: Extract,
  { format, withNotes, locale, today }: ExportRequest,
  onProgress?: OnProgress,
): Promise<OutgoingFile> {
  const sessions = withNotes ? whole.sessions : whole.sessions.map((session) => ({ ...session, notes: '' }));
  const extract = { ...whole, sessions };
  const stem = `roadtally-${isoOfDay(extract.days.from)}-to-${isoOfDay(extract.days.to)}`;
  if (format === 'csv') {
    const text = await csvOf(extract, onProgress);
    return { kind: 'csv', name: `${stem}-${extract.settings.units}.csv`, text };
  }
  const paper = PAPERS[paperNameFor(extract.requirement, locale)];
  const formats = dateFormats(localeOnPaper(extract.requirement, locale));
  const html = await renderLogHtml({ ...extract, paper, formats, today }, onProgress);
  return { kind: 'pdf', name: `${stem}.pdf`, html, paper };
}
