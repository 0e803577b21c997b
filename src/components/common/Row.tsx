import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Color } from '../../constants/theme';
import { useLargeText } from '../../hooks/useApp';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A short figure or state at the far end. */
  value?: string;
  valueColor?: Color;
  /** Colours the icon, and the title too if it is `danger`. */
  color?: Color;
  onPress?(): unknown;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
}

export function Row(props: RowProps): ReactNode {
  const {
    title,
    detail,
    icon,
    value,
    valueColor = 'secondary',
    color,
    onPress,
    trailing,
    role,
    checked,
  } = props;
  const stacked = useLargeText();
  const figure = value !== undefined && (
    <Text variant="label" color={valueColor}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !stacked && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <Text variant="strong" color={color === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
        {stacked && figure}
      </View>
      {!stacked && figure}
      {trailing ??
        (onPress && <Icon name={role === 'link' ? 'open-outline' : 'chevron-forward'} size={18} />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  }
  const spoken = [title, detail, value].filter(Boolean).join(', ');
  return (
    <Touchable role={role} aria-label={spoken} aria-checked={checked} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
