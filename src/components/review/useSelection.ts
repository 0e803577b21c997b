import { useMemo, useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useLogbook } from '../../hooks/useLogbook';
import type { Span, TrackPoint } from '../../lib/conditions/geo';
import { legsOf } from '../../lib/detection/legs';
import type { Figures } from '../../lib/logbook/measure';
import { remainderOf } from '../../lib/logbook/overlap';
import { extentOf, figuresOf, runsOf, timeParts } from '../../lib/logbook/parts';
import type { TypedTimes } from '../../lib/logbook/typedTimes';
import type { Session } from '../../lib/logbook/types';
import type { LocalSpan } from '../../utils/localTime';

/** Which legs the user drove, and any times that they typed. */
export interface Trim {
  unticked: number[];
  times?: TypedTimes;
}

export const UNTRIMMED: Trim = { unticked: [] };

export interface Selection {
  legs: Span[];
  /** The recorded stretches to save, less any minutes that are in the logbook already. */
  chosen: Span[];
  /** The same with typed times applied, and what they add up to. */
  parts: LocalSpan[];
  extent: LocalSpan;
  figures: Figures;
  problem: string | undefined;
}

/** What Save would keep of a drive. A null trim means all of it. */
export function useSelection(session: Session, track: TrackPoint[], trim: Trim | null): Selection {
  const { clock } = useApp().device;
  // As it was on opening, so that the figures hold still while the screen closes after a save.
  const [logbook] = useState(useLogbook());
  const legs = useMemo(() => {
    const moving = legsOf(track, session);
    return moving.length > 0 ? moving : [session];
  }, [track, session]);

  return useMemo(() => {
    const others = logbook.saved.filter(({ id }) => id !== session.id);
    const chosen = (trim ? runsOf(legs, trim.unticked) : [session]).flatMap((run) =>
      remainderOf(run, others),
    );
    const { parts = [], problem } = timeParts(session, chosen, trim?.times, clock);
    const figures = trim || session.doubt === 'overlap' ? figuresOf(parts, track, logbook) : session;
    return { legs, chosen, parts, extent: extentOf(session, parts, clock), figures, problem };
  }, [session, track, trim, legs, logbook, clock]);
}
