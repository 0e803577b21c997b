import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import icon from '../../assets/icon.png';
import { Entrance } from '../../src/components/common/Entrance';
import { Text } from '../../src/components/common/Text';
import { Touchable } from '../../src/components/common/Touchable';
import { colors, radius, space } from '../../src/constants/theme';
import type { Shown } from '../../test/phone/notifications';
import { tapNotification } from '../simulator/actions';
import { useSimulator, useStatus } from '../simulator/useSimulator';

function Notification({ id, title, body, at }: Shown): ReactNode {
  const simulator = useSimulator();
  return (
    <Entrance rise={-space.lg}>
      <Touchable
        aria-label={`Notification: ${title}. ${body}`}
        onPress={() => tapNotification(simulator, id)}
        style={styles.notification}
      >
        <Image source={icon} aria-hidden style={styles.icon} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondary">
            {body}
          </Text>
        </View>
        <Text variant="axis" color="secondary" style={styles.time}>
          {simulator.formats.time(at, simulator.zone(at))}
        </Text>
      </Touchable>
    </Entrance>
  );
}

/** Every notification that is waiting, newest first. */
export function Tray(): ReactNode {
  return useStatus(({ tray }) => tray)
    .map((shown) => <Notification key={shown.id} {...shown} />)
    .reverse();
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.line,
  },
  icon: { width: 40, height: 40, borderRadius: 10 },
  words: { flex: 1 },
  time: { alignSelf: 'flex-start', margin: space.xxs },
});
