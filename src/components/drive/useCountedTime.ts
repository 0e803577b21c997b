import { useMemo } from 'react';
import { useLogbookAsOpened } from '../../hooks/useLogbook';
import { requirementOf } from '../../lib/logbook/requirement';
import { previewTotals, type UnsavedDrive } from '../../lib/logbook/totalsPreview';
import { describeCountedTime, type CountedTimeText } from '../../utils/countedTimeSentences';

/** Describes how the region's rules change what a drive counts for. Null when they do not. */
export function useCountedTime({ id, parts, lesson }: UnsavedDrive): CountedTimeText | null {
  const logbook = useLogbookAsOpened();
  return useMemo(
    () => describeCountedTime(previewTotals(logbook, { id, parts, lesson }), requirementOf(logbook)),
    [logbook, id, parts, lesson],
  );
}
