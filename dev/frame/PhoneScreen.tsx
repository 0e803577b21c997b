import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../src/constants/theme';
import { useRemembered, useStatus } from '../simulator/useSimulator';
import { Banners } from './Banners';
import { Keyboard } from './Keyboard';
import { LockScreen } from './LockScreen';
import { RunningApp } from './RunningApp';
import { HomeBar, StatusBar } from './SystemBars';
import { Wallpaper } from './Wallpaper';

const HEIGHTS = { 320: 612, 390: 844 };
const CORNER = 44;
const BEZEL = 9;

/** The phone. Unframed, it fills the room that it is given. */
export function PhoneScreen({ framed }: { framed: boolean }): ReactNode {
  const app = useStatus((status) => status.app);
  const [width] = useRemembered('width');
  const [keyboard] = useRemembered('keyboard');
  return (
    <View
      role="main"
      aria-label="Phone"
      style={[styles.screen, framed ? [styles.framed, { width, height: HEIGHTS[width] }] : styles.filling]}
    >
      {!app && <Wallpaper />}
      <StatusBar />
      <View style={styles.filling}>{app ? <RunningApp app={app} /> : <LockScreen />}</View>
      {app && keyboard && <Keyboard />}
      {framed && <HomeBar />}
      <Banners />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: colors.background },
  filling: { flex: 1 },
  framed: {
    flexShrink: 1,
    margin: BEZEL,
    borderRadius: CORNER,
    boxShadow: `0 0 0 ${BEZEL - 2}px black, 0 0 0 ${BEZEL}px ${colors.line}, 0 24px 80px ${colors.scrim}`,
  },
});
