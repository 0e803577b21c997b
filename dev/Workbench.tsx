import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../src/components/common/Button';
import { space } from '../src/constants/theme';
import { PhoneScreen } from './frame/PhoneScreen';
import { Panel } from './panel/Panel';
import { useSimulator, useStatus } from './simulator/useSimulator';

const ROOM_FOR_BOTH = 860;

/** The phone beside its panel. A narrow window shows one at a time, and keeps the other mounted. */
export function Workbench(): ReactNode {
  const { status } = useSimulator();
  const wide = useWindowDimensions().width >= ROOM_FOR_BOTH;
  const phoneInFront = useStatus(({ inFront }) => inFront === 'phone');
  const [phoneSide, panelSide] = phoneInFront
    ? [styles.filling, styles.hidden]
    : [styles.hidden, styles.filling];

  return (
    <View style={[styles.filling, wide && styles.sideBySide]}>
      <View style={wide ? styles.stand : phoneSide}>
        <PhoneScreen framed={wide} />
      </View>
      <View style={wide ? styles.beside : panelSide}>
        <Panel />
      </View>
      {!wide && (
        <Button
          kind="link"
          icon={phoneInFront ? 'options-outline' : 'phone-portrait-outline'}
          label={phoneInFront ? 'Simulator' : 'Back to the phone'}
          onPress={() => status.setState({ inFront: phoneInFront ? 'panel' : 'phone' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  hidden: { display: 'none' },
  sideBySide: { flexDirection: 'row' },
  stand: {
    flexGrow: 1,
    flexBasis: 456,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
  },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 560 },
});
