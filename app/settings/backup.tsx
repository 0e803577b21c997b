import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useBackup } from '../../src/components/backup/useBackup';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { RowGroup } from '../../src/components/common/Card';
import { Row } from '../../src/components/common/Row';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { Section } from '../../src/components/common/Section';
import { Text } from '../../src/components/common/Text';
import { JobProblem, JobProgress } from '../../src/components/export/JobStatus';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { counted } from '../../src/utils/format';

export default function BackupScreen(): ReactNode {
  const drives = useSnapshot(({ saved, pending }) => saved.length + pending.length);
  const { job, backUp } = useBackup();

  const footer = (
    <>
      <JobProgress job={job} label="Making the backup" />
      <Button icon="share-outline" label="Make a backup" busy={job.busy} onPress={backUp} />
    </>
  );

  return (
    <Screen header={<PageHeader title="Backup and restore" />} footer={footer}>
      <JobProblem job={job} />
      <Text color="secondary">
        Your logbook is only on this phone, not in iCloud or Google backups. With a backup file, a lost phone
        costs no hours.
      </Text>
      <Section title="Back up">
        <RowGroup>
          <Row
            icon="save-outline"
            title="One file with everything"
            detail={`${counted(drives, 'drive')}, with routes, notes, supervisors and settings.`}
          />
          <Row
            icon="paper-plane-outline"
            title="Keep it off this phone"
            detail="Save it to a cloud folder, or send it to a parent."
          />
          <Row
            icon="lock-closed-outline"
            title="Share it with care"
            detail="Anyone who has the file can see where you drove."
          />
        </RowGroup>
      </Section>
      <Section title="Restore">
        <Banner
          icon="download-outline"
          title="Restore a backup"
          detail="Adds its drives to the ones here."
          onPress={() => router.navigate('/restore')}
        />
      </Section>
    </Screen>
  );
}
