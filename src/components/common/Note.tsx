import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Color } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  color?: Color;
  children: string;
}

export function Note({
  icon = 'information-circle-outline',
  color = 'secondary',
  children,
}: Props): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
