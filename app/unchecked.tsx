import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../src/components/common/Button';
import { EmptyState } from '../src/components/common/EmptyState';
import { Screen } from '../src/components/common/Screen';
import { PageHeader } from '../src/components/common/ScreenHeader';
import { Section } from '../src/components/common/Section';
import { Text } from '../src/components/common/Text';
import { SupervisorChoice } from '../src/components/drive/SupervisorChoice';
import { DiscardAlike } from '../src/components/review/DiscardAlike';
import { TriageList } from '../src/components/review/TriageList';
import { useCommand } from '../src/hooks/useCommand';
import { goBack } from '../src/hooks/useLeave';
import { useRemoval } from '../src/hooks/useRemoval';
import { useSnapshot } from '../src/hooks/useSnapshot';
import { nameInput } from '../src/lib/logbook/inputs';
import { matchesRejections } from '../src/lib/logbook/regularTrips';
import { saveSession } from '../src/lib/logbook/saving';

export default function UncheckedScreen(): ReactNode {
  const sessions = useSnapshot(({ saved }) => saved.filter((session) => session.unchecked));
  const alike = useSnapshot(({ rejectedTrips }) =>
    sessions.filter((session) => matchesRejections(rejectedTrips, session)),
  );
  const run = useCommand();
  const { remove } = useRemoval();
  const [name, setName] = useState('');
  const supervisor = v.safeParse(nameInput, name);

  return (
    <Screen
      list
      header={<PageHeader title="Unchecked drives" />}
      footer={
        sessions.length === 0 ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          alike.length > 1 && <DiscardAlike sessions={alike} />
        )
      }
    >
      <TriageList
        sessions={sessions}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All checked"
            body="You have confirmed every drive in your logbook."
          />
        }
        intro={
          <>
            <Text color="secondary">
              These were saved for you and already count. A phone can’t tell who was driving, so confirm each
              one.
            </Text>
            <Section title="Supervisor for the ones you confirm">
              <SupervisorChoice name={name} onChange={setName} error={supervisor.issues?.[0].message} />
            </Section>
          </>
        }
        actionsFor={({ id }) => (
          <>
            <Button small kind="secondary" label="Discard" onPress={() => remove([id], 'discarded')} />
            <Button
              small
              kind="tinted"
              icon="checkmark"
              label="I drove"
              disabled={!supervisor.success}
              onPress={() =>
                supervisor.success &&
                run(saveSession(id, { supervisor: supervisor.output }), { haptic: 'saved' })
              }
            />
          </>
        )}
      />
    </Screen>
  );
}
