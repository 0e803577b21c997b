import { useMemo, type ReactNode } from 'react';
import { useLogbook } from '../../hooks/useLogbook';
import { bySupervisor } from '../../lib/logbook/breakdowns';
import { counted, formatDuration } from '../../utils/format';
import { RowGroup } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function SupervisorHours(): ReactNode {
  const { saved } = useLogbook();
  const shares = useMemo(() => bySupervisor(saved), [saved]);
  if (shares.length === 0) return null;
  return (
    <Section title="Hours by supervisor">
      <RowGroup>
        {shares.map(({ name, drives, driven }) => (
          <Row
            key={name}
            title={name || 'No supervisor named'}
            detail={counted(drives, 'drive')}
            value={formatDuration(driven.total)}
            valueColor="text"
          />
        ))}
      </RowGroup>
    </Section>
  );
}
