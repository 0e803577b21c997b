import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../constants/theme';
import { DAY, MINUTE } from '../../constants/time';
import { useApp, type Controls, type PickerProps } from '../../hooks/useApp';
import { dayOf, minuteOfDay } from '../../utils/localTime';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/** Noon, so that no rounding in a picker can reach another day. */
const dateOfDay = (day: number): Date => new Date((day + 0.5) * DAY);

/** The pickers run in UTC: what they show is a reading on a wall clock, which no change of zone may shift. */
function Picker({ label, mode, value, latest, onDone }: PickerProps): ReactNode {
  const { device } = useApp();
  const [shown, setShown] = useState(() =>
    mode === 'date' ? dateOfDay(value) : new Date(DAY + value * MINUTE),
  );
  const finish = (date: Date): void => onDone((mode === 'date' ? dayOf : minuteOfDay)(date.getTime(), 0));
  const shared = {
    mode,
    value: shown,
    timeZoneName: 'UTC',
    maximumDate: latest === undefined ? undefined : dateOfDay(latest),
  };

  if (device.system === 'android') {
    return (
      <DateTimePicker
        {...shared}
        is24Hour={device.locale().uses24HourClock}
        onValueChange={(_event, date) => finish(date)}
        onDismiss={() => onDone(null)}
      />
    );
  }
  return (
    <Sheet title={label} onDismiss={() => onDone(null)}>
      <DateTimePicker
        {...shared}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setShown(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => finish(shown)} />
    </Sheet>
  );
}

export const nativeControls: Controls = {
  Picker,
  useTextScale: () => useWindowDimensions().fontScale,
  onBackButton(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
