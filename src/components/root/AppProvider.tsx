import { useMemo, type ReactNode } from 'react';
import { AppContext, TextScaleContext, type Controls } from '../../hooks/useApp';
import { useDateFormats } from '../../hooks/useDateFormats';
import type { App } from '../../lib/app/createApp';

interface Props {
  app: App;
  controls: Controls;
  children: ReactNode;
}

export function AppProvider({ app, controls, children }: Props): ReactNode {
  const { useTextScale } = controls;
  const formats = useDateFormats(app.device);
  const contextValue = useMemo(() => ({ ...app, controls, formats }), [app, controls, formats]);
  return (
    <AppContext value={contextValue}>
      <TextScaleContext value={useTextScale()}>{children}</TextScaleContext>
    </AppContext>
  );
}
