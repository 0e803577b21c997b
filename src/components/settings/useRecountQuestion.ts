import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useLogbook';
import { useOverlays } from '../../hooks/useOverlays';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { NightDefinition } from '../../lib/logbook/settings';
import { counted } from '../../utils/format';
import { nightWords } from '../../utils/requirementSentences';

/** Says what a new definition of night does to past drives. Resolves to whether to go ahead. */
export function useRecountQuestion(): (definition: NightDefinition, no?: string) => Promise<boolean> {
  const { formats } = useApp();
  const { confirm } = useOverlays();
  const settings = useSettings();
  const affected = useSnapshot(
    ({ saved, pending }) => [...saved, ...pending].filter((each) => !each.overridden).length,
  );

  return async (definition, no) => {
    const words = nightWords({ ...settings, ...definition }, formats);
    if (affected === 0 || words === nightWords(settings, formats)) return true;
    return confirm({
      title: 'Recount night time?',
      body: `Night will be from ${words}, and ${counted(affected, 'drive')} will be recounted that way. Drives whose minutes you typed stay as they are.`,
      yes: 'Recount',
      no,
    });
  };
}
