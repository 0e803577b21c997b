import { router } from 'expo-router';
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

export function BackupBanner({ goals, totals }: { goals: Goals; totals: Totals }): ReactNode {
  const settings = useSettings();
  const run = useCommand();
  if (!backupIsDue(settings, totals, goals.total)) return null;
  return (
    <Card flush>
      <Row
        icon="save-outline"
        title={`Keep your ${counted(formatHours(totals.counted.total), 'hour')} safe`}
        detail="Make a backup, in case this phone is lost."
      />
      <View style={styles.actions}>
        <Button small kind="secondary" label="Not now" onPress={() => run(settleBackupReminder())} />
        <Button small kind="tinted" label="Back up" onPress={() => router.navigate('/settings/backup')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingTop: 0,
  },
});
