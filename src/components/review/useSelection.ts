import { useMemo } from 'react';
import { useApp } from '../../hooks/useApp';
import { useLogbookAsOpened } from '../../hooks/useLogbook';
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
  const logbook = useLogbookAsOpened();
  const stretches = useMemo(() => stretchesOf(session, track), [session, track]);
  return useMemo(
    () => ({ stretches, ...selectionOf({ session, track, stretches }, trim, logbook, clock) }),
    [session, track, stretches, trim, logbook, clock],
  );
}
