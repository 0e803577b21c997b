import type { ReactNode } from 'react';
import { useRemoval } from '../../hooks/useRemoval';
import type { Session } from '../../lib/logbook/types';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Weeks of an ignored bus ride would otherwise take a tap each. */
export function DiscardAlike({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const { remove } = useRemoval();
  const ids = sessions.map(({ id }) => id);
  return (
    <>
      <Button
        kind="secondary"
        label={`Discard ${ids.length} matching trips`}
        onPress={() => remove(ids, 'discarded')}
      />
      <Text variant="caption" color="secondary" centered>
        Same places and times as trips that you didn’t drive.
      </Text>
    </>
  );
}
