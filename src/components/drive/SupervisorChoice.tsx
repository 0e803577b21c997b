import { useState, type ReactNode } from 'react';
import { useSnapshot } from '../../hooks/useSnapshot';
import { sameName } from '../../lib/logbook/supervisors';
import { Chip, ChipRow } from '../common/Chip';
import { TextField } from '../common/TextField';

const MOST_OFFERED = 5;

interface Props {
  name: string;
  onChange(name: string): void;
  error?: string;
}

/** A recent name, or a new one typed in. Tapping the chosen name again leaves nobody chosen. */
export function SupervisorChoice({ name, onChange, error }: Props): ReactNode {
  const recent = useSnapshot(({ supervisors }) =>
    supervisors.slice(0, MOST_OFFERED).map((each) => each.name),
  );
  // Fixed at first sight, so that chips do not move under a thumb. The drive's own name may be a deleted one.
  const [offered] = useState(() =>
    name === '' || recent.some((each) => sameName(each, name)) ? recent : [name, ...recent],
  );
  const [typing, setTyping] = useState(false);

  function choose(chosen: string, byTyping: boolean): void {
    setTyping(byTyping);
    onChange(chosen);
  }

  return (
    <>
      {offered.length > 0 && (
        <ChipRow label="Recent supervisors">
          {offered.map((each) => {
            const selected = !typing && sameName(each, name);
            return (
              <Chip
                key={each}
                label={each}
                icon={selected ? 'checkmark' : undefined}
                selected={selected}
                onPress={() => choose(selected ? '' : each, false)}
              />
            );
          })}
          <Chip
            label="Someone else"
            icon="add"
            selected={typing}
            onPress={() => !typing && choose('', true)}
          />
        </ChipRow>
      )}
      {(typing || offered.length === 0) && (
        <TextField
          label="Supervisor’s name"
          labelHidden
          placeholder="Who sat beside you?"
          autoFocus={typing}
          autoCapitalize="words"
          autoCorrect={false}
          value={name}
          onChangeText={onChange}
          error={error}
        />
      )}
    </>
  );
}
