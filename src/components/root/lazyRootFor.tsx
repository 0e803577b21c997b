import { useState, useSyncExternalStore, type ComponentType } from 'react';
import type { App } from '../../lib/app/createApp';
import type * as Controls from './nativeControls';
import type * as Root from './rootFor';

/* eslint-disable @typescript-eslint/no-require-imports -- an import would run the screens at every wake */
function loadScreens(app: App): ComponentType {
  const { rootFor }: typeof Root = require('./rootFor');
  const { nativeControls }: typeof Controls = require('./nativeControls');
  return rootFor(app, nativeControls);
}

/** Loads the router and the screens only once the app is seen. iOS renders even a background launch. */
export function lazyRootFor(app: App): ComponentType {
  const { onChange, isOnScreen } = app.device.lifecycle;
  return function LazyRoot() {
    const onScreen = useSyncExternalStore(onChange, isOnScreen);
    const [Screens, setScreens] = useState<ComponentType | null>(null);
    if (onScreen && !Screens) setScreens(() => loadScreens(app));
    return Screens && <Screens />;
  };
}
