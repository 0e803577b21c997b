import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../src/components/common/Icon';
import { Text } from '../../src/components/common/Text';
import { colors, radius, space } from '../../src/constants/theme';
import { useClock, useStatus } from '../simulator/useSimulator';

export const STATUS_BAR_HEIGHT = 44;

/** As on a phone, the arrow is hollow while the app only watches, and solid while it has the GPS on. */
export function StatusBar(): ReactNode {
  const { time } = useClock();
  const sampling = useStatus((status) => status.sampling);
  return (
    <View style={styles.statusBar}>
      <Text variant="label" role="timer" style={styles.time}>
        {time}
      </Text>
      {sampling !== 'off' && (
        <Icon name={sampling === 'dense' ? 'navigate' : 'navigate-outline'} size={14} color="text" />
      )}
      <Icon name="cellular" size={15} color="text" />
      <Icon name="battery-full" size={22} color="text" />
    </View>
  );
}

export function HomeBar(): ReactNode {
  return <View style={styles.homeBar} />;
}

const styles = StyleSheet.create({
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: STATUS_BAR_HEIGHT,
    gap: space.sm,
    paddingHorizontal: space.xl + space.xs,
  },
  time: { flex: 1 },
  homeBar: {
    alignSelf: 'center',
    width: 128,
    height: 5,
    marginVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
});
