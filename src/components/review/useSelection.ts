import { useMemo, useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useLogbook } from '../../hooks/useLogbook';
import type { TrackPoint } from '../../lib/conditions/geo';
import {
  selectionOf,
  stretchesOf,
  type Selection,
  type Stretch,
  type Trim,
} from '../../lib/logbook/selection';
import type { Session } from '../../lib/logbook/types';

export function useSelection(
  session: Session,
  track: TrackPoint[],
  trim: Trim | null,
): Selection & { stretches: Stretch[] } {
  const { clock } = useApp().device;
  // As it was on opening, so that the figures hold still while the screen closes after a save.
  const [logbook] = useState(useLogbook());
  const stretches = useMemo(() => stretchesOf(session, track), [session, track]);
  return useMemo(
    () => ({ stretches, ...selectionOf({ session, track, stretches }, trim, logbook, clock) }),
    [session, track, stretches, trim, logbook, clock],
  );
}
