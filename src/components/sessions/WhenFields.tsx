import { useState, type ReactNode } from 'react';
import { useSettings } from '../../hooks/useLogbook';
import { useToday } from '../../hooks/useSnapshot';
import type { TypedTimes } from '../../lib/logbook/typedTimes';
import { formatDuration } from '../../utils/format';
import { dayFromIso, MINUTES_PER_DAY } from '../../utils/localTime';
import { ChipChoice } from '../common/Chip';
import { PickerField } from '../common/PickerField';
import { Section } from '../common/Section';
import { TimeFields } from '../drive/TimeFields';

const LENGTHS = [30, 45, 60, 120].map((value) => ({ value, label: formatDuration(value) }));

interface Props {
  times: TypedTimes;
  onChange(times: TypedTimes): void;
  /** A new entry gets shortcuts. */
  isNew: boolean;
  error?: string;
}

export function WhenFields({ times, onChange, isNew, error }: Props): ReactNode {
  const today = useToday();
  const { broughtForward } = useSettings();
  const covered = isNew && broughtForward !== null && times.day < dayFromIso(broughtForward.asOf);
  // As in a calendar, a new entry's end moves with its start until the end itself is picked.
  const [endFollows, setEndFollows] = useState(isNew);
  const length = (times.endMinute - times.startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const setDay = (day: number): void => onChange({ ...times, day });

  function setLength(minutes: number, from = times): void {
    onChange({ ...from, endMinute: (from.startMinute + minutes) % MINUTES_PER_DAY });
  }

  function setTimes(picked: TypedTimes): void {
    if (picked.startMinute === times.startMinute) setEndFollows(false);
    else if (endFollows) return setLength(length, picked);
    onChange(picked);
  }

  const days = [
    { value: today, label: 'Today' },
    { value: today - 1, label: 'Yesterday' },
  ];
  return (
    <Section title="When">
      {isNew && <ChipChoice fill label="Day" options={days} value={times.day} onChange={setDay} />}
      <PickerField
        mode="date"
        label="Date"
        hint={covered ? 'Add this only if it isn’t part of your hours brought forward.' : undefined}
        value={times.day}
        latest={Math.max(today, times.day)}
        onChange={setDay}
      />
      <TimeFields times={times} onChange={setTimes} error={error} />
      {isNew && <ChipChoice fill label="Length" options={LENGTHS} value={length} onChange={setLength} />}
    </Section>
  );
}
