import type { ReactNode } from 'react';
import { Button } from '../src/components/common/Button';
import { EmptyState } from '../src/components/common/EmptyState';
import { Screen } from '../src/components/common/Screen';
import { PageHeader } from '../src/components/common/ScreenHeader';
import { Text } from '../src/components/common/Text';
import { openDrive } from '../src/components/drive/DriveRow';
import { TriageList } from '../src/components/review/TriageList';
import { goBack } from '../src/hooks/useLeave';
import { useRemoval } from '../src/hooks/useRemoval';
import { useSnapshot } from '../src/hooks/useSnapshot';
import { probablyNotDriven } from '../src/lib/logbook/session';

export default function QuestionsScreen(): ReactNode {
  const sessions = useSnapshot(({ pending }) => pending.filter((session) => session.doubt));
  const { remove } = useRemoval();
  const rides = sessions.filter(probablyNotDriven).map(({ id }) => id);
  const onlyRides = rides.length === sessions.length;

  async function dismissRides(): Promise<void> {
    if ((await remove(rides, 'discarded')) && onlyRides) goBack();
  }

  const dismissAll = rides.length > 1 && (
    <Button
      label={onlyRides ? 'Dismiss all' : `Dismiss ${rides.length} rides and usual trips`}
      onPress={dismissRides}
    />
  );

  return (
    <Screen
      list
      header={<PageHeader title="Were you driving?" />}
      footer={sessions.length === 0 ? <Button label="Done" onPress={goBack} /> : dismissAll}
    >
      <TriageList
        sessions={sessions}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="No questions left"
            body="Trips that Roadtally isn’t sure about wait here."
          />
        }
        intro={
          <Text color="secondary">
            Roadtally isn’t sure about these trips, so they count only if you say so.
          </Text>
        }
        actionsFor={(session) => (
          <>
            <Button
              small
              kind="secondary"
              label="Dismiss"
              onPress={() => remove([session.id], 'discarded')}
            />
            <Button small kind="tinted" label="Review" onPress={() => openDrive(session)} />
          </>
        )}
      />
    </Screen>
  );
}
