import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { Note } from '../../src/components/common/Note';
import { ProgressBar } from '../../src/components/common/ProgressBar';
import { space } from '../../src/constants/theme';
import type { Job } from '../simulator/status';
import { useStatus } from '../simulator/useSimulator';

/** The progress of one kind of job, and then how it ended. */
export function JobStatus({ kind }: Pick<Job, 'kind'>): ReactNode {
  const { job, progress, outcome } = useStatus(({ job, progress, outcome }) => ({ job, progress, outcome }));
  if (job?.kind === kind) {
    return (
      <View style={styles.job}>
        <View style={styles.bar}>
          <ProgressBar label={job.title} figure={`${Math.round(progress * 100)}%`} progress={progress} />
        </View>
        <Button small kind="secondary" label="Cancel" onPress={job.cancel} />
      </View>
    );
  }
  if (outcome?.kind !== kind) return null;
  return (
    <View role={outcome.failed ? 'alert' : 'status'}>
      <Note color={outcome.failed ? 'danger' : 'text'}>{outcome.text}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  job: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  bar: { flex: 1 },
});
