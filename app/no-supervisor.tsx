import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../src/components/common/Button';
import { EmptyState } from '../src/components/common/EmptyState';
import { Screen } from '../src/components/common/Screen';
import { PageHeader } from '../src/components/common/ScreenHeader';
import { Text } from '../src/components/common/Text';
import { openDrive } from '../src/components/drive/DriveRow';
import { TriageList } from '../src/components/review/TriageList';
import { useCommand } from '../src/hooks/useCommand';
import { goBack } from '../src/hooks/useLeave';
import { useSnapshot } from '../src/hooks/useSnapshot';
import { lacksSupervisor } from '../src/lib/export/extract';
import { saveSession } from '../src/lib/logbook/saving';

const MOST_OFFERED = 3;

export default function NoSupervisorScreen(): ReactNode {
  const sessions = useSnapshot(({ saved }) => saved.filter(lacksSupervisor));
  // Sorted by name, so that the buttons do not swap places as they are used.
  const names = useSnapshot(({ supervisors }) =>
    supervisors
      .slice(0, MOST_OFFERED)
      .map(({ name }) => name)
      .sort(),
  );
  const run = useCommand();

  return (
    <Screen
      list
      header={<PageHeader title="Without a supervisor" />}
      footer={sessions.length === 0 && <Button label="Done" onPress={goBack} />}
    >
      <TriageList
        sessions={sessions}
        intro={<Text color="secondary">Who sat beside you on each of these?</Text>}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All named"
            body="Every confirmed drive has its supervisor."
          />
        }
        actionsFor={(session) => (
          <>
            <Button
              small
              kind="secondary"
              label={names.length > 0 ? 'Someone else' : 'Add a name'}
              onPress={() => openDrive(session)}
            />
            {names.map((supervisor) => (
              <Button
                key={supervisor}
                small
                kind="tinted"
                label={supervisor}
                style={styles.name}
                onPress={() => run(saveSession(session.id, { supervisor }), { haptic: 'saved' })}
              />
            ))}
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
});
