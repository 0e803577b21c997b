import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useApp, type PickerRequest } from '../../hooks/useApp';
import { useOverlays } from '../../hooks/useOverlays';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps, PickerRequest {
  onChange(value: number): void;
  /** Marks the field for an error that it shares with others. */
  wrong?: boolean;
}

/** Shows a date or a time, and opens the phone's picker for it. */
export function PickerField({ mode, value, latest, onChange, wrong, ...field }: Props): ReactNode {
  const { formats } = useApp();
  const { pick } = useOverlays();
  const text = mode === 'date' ? formats.date(value) : formats.clock(value);

  async function change(): Promise<void> {
    const picked = await pick({ label: field.label, mode, value, latest });
    if (picked !== null) onChange(picked);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        onPress={change}
        style={[fieldBox(wrong || field.error ? 'wrong' : 'resting'), styles.box]}
      >
        <Text style={styles.text}>{text}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1 },
});
