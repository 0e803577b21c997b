import type { ReactNode } from 'react';
import type { Preset } from '../../lib/logbook/presets';
import { caveatsOf } from '../../utils/requirementSentences';
import { Note } from '../common/Note';

export function Caveats({ preset }: { preset: Preset }): ReactNode {
  return caveatsOf(preset).map((caveat) => (
    <Note key={caveat} color="accent">
      {caveat}
    </Note>
  ));
}
