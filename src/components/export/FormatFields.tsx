import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useRequirement, useSettings } from '../../hooks/useLogbook';
import type { ExportChoices } from '../../lib/export/exportFile';
import { paperNameFor } from '../../lib/export/pdf/paper';
import { Chip, ChipRow } from '../common/Chip';
import { Section } from '../common/Section';

const FORMATS: ExportChoices['format'][] = ['pdf', 'csv'];
const UNIT_NAMES = { km: 'kilometres', mi: 'miles' };

interface Props {
  choices: ExportChoices;
  onChange(choices: ExportChoices): void;
}

export function FormatFields({ choices, onChange }: Props): ReactNode {
  const paper = paperNameFor(useRequirement(), useApp().device.locale());
  const { units } = useSettings();
  const { format, withNotes } = choices;
  const purpose =
    format === 'pdf'
      ? `To print and sign, on ${paper} paper.`
      : `For a spreadsheet, in ${UNIT_NAMES[units]}.`;
  return (
    <Section title="Format" note={`${purpose} It holds no routes.`}>
      <ChipRow label="Format">
        {FORMATS.map((each) => (
          <Chip
            key={each}
            label={each.toUpperCase()}
            selected={each === format}
            onPress={() => onChange({ format: each, withNotes })}
          />
        ))}
        <Chip
          role="checkbox"
          icon={withNotes ? 'checkbox' : 'square-outline'}
          label="Include notes"
          selected={withNotes}
          onPress={() => onChange({ format, withNotes: !withNotes })}
        />
      </ChipRow>
    </Section>
  );
}
