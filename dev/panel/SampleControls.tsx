import type { ReactNode } from 'react';
import { loadSample } from '../simulator/actions';
import { useBusy, useSimulator } from '../simulator/useSimulator';
import { Actions } from './Control';
import { Fold } from './Fold';
import { JobStatus } from './JobStatus';

/** About five months of practice. */
export const USUAL_SAMPLE = 90;

export function SampleControls(): ReactNode {
  const simulator = useSimulator();
  return (
    <Fold icon="book-outline" title="Sample logbook" summary="Months of drives">
      <Actions
        label="Add"
        options={{ [`${USUAL_SAMPLE} drives`]: USUAL_SAMPLE, '300 drives': 300, '3,000 drives': 3000 }}
        disabled={useBusy()}
        onPress={(count) => loadSample(simulator, count)}
      />
      <JobStatus kind="sample" />
    </Fold>
  );
}
