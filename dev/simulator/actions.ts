import type { Access } from '../../src/lib/device/permissions';
import { isCountry, presetById, type Country, type Preset } from '../../src/lib/logbook/presets';
import { setOfPreset } from '../../src/lib/logbook/requirement';
import { finishOnboarding } from '../../src/lib/logbook/settings';
import { FULL_ACCESS } from '../../test/phone/system';
import { addSampleDrives } from '../drives/sampleLogbook';
import { browserLocale } from './browserLocale';
import { runJob } from './job';
import type { Simulator } from './simulator';

const SAMPLE_REGIONS: Record<Country, string> = { AU: 'AU-NSW', US: 'US-CA', GB: 'GB-GBN' };

export async function openApp({ phone, status }: Simulator): Promise<void> {
  status.setState({ inFront: 'phone' });
  await phone.open();
}

/** Leaves the app and ends its process, so that only a location event or the user can start it again. */
export async function closeApp({ phone }: Simulator): Promise<void> {
  if (!phone.onScreen) return;
  await phone.background().finally(phone.kill);
  history.replaceState(null, '', '/');
}

export async function tapNotification({ phone, status }: Simulator, id: string): Promise<void> {
  status.setState({ inFront: 'phone' });
  await phone.tap(id);
}

/** As if the user went to the phone's Settings and came back. */
export async function changeAccess({ phone }: Simulator, change: Partial<Access>): Promise<void> {
  phone.setAccess(change);
  if (phone.onScreen) await phone.open();
}

async function skipOnboarding(simulator: Simulator): Promise<void> {
  const { country } = browserLocale();
  const preset = presetById(SAMPLE_REGIONS[isCountry(country) ? country : 'AU']) as Preset;
  await changeAccess(simulator, FULL_ACCESS);
  await simulator.phone.send(
    finishOnboarding({ requirementSet: setOfPreset(preset, 0), learnerName: '', broughtForward: null }),
  );
}

export function loadSample(simulator: Simulator, count: number): Promise<void> {
  const { phone, status } = simulator;
  return runJob(
    simulator,
    { kind: 'sample', title: `Adding ${count.toLocaleString('en')} drives` },
    async (job) => {
      const app = await phone.open();
      if (!status.getState().onboarded) await skipOnboarding(simulator);
      await addSampleDrives(app.send, { count, seed: 1, ...job });
      status.setState({ inFront: 'phone' });
    },
  );
}
