import type { ReactNode } from 'react';
import { useSnapshot, useToday } from '../../hooks/useSnapshot';
import { daysOf, withEnd, type RangeChoice } from '../../lib/export/ranges';
import { dayOfDrive, type DayRange } from '../../utils/localTime';
import { Chip, ChipRow } from '../common/Chip';
import { FieldPair } from '../common/Field';
import { PickerField } from '../common/PickerField';
import { Section } from '../common/Section';

const QUICK_RANGES: { range: RangeChoice; label: string }[] = [
  { range: 'all', label: 'All dates' },
  { range: 'thisMonth', label: 'This month' },
  { range: 'lastMonth', label: 'Last month' },
];

interface Props {
  choice: RangeChoice;
  onChange(choice: RangeChoice): void;
}

export function RangeFields({ choice, onChange }: Props): ReactNode {
  const today = useToday();
  const first = useSnapshot(({ saved }) => saved.at(-1));
  const own = typeof choice === 'object' && choice;
  const allSoFar = { from: Math.min(today, first ? dayOfDrive(first) : today), to: today };

  const endField = (range: DayRange, end: keyof DayRange, label: string): ReactNode => (
    <PickerField
      label={label}
      mode="date"
      value={range[end]}
      latest={today}
      onChange={(day) => onChange(withEnd(range, end, day))}
    />
  );

  return (
    <Section title="Dates">
      <ChipRow label="Dates">
        {QUICK_RANGES.map(({ range, label }) => (
          <Chip key={label} label={label} selected={choice === range} onPress={() => onChange(range)} />
        ))}
        <Chip
          icon="calendar-outline"
          label="Choose dates"
          selected={own !== false}
          onPress={() => onChange(daysOf(choice, today) ?? allSoFar)}
        />
      </ChipRow>
      {own && (
        <FieldPair>
          {endField(own, 'from', 'From')}
          {endField(own, 'to', 'To')}
        </FieldPair>
      )}
    </Section>
  );
}
