import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress(): unknown;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  /** Shares the row's width, which lets four chips fit the narrowest phone. */
  fill?: boolean;
}

export function Chip({ label, selected, onPress, icon, role = 'radio', fill }: Props): ReactNode {
  const color = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, fill && styles.fill, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

interface ChoiceProps<Value> extends Pick<Props, 'fill'> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): unknown;
}

export function ChipChoice<Value>({ label, options, value, onChange, fill }: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          fill={fill}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  fill: { flexGrow: 1, paddingHorizontal: space.sm },
  selected: { borderColor: tones.accent.edge, backgroundColor: tones.accent.fill },
  label: { flexShrink: 1 },
});
