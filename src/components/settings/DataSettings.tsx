import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '../../hooks/useSnapshot';
import { RowGroup } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function DataSettings(): ReactNode {
  const removed = useSnapshot(({ discarded }) => discarded.length);
  return (
    <Section title="Your data">
      <RowGroup>
        <Row
          icon="save-outline"
          title="Backup and restore"
          onPress={() => router.navigate('/settings/backup')}
        />
        <Row
          icon="arrow-undo-outline"
          title="Recently removed"
          value={String(removed)}
          onPress={() => router.navigate('/settings/removed')}
        />
        <Row
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <Row
          icon="trash-outline"
          color="danger"
          title="Delete all data"
          onPress={() => router.navigate('/settings/delete')}
        />
      </RowGroup>
    </Section>
  );
}
