import type { ReactNode } from 'react';
import type { OpenFailure } from '../../lib/storage/errors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

type Cause = OpenFailure | 'crash';

const WORDS: Record<Cause, { title: string; body: string }> = {
  unreadable: {
    title: 'Your logbook won’t open',
    body: 'Nothing has been deleted. Free up some space or restart the phone, then try again. Don’t uninstall Roadtally, because that removes the logbook.',
  },
  newer: {
    title: 'Your logbook needs a newer Roadtally',
    body: 'It was last used with a later version of the app. Update Roadtally and everything will be there.',
  },
  crash: {
    title: 'This screen ran into a problem',
    body: 'Your drives are safe, and one in progress is still being recorded.',
  },
};

/** Shown in place of the whole app when it cannot go on. */
export function Breakdown({ cause, onRetry }: { cause: Cause; onRetry(): unknown }): ReactNode {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState icon="warning-outline" tone="danger" {...WORDS[cause]} />
    </Screen>
  );
}
