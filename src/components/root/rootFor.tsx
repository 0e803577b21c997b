import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';
import type { Controls } from '../../hooks/useApp';
import type { App } from '../../lib/app/createApp';
import { AppProvider } from './AppProvider';

/** The component that an entry point mounts: the routes, with its app provided around them. */
export function rootFor(app: App, controls: Controls): ComponentType {
  const routes = require.context('../../../app');
  return function Root() {
    return (
      <AppProvider app={app} controls={controls}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  };
}
