import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Home', icon: 'speedometer-outline' },
  { name: 'sessions', label: 'Sessions', icon: 'list-outline' },
  { name: 'progress', label: 'Progress', icon: 'stats-chart-outline' },
  { name: 'export', label: 'Export', icon: 'share-outline' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }, index) => {
        const selected = state.routes[state.index].name === name;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            // VoiceOver has no word for the role.
            accessibilityHint={`Tab ${index + 1} of ${TABS.length}`}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="tab" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
});
