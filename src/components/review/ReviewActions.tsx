import type { ReactNode } from 'react';
import type { Doubt } from '../../lib/logbook/types';
import { DOUBT_WORDS, NOT_DRIVING } from '../../utils/driveSentences';
import { formatDuration } from '../../utils/format';
import { Button } from '../common/Button';
import type { Selection } from './useSelection';

interface Props {
  doubt: Doubt | null;
  trimmed: boolean;
  selection: Selection;
  onSave(): unknown;
  onRemove(reason: 'discarded' | 'passenger'): unknown;
}

/** For a drive in doubt, the two buttons are the answers to its question. */
export function ReviewActions({ doubt, trimmed, selection, onSave, onRemove }: Props): ReactNode {
  if (doubt === 'overlap' && !trimmed && selection.chosen.length === 0) {
    return <Button label="Yes, discard this copy" onPress={() => onRemove('discarded')} />;
  }

  function saveLabel(): string {
    const duration = formatDuration(selection.figures.durationMin);
    if (trimmed) return selection.problem ? 'Save' : `Save ${duration}`;
    if (doubt === 'overlap') return `Save the other ${duration}`;
    return doubt ? 'Yes, I was driving' : 'Save';
  }

  return (
    <>
      <Button label={saveLabel()} onPress={onSave} />
      <Button
        kind="quiet"
        label={doubt ? DOUBT_WORDS[doubt].no : NOT_DRIVING}
        onPress={() => onRemove('passenger')}
      />
    </>
  );
}
