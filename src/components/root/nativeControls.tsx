import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../constants/theme';
import { DAY, MINUTE } from '../../constants/time';
import { useApp, type Controls, type PickerProps } from '../../hooks/useApp';
import { dayOf, minuteOfDay, type Day } from '../../utils/localTime';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/** Converts `value` to and from a Date in UTC, so that a change of time zone cannot shift it. */
function Picker({ label, mode, value, latest, onDone }: PickerProps): ReactNode {
  const { device } = useApp();
  // Android's calendar is the exception. It applies maximumDate in the device's zone, whatever timeZoneName is.
  const usesDeviceZone = device.system === 'android' && mode === 'date';
  const getOffsetMin = (at: number): number => (usesDeviceZone ? device.clock.utcOffsetMin(at) : 0);

  /** Noon stays on the same `day` even if the UTC offset is out of date. */
  function getNoon(day: Day): Date {
    const utcNoon = (day + 0.5) * DAY;
    return new Date(utcNoon - getOffsetMin(utcNoon) * MINUTE);
  }

  function submitDate(date: Date): void {
    const at = date.getTime();
    onDone(mode === 'date' ? dayOf(at, getOffsetMin(at)) : minuteOfDay(at, 0));
  }

  const [selectedDate, setSelectedDate] = useState(() =>
    mode === 'date' ? getNoon(value) : new Date(DAY + value * MINUTE),
  );
  const commonProps = {
    mode,
    value: selectedDate,
    timeZoneName: usesDeviceZone ? undefined : 'UTC',
    maximumDate: latest === undefined ? undefined : getNoon(latest),
  };

  if (device.system === 'android') {
    return (
      <DateTimePicker
        {...commonProps}
        is24Hour={device.locale().uses24HourClock}
        onValueChange={(_event, date) => submitDate(date)}
        onDismiss={() => onDone(null)}
      />
    );
  }
  return (
    <Sheet title={label} onDismiss={() => onDone(null)}>
      <DateTimePicker
        {...commonProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => submitDate(selectedDate)} />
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
