import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import icon from '../../assets/icon.png';
import { Text } from '../../src/components/common/Text';
import { Touchable } from '../../src/components/common/Touchable';
import { fonts, space } from '../../src/constants/theme';
import { openApp } from '../simulator/actions';
import { useClock, useSimulator } from '../simulator/useSimulator';
import { Tray } from './Notification';

/** What the phone shows while the app is closed. */
export function LockScreen(): ReactNode {
  const simulator = useSimulator();
  const { time, date } = useClock();
  return (
    <View style={styles.screen}>
      <View>
        <Text variant="strong" color="secondary" centered>
          {date}
        </Text>
        <Text variant="hero" centered style={styles.time}>
          {time}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.tray}>
        <Tray />
      </ScrollView>
      <Touchable aria-label="Open Roadtally" onPress={() => openApp(simulator)} style={styles.launcher}>
        <Image source={icon} aria-hidden style={styles.icon} />
        <Text variant="badge">Roadtally</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: space.md, paddingVertical: space.xl },
  time: { fontFamily: fonts.medium, fontSize: 60, lineHeight: 72 },
  tray: { gap: space.sm, padding: space.md },
  launcher: { alignSelf: 'center', alignItems: 'center', gap: space.sm },
  icon: { width: 64, height: 64, borderRadius: 15 },
});
