import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { AppProvider } from '../../src/components/root/AppProvider';
import type { App } from '../../src/lib/app/createApp';
import { browserControls } from './browserControls';

const routes = require.context('../../app');

/** The root that a phone mounts. Without a location, every launch would open where the page first loaded. */
export const RunningApp = memo(function RunningApp({ app }: { app: App }): ReactNode {
  return (
    <AppProvider app={app} controls={browserControls}>
      <ExpoRoot context={routes} location={new URL(window.location.href)} />
    </AppProvider>
  );
});
