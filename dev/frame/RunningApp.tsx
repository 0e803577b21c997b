import { createElement, useMemo, type ReactNode } from 'react';
import { rootFor } from '../../src/components/root/rootFor';
import type { App } from '../../src/lib/app/createApp';
import { browserControls } from './browserControls';

/** Each launch is a new process with a new app, so it gets a new root. */
export function RunningApp({ app }: { app: App }): ReactNode {
  return useMemo(() => createElement(rootFor(app, browserControls)), [app]);
}
