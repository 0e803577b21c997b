import { useMemo } from 'react';
import { removeSessions, restoreSessions } from '../lib/logbook/removal';
import type { RemovalReason } from '../lib/logbook/types';
import { removedSentence, restoredSentence } from '../utils/driveSentences';
import { useCommand } from './useCommand';

export interface Removal {
  /** Offers Undo in a toast. Resolves to whether the sessions went. */
  remove(ids: string[], reason: RemovalReason): Promise<boolean>;
  restore(ids: string[]): Promise<unknown>;
}

export function useRemoval(): Removal {
  const run = useCommand();
  return useMemo(() => {
    const restore: Removal['restore'] = (ids) =>
      run(restoreSessions(ids), {
        haptic: 'saved',
        toast: (restored) => ({ text: restoredSentence(restored) }),
      });
    return {
      restore,
      async remove(ids, reason) {
        const toast = { text: removedSentence(ids.length, reason), undo: { ids, restore } };
        return (await run(removeSessions(ids, reason), { haptic: 'removed', toast })) !== null;
      },
    };
  }, [run]);
}
