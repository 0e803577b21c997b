import type { Outcome } from '../../lib/backup/outcome';
import type { Backup } from '../../lib/backup/types';
import { requirementOf } from '../../lib/logbook/requirement';
import { isSameNight } from '../../lib/logbook/settings';
import { computeTotals } from '../../lib/logbook/totals';
import type { Setup } from '../../lib/logbook/types';
import { counted, formatDuration } from '../../utils/format';
import { dayFromIso } from '../../utils/localTime';
import { targetSentence } from '../../utils/requirementSentences';
import type { RowProps } from '../common/Row';

const earlierMin = ({ settings }: Setup): number => settings.broughtForward?.totalMin ?? 0;

function createChangeRows(outcome: Outcome): (RowProps | false)[] {
  const {
    added,
    updated,
    removed,
    addedAsRemovedCount,
    overlapping,
    addedTombstoneCount,
    updatedSupervisorCount,
  } = outcome;
  return [
    added > 0 && { icon: 'add-circle-outline', title: `Add ${counted(added, 'drive')}` },
    updated > 0 && {
      icon: 'sync-outline',
      title: `Update ${counted(updated, 'drive')}`,
      detail: 'The backup has the later changes.',
    },
    removed > 0 && {
      icon: 'arrow-undo-outline',
      title: `Move ${counted(removed, 'drive')} to Recently removed`,
      detail: 'As in the backup.',
    },
    addedAsRemovedCount > 0 && {
      icon: 'trash-outline',
      title: `Return ${counted(addedAsRemovedCount, 'drive')} to Recently removed`,
      detail: 'A drive you removed counts again only if you restore it from there.',
    },
    overlapping > 0 && {
      icon: 'help-circle-outline',
      title: `Hold ${counted(overlapping, 'overlapping drive')} for review`,
      detail: 'No minute counts twice.',
    },
    addedTombstoneCount > 0 && {
      icon: 'remove-circle-outline',
      title: `Remember ${counted(addedTombstoneCount, 'drive')} removed for good`,
      detail: 'An older backup won’t add that time back.',
    },
    updatedSupervisorCount > 0 && {
      icon: 'person-outline',
      title: `Update ${counted(updatedSupervisorCount, 'supervisor')}`,
      detail: 'With the name or licence number in the backup.',
    },
  ];
}

function impossibleRow({ impossibleDrives }: Backup): RowProps | false {
  return (
    impossibleDrives > 0 && {
      icon: 'alert-circle-outline',
      color: 'accent',
      title: `Leave out ${counted(impossibleDrives, 'drive')} with impossible figures`,
      detail: 'You can add a missing drive in Sessions.',
    }
  );
}

function earlierHoursRow({ before, after }: Outcome, backup: Setup): RowProps | false {
  const offered = earlierMin(backup);
  if (offered === 0 || offered === earlierMin(before)) return false;
  const hours = `${formatDuration(offered)} brought forward`;
  return offered === earlierMin(after)
    ? { icon: 'archive-outline', title: `Add ${hours}` }
    : {
        icon: 'archive-outline',
        title: `Leave out its ${hours}`,
        detail: 'This phone’s figure stays. You can change it in Settings.',
      };
}

/** Someone who thought their logbook lost may have typed its total in. Only they can tell. */
function doubleCountRow({ before, after }: Outcome, backup: Setup): RowProps | false {
  const typed = before.settings.broughtForward;
  if (!typed || typed.totalMin <= earlierMin(backup)) return false;
  const [held, willHold] = [before, after].map(
    (logbook) => computeTotals(logbook, { from: 0, to: dayFromIso(typed.asOf) }).drives,
  );
  return (
    willHold > held && {
      icon: 'alert-circle-outline',
      color: 'accent',
      title: `Keep the ${formatDuration(typed.totalMin)} brought forward here`,
      detail: 'If that includes the backup’s drives, lower it in Settings, or they will count twice.',
    }
  );
}

function createSettingsRow({ relation, before, after }: Outcome): RowProps {
  const requirement = requirementOf(after);
  const filled = [
    before.settings.learnerName !== after.settings.learnerName && 'the learner’s name',
    !isSameNight(before.settings, after.settings) && 'the hours of night',
    before.settings.rulesOff.length !== after.settings.rulesOff.length && 'which rules are off',
  ].filter(Boolean);
  const target = `${requirement.label}: ${targetSentence(requirement)}.`;
  if (relation === 'blank')
    return { icon: 'flag-outline', title: 'Use the backup’s settings', detail: target };
  return {
    icon: 'flag-outline',
    title: 'Keep this phone’s settings',
    detail: filled.length > 0 ? `${target} The backup fills in ${filled.join(' and ')}.` : target,
  };
}

/** Each row finishes the heading "Restoring will". */
export function createOutcomeRows(outcome: Outcome, backup: Backup): RowProps[] {
  const nothing: RowProps = {
    icon: 'checkmark-done-outline',
    title: 'Change nothing',
    detail: 'This phone already has these drives, or later copies of them.',
  };
  const rows = outcome.changesAnything
    ? [
        ...createChangeRows(outcome),
        earlierHoursRow(outcome, backup),
        doubleCountRow(outcome, backup),
        createSettingsRow(outcome),
      ]
    : [nothing, earlierHoursRow(outcome, backup)];
  return [impossibleRow(backup), ...rows].filter((row) => row !== false);
}
