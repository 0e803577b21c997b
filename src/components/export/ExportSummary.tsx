import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useLogbook';
import type { ExportChoices } from '../../lib/export/exportFile';
import type { Extract } from '../../lib/export/extract';
import { rangeWords } from '../../lib/export/ranges';
import type { Settings } from '../../lib/logbook/types';
import { counted, formatDuration } from '../../utils/format';
import { describeDifference } from '../../utils/progressSentences';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { HoursCard } from './HoursCard';

interface Props extends Pick<ExportChoices, 'format'> {
  extract: Extract | null;
  allDates: boolean;
}

/** Why the figure is not the hours driven, or not the one on Home. */
function describeExportedTotal(
  { totals, settings, requirement }: Extract,
  format: Props['format'],
): string | null {
  const difference = describeDifference(totals, requirement);
  if (format === 'csv') {
    return (
      difference &&
      `A CSV lists drives only. The PDF shows the ${formatDuration(totals.counted.total)} that count`
    );
  }
  const leftOut = settings.broughtForward && totals.broughtForward.total === 0;
  return (
    [difference, leftOut && 'The hours brought forward are outside these dates'].filter(Boolean).join('. ') ||
    null
  );
}

function beforeFirstDrive({ broughtForward }: Settings): string {
  const advice = 'Once a drive is saved, you can export it here.';
  return broughtForward
    ? `${advice} The PDF will include your ${formatDuration(broughtForward.totalMin)} brought forward.`
    : advice;
}

export function ExportSummary({ extract, format, allDates }: Props): ReactNode {
  const { formats } = useApp();
  const settings = useSettings();
  if (!extract) {
    return (
      <Card flush>
        <EmptyState
          icon="calendar-clear-outline"
          title="No sessions in this range."
          body={allDates ? beforeFirstDrive(settings) : 'Try other dates.'}
        />
      </Card>
    );
  }
  const { totals, days } = extract;
  return (
    <HoursCard
      heading="In this export"
      minutes={format === 'pdf' ? totals.counted : totals.driven}
      note={describeExportedTotal(extract, format)}
      detail={`${counted(totals.drives, 'drive')} · ${rangeWords(days, formats)}`}
    />
  );
}
