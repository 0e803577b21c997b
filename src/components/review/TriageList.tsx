import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Session } from '../../lib/logbook/types';
import { Card } from '../common/Card';
import { ScrollArea } from '../common/ScrollArea';
import { Settling } from '../common/Settling';
import { DriveRow } from '../drive/DriveRow';

interface Props {
  sessions: readonly Session[];
  intro: ReactNode;
  empty: ReactNode;
  /** The buttons under each drive. */
  actionsFor(session: Session): ReactNode;
}

const review = ({ id }: Session): void => router.navigate(`/review/${id}`);

/** Drives that are each settled with one tap. */
export function TriageList({ sessions, intro, empty, actionsFor }: Props): ReactNode {
  if (sessions.length === 0) return <ScrollArea>{empty}</ScrollArea>;
  return (
    <FlashList
      data={sessions}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.intro}>{intro}</View>}
      renderItem={({ item }) => (
        <Card flush style={styles.card}>
          <DriveRow session={item} onPress={review} />
          <Settling after={sessions.length} style={styles.actions}>
            {actionsFor(item)}
          </Settling>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  intro: { gap: space.sm, paddingBottom: space.lg },
  card: { marginBottom: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
});
