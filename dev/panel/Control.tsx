import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { ChipChoice, ChipRow } from '../../src/components/common/Chip';
import { Text } from '../../src/components/common/Text';
import { space } from '../../src/constants/theme';
import type { Memory } from '../simulator/memory';
import { useRemembered } from '../simulator/useSimulator';

export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.control}>
      <Text variant="caption" color="secondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

interface Options<Value> {
  label: string;
  /** Each value, under the words that offer it. */
  options: Record<string, Value>;
}

interface ChoiceProps<Value> extends Options<Value> {
  value: Value;
  onChange(value: Value): unknown;
}

export function Choice<const Value>({ options, ...choice }: ChoiceProps<Value>): ReactNode {
  return (
    <Labelled label={choice.label}>
      <ChipChoice {...choice} options={Object.entries(options).map(([label, value]) => ({ label, value }))} />
    </Labelled>
  );
}

export function RememberedChoice<Key extends keyof Memory>({
  name,
  ...choice
}: Options<Memory[Key]> & { name: Key }): ReactNode {
  const [value, setValue] = useRemembered(name);
  return <Choice {...choice} value={value} onChange={setValue} />;
}

interface ActionsProps<Value> extends Options<Value> {
  onPress(value: Value): unknown;
  disabled?: boolean;
}

export function Actions<Value>({ label, options, onPress, disabled }: ActionsProps<Value>): ReactNode {
  return (
    <Labelled label={label}>
      <ChipRow label={label}>
        {Object.entries(options).map(([words, value]) => (
          <Button
            key={words}
            small
            kind="secondary"
            label={words}
            disabled={disabled}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  label: { width: 124 },
  options: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
