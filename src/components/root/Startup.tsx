import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { usePresence } from '../../hooks/usePresence';
import { Breakdown } from './Breakdown';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the logbook are in. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { published } = useApp();
  const { failed, retry } = usePresence();
  const [fontsLoaded, fontError] = useFonts({
    Roboto_400Regular,
    Roboto_500Medium,
    Roboto_700Bold,
    ...Ionicons.font,
  });
  const opened = useStore(published, ({ snapshot }) => snapshot !== null);
  const failure = useStore(published, (state) => state.failure);
  const ready = (fontsLoaded || fontError !== null) && (opened || failed);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return opened ? children : <Breakdown cause={failure ?? 'unreadable'} onRetry={retry} />;
}
