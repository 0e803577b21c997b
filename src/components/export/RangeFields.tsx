import type { ReactNode } from 'react';
import { useLogbook } from '../../hooks/useLogbook';
import { useToday } from '../../hooks/useSnapshot';
import { daysOf, daysSoFar, withEnd, type RangeChoice } from '../../lib/export/ranges';
import type { DayRange } from '../../utils/localTime';
import { ChipChoice } from '../common/Chip';
import { FieldPair } from '../common/Field';
import { PickerField } from '../common/PickerField';
import { Section } from '../common/Section';

type Option = 'all' | number | 'custom';

const RANGES: { value: Option; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

interface Props {
  choice: RangeChoice;
  onChange(choice: RangeChoice): void;
}

export function RangeFields({ choice, onChange }: Props): ReactNode {
  const today = useToday();
  const logbook = useLogbook();
  const custom = typeof choice === 'object';
  const range = daysOf(choice, today) ?? daysSoFar(logbook, today);

  const endField = (end: keyof DayRange, label: string): ReactNode => (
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
      <ChipChoice
        fill
        label="Dates"
        options={RANGES}
        value={custom ? 'custom' : choice}
        onChange={(value: Option) => onChange(value === 'custom' ? range : value)}
      />
      {custom && (
        <FieldPair>
          {endField('from', 'From')}
          {endField('to', 'To')}
        </FieldPair>
      )}
    </Section>
  );
}
