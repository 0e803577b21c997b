import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { useAppFonts } from '../../hooks/useAppFonts';
import { usePresence } from '../../hooks/usePresence';
import { Breakdown } from './Breakdown';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the logbook are in. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { published } = useApp();
  const { failed, retry } = usePresence();
  const fontsSettled = useAppFonts();
  const opened = useStore(published, ({ snapshot }) => snapshot !== null);
  const failure = useStore(published, (state) => state.failure);
  const ready = fontsSettled && (opened || failed);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return opened ? children : <Breakdown cause={failure ?? 'unreadable'} onRetry={retry} />;
}
