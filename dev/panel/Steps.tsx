import type { ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { Tray } from '../frame/Notification';
import { loadSample } from '../simulator/actions';
import type { Status } from '../simulator/status';
import { useRemembered, useSimulator, useStatus } from '../simulator/useSimulator';
import { DriveChoice } from './DriveChoice';
import { JobStatus } from './JobStatus';
import { JourneyMap } from './JourneyMap';
import { USUAL_SAMPLE } from './SampleControls';
import { StepCard } from './StepCard';

function currentStep({ onboarded, tray, job }: Status): number {
  if (!onboarded) return 1;
  return tray.length > 0 && !job ? 3 : 2;
}

/** Leads a newcomer through what the app is for. */
export function Steps(): ReactNode {
  const simulator = useSimulator();
  const current = useStatus(currentStep);
  const journey = useStatus(({ job }) => job?.journey);
  const sampleUnfolded = useStatus(({ unfolded }) => unfolded === 'Sample logbook');
  const [closeAppFirst] = useRemembered('closeAppFirst');
  const skip = (
    <Button
      small
      kind="secondary"
      label="Use a sample logbook"
      onPress={() => loadSample(simulator, USUAL_SAMPLE)}
    />
  );

  return (
    <>
      <StepCard
        number={1}
        current={current}
        title="Set up the app"
        detail="Three short screens on the phone."
        action={current === 1 && skip}
      >
        {!sampleUnfolded && <JobStatus kind="sample" />}
      </StepCard>
      <StepCard
        number={2}
        current={current}
        title={closeAppFirst ? 'Play a drive with the app closed' : 'Play a drive'}
        detail="Pick one. Nobody presses Start: the phone notices by itself."
      >
        {journey ? <JourneyMap fixes={journey.fixes} /> : <DriveChoice />}
        <JobStatus kind="drive" />
      </StepCard>
      <StepCard
        number={3}
        current={current}
        title="Tap the notification"
        detail="It comes once the car has parked. Save the drive, and the ring moves."
      >
        <Tray />
      </StepCard>
    </>
  );
}
