import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { space, type } from '../../src/constants/theme';
import { dayOf, isoOfDay, isoOfMinute, minuteOfDay } from '../../src/utils/localTime';
import { inputStyle } from '../frame/browserControls';
import { moveClockOn } from '../simulator/clock';
import { useBusy, useSimulator, useStatus } from '../simulator/useSimulator';
import { Labelled } from './Control';

const LABEL = 'Or to a date';
const LATEST = '2099-12-31T23:59';

/** Moves the clock on to any local time. The field empties once the phone has got there. */
export function DateJump(): ReactNode {
  const simulator = useSimulator();
  const { phone, zone } = simulator;
  const input = useRef<HTMLInputElement>(null);
  const busy = useBusy();
  const earliest = useStatus(
    ({ now }) => `${isoOfDay(dayOf(now, zone(now)))}T${isoOfMinute(minuteOfDay(now, zone(now)))}`,
  );

  async function jump(): Promise<void> {
    const field = input.current;
    if (!field?.reportValidity()) return;
    await moveClockOn(simulator, Math.max(0, Date.parse(field.value) - phone.now));
    field.value = '';
  }

  return (
    <Labelled label={LABEL}>
      <View style={styles.jump}>
        <input
          ref={input}
          type="datetime-local"
          aria-label={LABEL}
          required
          min={earliest}
          max={LATEST}
          disabled={busy}
          onKeyDown={({ key }) => key === 'Enter' && jump()}
          style={{ ...inputStyle, margin: 0, padding: space.sm, fontSize: type.label.fontSize }}
        />
        <Button small kind="secondary" label="Go" disabled={busy} onPress={jump} />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  jump: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
