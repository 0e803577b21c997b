import { router } from 'expo-router';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipChoice } from '../../src/components/common/Chip';
import { EmptyState } from '../../src/components/common/EmptyState';
import { IconButton } from '../../src/components/common/IconButton';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/ScreenHeader';
import { SessionList } from '../../src/components/sessions/SessionList';
import { space } from '../../src/constants/theme';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { filterSessions, type SessionFilter } from '../../src/lib/logbook/filters';

const FILTERS: { value: SessionFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'pending', label: 'Pending' },
  { value: 'night', label: 'Night' },
  { value: 'highway', label: 'Highway' },
];

const WHEN_EMPTY: Record<SessionFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'car-sport-outline',
    title: 'No drives yet',
    body: 'They appear here by themselves. Tap + to add one that you’ve already done.',
  },
  pending: {
    icon: 'checkmark-done-outline',
    title: 'Nothing to review',
    body: 'A new drive waits here until it is saved.',
  },
  night: {
    icon: 'moon-outline',
    tone: 'night',
    title: 'No night drives yet',
    body: 'Time after dark is split out for you.',
  },
  highway: {
    icon: 'speedometer-outline',
    tone: 'highway',
    title: 'No highway drives yet',
    body: 'Highway time is estimated from your speed.',
  },
};

export default function SessionsScreen(): ReactNode {
  const [filter, setFilter] = useState<SessionFilter>('all');
  const { saved, pending } = useSnapshot(({ saved, pending }) => ({ saved, pending }));
  const sessions = useMemo(() => filterSessions(filter, saved, pending), [filter, saved, pending]);

  const header = (
    <View style={styles.header}>
      <TabHeader
        title="Sessions"
        action={
          <IconButton
            primary
            icon="add"
            label="Add a drive"
            onPress={() => router.navigate('/session/new')}
          />
        }
      />
      <ChipChoice fill label="Show" options={FILTERS} value={filter} onChange={setFilter} />
    </View>
  );
  return (
    <Screen inTabs list={sessions.length > 0} header={header}>
      {sessions.length === 0 ? (
        <EmptyState {...WHEN_EMPTY[filter]} />
      ) : (
        <SessionList key={filter} sessions={sessions} highlight={filter === 'highway' ? filter : undefined} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
