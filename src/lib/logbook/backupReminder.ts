import type { Command } from '../app/command';
import type { Goal } from './goals';
import { setPreferences } from './settings';
import { readTotals, type Totals } from './totals';
import type { Settings } from './types';

/** Nothing is copied to a cloud, so a backup is suggested with each further tenth of the target. */
export function backupIsDue({ backupOfferedAtMin }: Settings, totals: Totals, { targetMin }: Goal): boolean {
  const tenths = (minutes: number): number => Math.floor((10 * minutes) / targetMin);
  return tenths(totals.driven.total) > tenths(backupOfferedAtMin);
}

/** Sent when a backup is made or put off. */
export function settleBackupReminder(): Command {
  return async (context) => {
    const { driven } = await readTotals(context.draft);
    await setPreferences({ backupOfferedAtMin: driven.total })(context);
  };
}
