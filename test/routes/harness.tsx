import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { SETTLES_IN } from '../../src/components/common/Settling';
import { AppProvider } from '../../src/components/root/AppProvider';
import type { Controls } from '../../src/hooks/useApp';
import { dayFromIso, minuteFromIso } from '../../src/utils/localTime';
import type { Phone } from '../phone/types';

const controls: Controls = {
  Picker: ({ mode, onDone }) => (
    <TextInput
      aria-label="Picker"
      onChangeText={(iso) => onDone((mode === 'date' ? dayFromIso : minuteFromIso)(iso))}
    />
  ),
  useTextScale: () => 1,
  onBackButton: () => () => {},
};

/** Runs something while the routes are mounted, and lets the app's queue and the screens catch up. */
export function meanwhile(action: () => unknown): Promise<void> {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Opens the app, unless a notification tap just did, and mounts its real routes. */
export async function mountApp(phone: Phone, link = '/') {
  const app = (phone.onScreen && phone.app) || (await phone.open());
  const routes = renderRouter('./app', {
    initialUrl: link,
    wrapper: ({ children }) => (
      <AppProvider app={app} controls={controls}>
        {children}
      </AppProvider>
    ),
  });
  await meanwhile(() => {});
  await meanwhile(() => {});
  return routes;
}

/** Presses the control with this spoken name. */
export async function press(
  name: string | RegExp,
  role: string | RegExp = /button|radio|checkbox|switch|tab|link/,
) {
  await meanwhile(() => jest.advanceTimersByTime(SETTLES_IN));
  await meanwhile(() => fireEvent.press(screen.getByRole(role, { name })));
  await meanwhile(() => {});
}

export function type(label: string, text: string): Promise<void> {
  return meanwhile(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Picks "2027-03-01" or "16:30" in the field with this label. */
export async function pick(label: string, iso: string): Promise<void> {
  await press(new RegExp(`^${label}, `));
  await type('Picker', iso);
}
