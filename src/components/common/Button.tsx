import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones, type Color } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: colors.accent, ink: 'onAccent' },
  secondary: { fill: colors.raised, ink: 'text' },
  tinted: { fill: tones.accent.fill, ink: 'accent' },
  danger: { fill: colors.danger, ink: 'onAccent' },
  quiet: { fill: undefined, ink: 'secondary' },
  quietDanger: { fill: undefined, ink: 'danger' },
  link: { fill: undefined, ink: 'accent' },
} satisfies Record<string, { fill: string | undefined; ink: Color }>;

interface Props {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a button inside a card or a header. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,

  style,
}: Props): ReactNode {
  const { fill, ink } = KINDS[kind];
  const large = fill !== undefined && !small;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      style={[
        styles.button,
        fill !== undefined && styles.filled,
        large && styles.large,
        { backgroundColor: fill },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={18} />
      )}
      <Text variant={large ? 'action' : 'label'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  filled: { paddingHorizontal: space.lg },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
});
