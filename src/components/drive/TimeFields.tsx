import type { ReactNode } from 'react';
import type { TypedTimes } from '../../lib/logbook/typedTimes';
import { FieldError, FieldPair } from '../common/Field';
import { PickerField } from '../common/PickerField';

interface Props {
  times: TypedTimes;
  onChange(times: TypedTimes): void;
  error?: string;
}

export function TimeFields({ times, onChange, error }: Props): ReactNode {
  const wrong = error !== undefined;
  return (
    <>
      <FieldPair>
        <PickerField
          mode="time"
          label="Start"
          wrong={wrong}
          value={times.startMinute}
          onChange={(startMinute) => onChange({ ...times, startMinute })}
        />
        <PickerField
          mode="time"
          label="End"
          wrong={wrong}
          hint={times.endMinute < times.startMinute && !wrong ? 'The next day' : undefined}
          value={times.endMinute}
          onChange={(endMinute) => onChange({ ...times, endMinute })}
        />
      </FieldPair>
      {wrong && <FieldError message={error} />}
    </>
  );
}
