import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useLogbook } from '../../hooks/useLogbook';
import type { Totals } from '../../lib/logbook/totals';
import { buildReckoning, describeCappedNight } from '../../utils/progressSentences';
import { RowGroup } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

/** How the hours driven become the hours counted. */
export function Reckoning({ totals }: { totals: Totals }): ReactNode {
  const lines = buildReckoning(totals, useLogbook(), useApp().formats);
  if (lines.length === 0) return null;
  return (
    <Section title="How it adds up" note={describeCappedNight(totals) ?? undefined}>
      <RowGroup>
        {lines.map((line) => (
          <Row key={line.title} {...line} valueColor={line === lines.at(-1) ? 'accent' : 'text'} />
        ))}
      </RowGroup>
    </Section>
  );
}
