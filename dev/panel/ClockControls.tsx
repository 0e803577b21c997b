import type { ReactNode } from 'react';
import { DAY, HOUR, MINUTE } from '../../src/constants/time';
import { minuteFromIso } from '../../src/utils/localTime';
import { nextTime } from '../drives/localSky';
import { moveClockOn } from '../simulator/clock';
import { useBusy, useClock, useSimulator } from '../simulator/useSimulator';
import { Actions, RememberedChoice } from './Control';
import { DateJump } from './DateJump';
import { Fold } from './Fold';

const TIMES_OF_DAY = ['08:00', '15:00', '22:00'];

export function ClockControls(): ReactNode {
  const simulator = useSimulator();
  const { phone, zone, formats } = simulator;
  const { time, date } = useClock();
  const busy = useBusy();
  return (
    <Fold icon="time-outline" title="Clock" summary={`${date}, ${time}`}>
      <Actions
        label="Move on by"
        options={{ '10 minutes': 10 * MINUTE, '1 hour': HOUR, '1 day': DAY, '1 week': 7 * DAY }}
        disabled={busy}
        onPress={(duration) => moveClockOn(simulator, duration)}
      />
      <Actions
        label="Move on to"
        options={Object.fromEntries(TIMES_OF_DAY.map((each) => [formats.clock(minuteFromIso(each)), each]))}
        disabled={busy}
        onPress={(each) => moveClockOn(simulator, nextTime(each, phone.now, zone) - phone.now)}
      />
      <DateJump />
      <RememberedChoice
        name="clockRuns"
        label="Between drives"
        options={{ Runs: true, 'Stands still': false }}
      />
    </Fold>
  );
}
