import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { colors } from '../../constants/theme';
import { useNotificationTaps } from '../../hooks/useNotificationTaps';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useVoice } from '../../hooks/useVoice';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

// Cards, not native modals, which would cover the root's sheet and toast.
const SLIDES_UP = ['review/[id]', 'session/new'];

const PAGES = [
  'session/[id]',
  'unchecked',
  'questions',
  'no-supervisor',
  'settings/name',
  'settings/requirement',
  'settings/region',
  'settings/brought-forward',
  'settings/night',
  'settings/supervisors',
  'settings/supervisor/[id]',
  'settings/detection',
  'settings/backup',
  'settings/removed',
  'settings/privacy',
  'settings/delete',
];

/** Guarding every page means that Delete all data leaves none of them to go back to. */
export function Routes(): ReactNode {
  const onboarded = useSnapshot(({ settings }) => settings.onboarded);
  useNotificationTaps();
  useVoice();
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          {SLIDES_UP.map((name) => (
            <Stack.Screen key={name} name={name} options={{ animation: 'slide_from_bottom' }} />
          ))}
          {PAGES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Screen name="restore" />
      </Stack>
    </ThemeProvider>
  );
}
