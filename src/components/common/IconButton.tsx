import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** For a screen's main action. */
  primary?: boolean;
}

export function IconButton({ icon, label, onPress, primary }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, primary && styles.primary]}>
      <Icon name={icon} size={26} color={primary ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  primary: { backgroundColor: colors.accent },
});
