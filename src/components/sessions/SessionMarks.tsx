import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { wasCorrected } from '../../lib/logbook/session';
import type { Session } from '../../lib/logbook/types';
import { sourceWords } from '../../utils/driveSentences';
import { Badge } from '../common/Badge';

const SOURCE_ICONS = { auto: 'radio-outline', manual: 'hand-left-outline', voice: 'mic-outline' } as const;

/** Where a session came from, and what has been done to it since. */
export function SessionMarks({ session }: { session: Session }): ReactNode {
  return (
    <View style={styles.marks}>
      <Badge icon={SOURCE_ICONS[session.source]} label={sourceWords(session)} />
      {session.autoSaved && <Badge label="Auto-saved" />}
      {session.unchecked && <Badge tone="accent" label="Unchecked" />}
      {wasCorrected(session) && <Badge label="Edited" />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
