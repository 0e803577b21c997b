import type { ReactNode } from 'react';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Totals } from '../../lib/logbook/totals';
import { Card, RowGroup } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Note } from '../common/Note';
import { Section } from '../common/Section';
import { DriveRow } from '../drive/DriveRow';

const SHOWN = 5;
const CAR_PARK_HINT = 'Car-park practice is too slow to detect, so press Start Drive for that.';

export function RecentDrives({ totals }: { totals: Totals }): ReactNode {
  const recent = useSnapshot(({ saved }) => saved.slice(0, SHOWN));
  const firstIsUnderWay = useSnapshot(
    ({ pending, tracking }) => pending.length > 0 || tracking.live !== null,
  );

  if (recent.length === 0) {
    if (firstIsUnderWay) return <Note>{CAR_PARK_HINT}</Note>;
    return (
      <Card flush>
        <EmptyState
          icon="car-sport-outline"
          title="No drives yet. Just drive; we'll log it."
          body={CAR_PARK_HINT}
        />
      </Card>
    );
  }
  return (
    <Section title="Recent drives">
      <RowGroup>
        {recent.map((session) => (
          <DriveRow key={session.id} session={session} adjustment={totals.adjustments.get(session.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}
