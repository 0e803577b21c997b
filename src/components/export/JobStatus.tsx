import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space, tones } from '../../constants/theme';
import { Card } from '../common/Card';
import { FieldError } from '../common/Field';
import { ProgressBar } from '../common/ProgressBar';
import type { Job } from './useJob';

/** Stands above the button that started the job. */
export function JobProgress({ job, label }: { job: Job; label: string }): ReactNode {
  const percent = useStore(job.percent);
  if (percent === null) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} figure={`${percent}%`} progress={percent / 100} />
    </View>
  );
}

/** Goes in the part of the screen that scrolls, since it can be long in large text. */
export function JobProblem({ job: { problem } }: { job: Job }): ReactNode {
  if (problem === null) return null;
  return (
    <Card style={styles.problem}>
      <FieldError message={problem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: space.sm },
  problem: { backgroundColor: tones.danger.fill, borderColor: tones.danger.edge },
});
