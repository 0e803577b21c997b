import { memo, type ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { logbookOf } from '../../lib/backup/holdings';
import type { Outcome } from '../../lib/backup/outcome';
import type { Backup } from '../../lib/backup/types';
import { requirementOf } from '../../lib/logbook/requirement';
import { computeTotals } from '../../lib/logbook/totals';
import { counted, formatDuration } from '../../utils/format';
import { dayOf } from '../../utils/localTime';
import { describeDifference } from '../../utils/progressSentences';
import { RowGroup } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { HoursCard } from '../export/HoursCard';
import { createOutcomeRows } from './outcomeRows';

export interface Preview {
  backup: Backup;
  outcome: Outcome;
}

/** What the file holds, and what restoring it will do. It is not worked out again as progress moves. */
export const RestorePreview = memo(function RestorePreview({ backup, outcome }: Preview): ReactNode {
  const { device, formats } = useApp();
  const totals = computeTotals(logbookOf(backup));
  const made = formats.date(dayOf(backup.madeAt, device.clock.utcOffsetMin(backup.madeAt)));
  const [was, willBe] = [outcome.before, outcome.after].map(
    (logbook) => computeTotals(logbook).counted.total,
  );
  const pending = backup.sessions.filter(({ status }) => status === 'pending').length;
  const contents = [
    backup.settings.learnerName,
    counted(totals.drives, 'saved drive'),
    pending > 0 && `${pending} pending`,
  ];

  return (
    <>
      <HoursCard
        heading={`Backup of ${made}`}
        minutes={totals.counted}
        detail={contents.filter(Boolean).join(' · ')}
        note={describeDifference(totals, requirementOf(backup))}
      />
      <Section title="Restoring will">
        <RowGroup>
          {createOutcomeRows(outcome, backup).map((row) => (
            <Row key={row.title} {...row} />
          ))}
          {was !== willBe && outcome.relation !== 'blank' && (
            <Row
              icon="time-outline"
              color="accent"
              title={`Take your total to ${formatDuration(willBe)}`}
              detail={`It is ${formatDuration(was)} now.`}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
});
