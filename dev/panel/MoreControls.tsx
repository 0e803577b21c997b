import type { ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { RowGroup } from '../../src/components/common/Card';
import { Note } from '../../src/components/common/Note';
import { Section } from '../../src/components/common/Section';
import { startOver } from '../simulator/startOver';
import { useBusy, useRemembered, useSimulator, useStatus } from '../simulator/useSimulator';
import { ClockControls } from './ClockControls';
import { Actions, Choice, RememberedChoice } from './Control';
import { Fold } from './Fold';
import { JobStatus } from './JobStatus';
import { PermissionControls } from './PermissionControls';
import { SampleControls } from './SampleControls';

function PlaybackControls(): ReactNode {
  const [speed] = useRemembered('speed');
  return (
    <Fold icon="play-forward-outline" title="Playback" summary={`${speed}× speed`}>
      <RememberedChoice
        name="speed"
        label="Speed"
        options={{ '1×': 1, '60×': 60, '400×': 400, '5000×': 5000, '50000×': 50000 }}
      />
      <RememberedChoice
        name="closeAppFirst"
        label="The app"
        options={{ 'Closes first': true, 'Stays open': false }}
      />
    </Fold>
  );
}

function VoiceControls(): ReactNode {
  const { assistant } = useSimulator().phone;
  const reply = useStatus(({ caption }) => caption?.kind === 'speech' && caption.text);
  return (
    <Fold icon="mic-outline" title="Voice" summary="Two phrases">
      <Actions
        label="Say"
        options={{ 'Log driving': 'log-driving', 'Check progress': 'check-progress' }}
        onPress={assistant.say}
      />
      {reply && (
        <Note icon="volume-high" color="night">
          {reply}
        </Note>
      )}
    </Fold>
  );
}

function DiskControls(): ReactNode {
  const { phone } = useSimulator();
  const disk = useStatus((status) => status.disk);
  return (
    <Fold icon="server-outline" title="Storage" summary={`The disk is ${disk}`}>
      <Choice
        label="Disk"
        options={{ Free: 'free', Full: 'full', Unwritable: 'unwritable' }}
        value={disk}
        onChange={phone.setDisk}
      />
      <Note>
        On a full disk the app still has the room that it held back. On an unwritable one, every save fails.
      </Note>
    </Fold>
  );
}

function ScreenControls(): ReactNode {
  return (
    <Fold icon="phone-portrait-outline" title="Screen" summary="Size, text and keyboard">
      <RememberedChoice name="width" label="Width" options={{ '320 pt': 320, '390 pt': 390 }} />
      <RememberedChoice name="textScale" label="Text size" options={{ '100%': 1, '200%': 2 }} />
      <RememberedChoice name="keyboard" label="Keyboard" options={{ Hidden: false, Showing: true }} />
    </Fold>
  );
}

function StartOver(): ReactNode {
  const simulator = useSimulator();
  return (
    <Fold icon="refresh-outline" title="Start over" summary="A new phone">
      <Note>This erases the logbook, and resets the clock, the permissions and these controls.</Note>
      <Button
        small
        kind="danger"
        label="Erase and start over"
        disabled={useBusy()}
        onPress={() => startOver(simulator)}
      />
      <JobStatus kind="start-over" />
    </Fold>
  );
}

export function MoreControls(): ReactNode {
  return (
    <Section title="More to try">
      <RowGroup>
        <SampleControls />
        <ClockControls />
        <PlaybackControls />
        <VoiceControls />
        <PermissionControls />
        <DiskControls />
        <ScreenControls />
        <StartOver />
      </RowGroup>
    </Section>
  );
}
