import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { Text } from '../../src/components/common/Text';
import { TriageList } from '../../src/components/review/TriageList';
import { useRemoval } from '../../src/hooks/useRemoval';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { DAYS_KEPT_AFTER_REMOVAL, daysUntilPurge } from '../../src/lib/logbook/upkeep';
import { counted } from '../../src/utils/format';

const REASONS = { deleted: 'Deleted', discarded: 'Discarded', passenger: 'Not driving' };
const WAIT = `Deleted and discarded drives wait here for ${DAYS_KEPT_AFTER_REMOVAL} days, and then go for good.`;

export default function RemovedScreen(): ReactNode {
  const sessions = useSnapshot(({ discarded }) =>
    [...discarded].sort((a, b) => (b.removal?.at ?? 0) - (a.removal?.at ?? 0)),
  );
  const now = useSnapshot((snapshot) => snapshot.now);
  const { restore } = useRemoval();
  return (
    <Screen list header={<PageHeader title="Recently removed" />}>
      <TriageList
        sessions={sessions}
        intro={<Text color="secondary">{WAIT}</Text>}
        empty={<EmptyState icon="trash-outline" tone="secondary" title="Nothing removed" body={WAIT} />}
        actionsFor={({ id, removal }) => (
          <>
            <Text variant="caption" color="secondary" style={styles.fate}>
              {removal && `${REASONS[removal.reason]} · ${counted(daysUntilPurge(removal, now), 'day')} left`}
            </Text>
            <Button small kind="tinted" label="Restore" onPress={() => restore([id])} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fate: { flexGrow: 1, flexShrink: 1 },
});
