import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useRequirement, useSettings } from '../../hooks/useLogbook';
import type { ExportChoices } from '../../lib/export/exportFile';
import { paperNameFor } from '../../lib/export/pdf/paper';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Section } from '../common/Section';

const UNIT_NAMES = { km: 'kilometres', mi: 'miles' };

interface Props {
  choices: ExportChoices;
  onChange(choices: ExportChoices): void;
}

export function FormatFields({ choices, onChange }: Props): ReactNode {
  const paper = paperNameFor(useRequirement(), useApp().device.locale());
  const { units } = useSettings();
  const { format, withNotes } = choices;
  return (
    <Section title="Format" note="Neither file holds your routes or where you went.">
      <RowGroup>
        <ChoiceRow
          role="radio"
          icon="document-text-outline"
          title="PDF"
          detail={`To print and sign, on ${paper} paper`}
          checked={format === 'pdf'}
          onPress={() => onChange({ withNotes, format: 'pdf' })}
        />
        <ChoiceRow
          role="radio"
          icon="grid-outline"
          title="CSV"
          detail={`For a spreadsheet, in ${UNIT_NAMES[units]}`}
          checked={format === 'csv'}
          onPress={() => onChange({ withNotes, format: 'csv' })}
        />
        <ChoiceRow
          role="switch"
          icon="create-outline"
          title="Include notes"
          checked={withNotes}
          onPress={() => onChange({ format, withNotes: !withNotes })}
        />
      </RowGroup>
    </Section>
  );
}
