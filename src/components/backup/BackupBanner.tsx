import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useLogbook';
import { backupIsDue, settleBackupReminder } from '../../lib/logbook/backupReminder';
import type { Goals } from '../../lib/logbook/goals';
import type { Totals } from '../../lib/logbook/totals';
import { counted, formatHours } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { JobProblem, JobProgress } from '../export/JobStatus';
import { useBackup } from './useBackup';

export function BackupBanner({ goals, totals }: { goals: Goals; totals: Totals }): ReactNode {
  const settings = useSettings();
  const run = useCommand();
  const { job, backUp } = useBackup();
  if (!backupIsDue(settings, totals, goals.total)) return null;
  return (
    <Card flush>
      <Row
        icon="save-outline"
        title={`Keep your ${counted(formatHours(totals.counted.total), 'hour')} safe`}
        detail="Save a backup off this phone. The file shows where you drove, so share it with care."
      />
      <View style={styles.foot}>
        <JobProblem job={job} />
        <JobProgress job={job} label="Making the backup" />
        <View style={styles.actions}>
          <Button small kind="secondary" label="Not now" onPress={() => run(settleBackupReminder())} />
          <Button small kind="tinted" label="Back up" busy={job.busy} onPress={backUp} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { gap: space.sm, padding: space.md, paddingTop: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
