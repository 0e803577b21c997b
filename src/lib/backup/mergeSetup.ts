import { suggestedNight } from '../logbook/settings';
import { computeTotals } from '../logbook/totals';
import type { Settings, Setup } from '../logbook/types';
import { byId, logbookOf } from './holdings';
import type { Holdings } from './types';

/**
 * What the phone is to the backup. `blank`: not set up. `separate`: set up, but with none of its drives,
 * like a new phone that went through onboarding first. `same`: it already holds this logbook.
 */
export type LogbookRelation = 'blank' | 'separate' | 'same';

export function getRelation(phone: Holdings, backup: Holdings): LogbookRelation {
  if (!phone.settings.onboarded) return 'blank';
  const onPhone = byId([...phone.sessions, ...phone.tombstones]);
  return [...backup.sessions, ...backup.tombstones].some(({ id }) => onPhone.has(id)) ? 'same' : 'separate';
}

function nightOf({ nightMode, nightStart, nightEnd, nightWindow }: Settings): Partial<Settings> {
  return { nightMode, nightStart, nightEnd, nightWindow };
}

/** What was chosen on the phone stays. The backup fills in what was not. */
function fillBlanks(phone: Setup, backup: Setup): Settings {
  const [ours, theirs] = [phone.settings, backup.settings];
  const sameRegion = phone.requirementSet.region === backup.requirementSet.region;
  const nightUntouched = ours.nightMode !== 'fixed' && !suggestedNight(phone);
  return {
    ...ours,
    ...(sameRegion && nightUntouched && nightOf(theirs)),
    rulesOff: sameRegion && ours.rulesOff.length === 0 ? theirs.rulesOff : ours.rulesOff,
    learnerName: ours.learnerName || theirs.learnerName,
    // Never added together, since both are probably the same hours.
    broughtForward: ours.broughtForward ?? theirs.broughtForward,
  };
}

export function mergeSetup(phone: Holdings, backup: Holdings, relation: LogbookRelation): Setup {
  // Here a blank may be one that the user has cleared since the backup was made.
  if (relation === 'same') return { settings: phone.settings, requirementSet: phone.requirementSet };
  const backupOfferedAtMin = Math.max(
    phone.settings.backupOfferedAtMin,
    computeTotals(logbookOf(backup)).driven.total,
  );
  return relation === 'blank'
    ? { settings: { ...backup.settings, backupOfferedAtMin }, requirementSet: backup.requirementSet }
    : {
        settings: { ...fillBlanks(phone, backup), backupOfferedAtMin },
        requirementSet: phone.requirementSet,
      };
}
