import { formatHours } from '../../utils/format';
import { exactHours } from '../../utils/requirementSentences';
import type { Context } from '../app/command';
import { requirementOf, setupOf } from '../logbook/requirement';
import { readTotals, computeTotals, type Totals } from '../logbook/totals';
import type { Logbook, Setup } from '../logbook/types';
import type { Draft } from '../storage/draft';

export function progressReply({ counted }: Totals, setup: Setup): string {
  const { totalHours } = requirementOf(setup);
  return `You have ${formatHours(counted.total)} of ${exactHours(totalHours)} hours, ${formatHours(counted.night)} at night.`;
}

/** Siri answers "Check progress" before any JavaScript runs, so its reply is kept ready. */
export interface ProgressKeeper {
  /** `published` is null in a background wake, which has not read the logbook. */
  follow(context: Context, published: Logbook | null): Promise<void>;
}

function isSame(a: Logbook, b: Logbook | null): boolean {
  return a.saved === b?.saved && a.settings === b.settings && a.requirementSet === b.requirementSet;
}

function savedOrErased({ touched }: Draft): boolean {
  return touched.erased || [...touched.sessions.values()].some((session) => session?.status === 'saved');
}

export function createProgressKeeper(): ProgressKeeper {
  let followed: Logbook | null = null;

  return {
    async follow({ draft, device }, published) {
      if (device.system !== 'ios') return;
      const changed = published ? !isSame(published, followed) : savedOrErased(draft);
      if (!changed) return;
      followed = published;

      const setup = setupOf(draft);
      const totals = published ? computeTotals(published) : await readTotals(draft);
      // The change itself has succeeded. A failed write leaves no reply, and Siri says to open the app.
      await device.voice
        .keepProgress(setup.settings.onboarded ? progressReply(totals, setup) : null)
        .catch(() => {
          followed = null;
        });
    },
  };
}
