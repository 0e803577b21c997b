import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../src/components/common/Card';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Note } from '../../src/components/common/Note';
import { Row } from '../../src/components/common/Row';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { useSnapshot } from '../../src/hooks/useSnapshot';

const HOW_TO_ADD = 'A supervisor is added when you name them on a drive.';

export default function SupervisorsScreen(): ReactNode {
  const supervisors = useSnapshot((snapshot) => snapshot.supervisors);
  return (
    <Screen header={<PageHeader title="Supervisors" />}>
      {supervisors.length === 0 ? (
        <EmptyState icon="people-outline" title="No supervisors yet" body={HOW_TO_ADD} />
      ) : (
        <>
          <RowGroup>
            {supervisors.map(({ id, name, licence }) => (
              <Row
                key={id}
                icon="person-outline"
                title={name}
                detail={licence ? `Licence ${licence}` : 'No licence number'}
                onPress={() => router.navigate(`/settings/supervisor/${id}`)}
              />
            ))}
          </RowGroup>
          <Note>{HOW_TO_ADD}</Note>
        </>
      )}
    </Screen>
  );
}
