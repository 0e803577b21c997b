import { SECOND } from '../../src/constants/time';
import { tick } from '../../src/lib/tracking/commands';
import { homeIn } from '../drives/localSky';
import type { Simulator } from './simulator';

/** Runs the phone's clock in real time, except while a drive plays or the phone is being replaced. */
export function keepTime({ phone, memory, status }: Simulator): void {
  let lastAt = Date.now();
  setInterval(() => {
    const elapsed = Date.now() - lastAt;
    lastAt += elapsed;
    const { job } = status.getState();
    if (!job || job.kind === 'sample') void phone.wait(memory.getState().clockRuns ? elapsed : 0);
  }, SECOND);
}

/** The phone lies where it is meanwhile, and reports that once at the end. */
export async function moveClockOn({ phone, memory, zone }: Simulator, duration: number): Promise<void> {
  await phone.wait(duration);
  const { lat, lon } = memory.getState().lastFix ?? homeIn(zone);
  const lastFix = { t: phone.now, lat, lon, speedMps: 0, accuracyM: 10 };
  memory.setState({ lastFix });
  await phone.deliver([lastFix]);
  await phone.app?.send(tick());
}
