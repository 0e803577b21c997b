import { useMemo } from 'react';
import { useApp } from '../../hooks/useApp';
import { useLogbookAsOpened } from '../../hooks/useLogbook';
import type { TrackPoint } from '../../lib/conditions/geo';
import type { Figures } from '../../lib/logbook/measure';
import { figuresOf } from '../../lib/logbook/parts';
import {
  selectionOf,
  stretchesOf,
  type Selection,
  type Stretch,
  type Trim,
} from '../../lib/logbook/selection';
import type { Session } from '../../lib/logbook/types';
import type { LocalSpan } from '../../utils/localTime';

interface MeasuredSelection extends Selection {
  stretches: Stretch[];
  parts: (LocalSpan & Figures)[];
}

export function useSelection(session: Session, track: TrackPoint[], trim: Trim | null): MeasuredSelection {
  const { clock } = useApp().device;
  const logbook = useLogbookAsOpened();
  const stretches = useMemo(() => stretchesOf(session, track), [session, track]);
  return useMemo(() => {
    const selection = selectionOf({ session, track, stretches }, trim, logbook, clock);
    const parts = selection.parts.map((part) => ({
      // A single part has the selection's figures, which avoids measuring a long track twice.
      ...(selection.parts.length === 1 ? selection.figures : figuresOf(session, [part], track, logbook)),
      ...part,
    }));
    return { ...selection, stretches, parts };
  }, [session, track, stretches, trim, logbook, clock]);
}
