import type { ReactNode } from 'react';
import type { Selection } from '../../lib/logbook/selection';
import { DOUBT_WORDS, NOT_DRIVING } from '../../utils/driveSentences';
import { formatDuration } from '../../utils/format';
import { Button } from '../common/Button';

interface Props {
  trimmed: boolean;
  selection: Selection;
  onSave(): unknown;
  onRemove(reason: 'discarded' | 'passenger'): unknown;
}

function saveLabel({ question, figures, problem }: Selection, trimmed: boolean): string {
  const duration = formatDuration(figures.durationMin);
  if (trimmed) return problem ? 'Save' : `Save ${duration}`;
  if (question === 'overlap') return `Save the other ${duration}`;
  return question ? 'Yes, I was driving' : 'Save';
}

/** For a drive in doubt, the two buttons are the answers to its question. */
export function ReviewActions({ trimmed, selection, onSave, onRemove }: Props): ReactNode {
  const { question, chosen } = selection;
  const nothingNew = question === 'overlap' && !trimmed && chosen.length === 0;
  return (
    <>
      {!nothingNew && <Button label={saveLabel(selection, trimmed)} onPress={onSave} />}
      <Button
        kind={nothingNew ? 'primary' : 'quiet'}
        label={question ? DOUBT_WORDS[question].no : NOT_DRIVING}
        onPress={() => onRemove(question === 'overlap' ? 'discarded' : 'passenger')}
      />
    </>
  );
}
