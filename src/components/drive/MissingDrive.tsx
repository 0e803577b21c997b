import type { ReactNode } from 'react';
import { goBack } from '../../hooks/useLeave';
import { useRemoval } from '../../hooks/useRemoval';
import type { Session } from '../../lib/logbook/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { PageHeader } from '../common/ScreenHeader';
import { DriveSummary } from './DriveSummary';

export function GoneDrive(): ReactNode {
  return (
    <Screen header={<PageHeader title="Drive" closes />} footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="file-tray-outline"
        tone="secondary"
        title="This drive is no longer in the logbook"
        body="There is nothing left to do for it."
      />
    </Screen>
  );
}

export function RemovedDrive({ session }: { session: Session }): ReactNode {
  const { restore } = useRemoval();
  return (
    <Screen
      header={<PageHeader title="Removed drive" closes />}
      footer={<Button label="Restore" onPress={() => restore([session.id]).then(goBack)} />}
    >
      <Banner
        icon="trash-outline"
        title="This drive was removed"
        detail="It counts again if you restore it."
      />
      <DriveSummary span={session} figures={session} route={null} />
    </Screen>
  );
}
