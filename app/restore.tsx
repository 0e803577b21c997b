import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RestorePreview, type Preview } from '../src/components/backup/RestorePreview';
import { Button } from '../src/components/common/Button';
import { EmptyState } from '../src/components/common/EmptyState';
import { Screen } from '../src/components/common/Screen';
import { PageHeader } from '../src/components/common/ScreenHeader';
import { JobProblem, JobProgress } from '../src/components/export/JobStatus';
import { useJob } from '../src/components/export/useJob';
import { PermissionStep } from '../src/components/onboarding/PermissionStep';
import { useApp } from '../src/hooks/useApp';
import { useOverlays } from '../src/hooks/useOverlays';
import { LARGEST_BACKUP_MB } from '../src/lib/backup/format';
import { pickBackup } from '../src/lib/backup/readBackup';
import { previewRestore, restoreBackup } from '../src/lib/backup/restore';

const UNCHANGED = 'That didn’t work, and nothing was changed. Please try again.';

const goHome = (): void => router.dismissTo('/');

export default function RestoreScreen(): ReactNode {
  const { device, send } = useApp();
  const { toast } = useOverlays();
  const job = useJob();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [needsPermissions, setNeedsPermissions] = useState(false);

  const choose = (): Promise<void> =>
    job.start(async (onProgress) => {
      setPreview(null);
      const backup = await pickBackup(device.files, onProgress);
      if (backup) setPreview({ backup, outcome: await send(previewRestore(backup)) });
    }, UNCHANGED);

  const restore = ({ backup, outcome }: Preview): Promise<void> =>
    job.start(async (onProgress) => {
      await send(restoreBackup(backup, onProgress));
      device.haptics.saved();
      toast({ text: 'Backup restored' });
      // The backup answers the rest of onboarding, but permissions belong to the phone.
      if (outcome.relation === 'blank') setNeedsPermissions(true);
      else goHome();
    }, UNCHANGED);

  if (needsPermissions) return <PermissionStep onFinish={goHome} />;

  const footer = preview ? (
    <>
      <JobProgress job={job} label="Restoring" />
      {preview.outcome.changesAnything ? (
        <Button label="Restore" busy={job.busy} onPress={() => restore(preview)} />
      ) : (
        <Button label="Done" onPress={goHome} />
      )}
      <Button kind="quiet" label="Choose another file" disabled={job.busy} onPress={choose} />
    </>
  ) : (
    <>
      <JobProgress job={job} label="Checking the file" />
      <Button icon="folder-open-outline" label="Choose a file" busy={job.busy} onPress={choose} />
    </>
  );

  return (
    <Screen header={<PageHeader title="Restore a backup" />} footer={footer}>
      <JobProblem job={job} />
      {preview ? (
        <RestorePreview {...preview} />
      ) : (
        <EmptyState
          icon="download-outline"
          title="Bring your hours to this phone"
          body={`Choose a Roadtally backup file, of up to ${LARGEST_BACKUP_MB}\u00a0MB. You’ll see what it holds before anything changes.`}
        />
      )}
    </Screen>
  );
}
