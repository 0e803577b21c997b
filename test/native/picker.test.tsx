import { TZDate } from '@date-fns/tz';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { endOfDay, format, set, type DateValues } from 'date-fns';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppProvider } from '../../src/components/root/AppProvider';
import { nativeControls } from '../../src/components/root/nativeControls';
import type { PickerRequest } from '../../src/hooks/useApp';
import { dayFromIso, minuteFromIso } from '../../src/utils/localTime';
import { newPhone } from '../phone/nodePhone';

const DATE_REQUEST = {
  label: 'Date',
  mode: 'date',
  value: dayFromIso('2027-04-20'),
  latest: dayFromIso('2027-04-22'),
};
const TIME_REQUEST = { label: 'Start', mode: 'time', value: minuteFromIso('00:00') };

jest.useFakeTimers();

describe.each([
  ['ios', 'Australia/Sydney'],
  ['ios', 'Pacific/Honolulu'],
  ['android', 'Australia/Sydney'],
  ['android', 'Pacific/Honolulu'],
])('the native picker on %s in %s', (system, deviceTimeZone) => {
  async function renderPicker(request: PickerRequest) {
    const app = await newPhone({ manner: system, timeZone: deviceTimeZone }).open();
    const onDone = jest.fn();
    render(
      <AppProvider app={app} controls={nativeControls}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <nativeControls.Picker {...request} onDone={onDone} />
        </SafeAreaInsetsContext>
      </AppProvider>,
    );
    return onDone;
  }

  const getPickerProps = () => screen.UNSAFE_getByType(DateTimePicker).props;

  /** The library interprets each Date in `timeZoneName`, or in the device's zone without one. */
  function readDateProp(name: 'value' | 'maximumDate') {
    const props = getPickerProps();
    return new TZDate(props[name], props.timeZoneName ?? deviceTimeZone);
  }

  function confirmSelection(fields: DateValues) {
    const selection = new Date(set(readDateProp('value'), fields).getTime());
    act(() => getPickerProps().onValueChange({}, selection));
    if (system === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  it('opens on the given date', async () => {
    await renderPicker(DATE_REQUEST);
    expect(format(readDateProp('value'), 'yyyy-MM-dd')).toBe('2027-04-20');
  });

  it('returns a date selected across a daylight saving change', async () => {
    const onDone = await renderPicker(DATE_REQUEST);
    confirmSelection({ date: 1 });
    expect(onDone).toHaveBeenCalledWith(dayFromIso('2027-04-01'));
  });

  it('enables no day after the latest', async () => {
    await renderPicker(DATE_REQUEST);
    const maximumDate = readDateProp('maximumDate');
    // On Android the library passes the end of that day to DatePicker, which reads it in the device's zone.
    const lastEnabledDate =
      system === 'android' ? endOfDay(maximumDate).withTimeZone(deviceTimeZone) : maximumDate;
    expect(format(lastEnabledDate, 'yyyy-MM-dd')).toBe('2027-04-22');
  });

  it('opens on the given time', async () => {
    await renderPicker(TIME_REQUEST);
    expect(format(readDateProp('value'), 'HH:mm')).toBe('00:00');
  });

  it('returns the selected time', async () => {
    const onDone = await renderPicker(TIME_REQUEST);
    confirmSelection({ hours: 23, minutes: 59 });
    expect(onDone).toHaveBeenCalledWith(minuteFromIso('23:59'));
  });
});
