import { useMemo, useState } from 'react';
import { goalsOf, type Goals } from '../lib/logbook/goals';
import { requirementOf, type Requirement } from '../lib/logbook/requirement';
import { computeTotals, type Totals } from '../lib/logbook/totals';
import type { Logbook, Session, Settings } from '../lib/logbook/types';
import { useSnapshot } from './useSnapshot';

export function useSettings(): Settings {
  return useSnapshot(({ settings }) => settings);
}

export function useLogbook(): Logbook {
  return useSnapshot(({ settings, requirementSet, saved }) => ({ settings, requirementSet, saved }));
}

/** For a drive's own screens, which would otherwise measure and draw it again as they close after a save. */
export function useLogbookAsOpened(): Logbook {
  return useState(useLogbook())[0];
}

export function useRequirement(): Requirement {
  return useSnapshot(requirementOf);
}

export function useProgress(): { totals: Totals; goals: Goals } {
  const logbook = useLogbook();
  return useMemo(() => {
    const totals = computeTotals(logbook);
    return { totals, goals: goalsOf(totals, requirementOf(logbook)) };
  }, [logbook]);
}

export function useSession(id: string): Session | undefined {
  const lists = useSnapshot(({ pending, saved, discarded }) => [pending, saved, discarded]);
  return useMemo(() => lists.flat().find((session) => session.id === id), [lists, id]);
}
