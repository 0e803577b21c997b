import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Breakdown } from '../src/components/root/Breakdown';
import { OverlayHost } from '../src/components/root/OverlayHost';
import { Routes } from '../src/components/root/Routes';
import { Startup } from '../src/components/root/Startup';

/** The queue and its unwritten drives live outside React, so a crashed screen loses none of them. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <Breakdown cause="crash" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <Startup>
        <OverlayHost>
          <Routes />
        </OverlayHost>
      </Startup>
    </GestureHandlerRootView>
  );
}
