import { useMemo, type ReactNode } from 'react';
import { AppContext, TextScaleContext, type Controls } from '../../hooks/useApp';
import type { App } from '../../lib/app/createApp';
import { dateFormats } from '../../utils/format';

interface Props {
  app: App;
  controls: Controls;
  children: ReactNode;
}

export function AppProvider({ app, controls, children }: Props): ReactNode {
  const { useTextScale } = controls;
  const surroundings = useMemo(
    () => ({ ...app, controls, formats: dateFormats(app.device.locale()) }),
    [app, controls],
  );
  return (
    <AppContext value={surroundings}>
      <TextScaleContext value={useTextScale()}>{children}</TextScaleContext>
    </AppContext>
  );
}
