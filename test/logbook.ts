import { HOUR } from '../src/constants/time';
import { presetById, type Preset } from '../src/lib/logbook/presets';
import { setOfPreset } from '../src/lib/logbook/requirement';
import { addSession, type Edit } from '../src/lib/logbook/saving';
import { finishOnboarding } from '../src/lib/logbook/settings';
import { dayFromIso, minuteFromIso } from '../src/utils/localTime';
import { newPhone } from './phone/nodePhone';
import { script, type Script } from './phone/script';
import type { Phone, PhoneOptions } from './phone/types';

/** A phone set up for a region, with the app on screen. */
export async function phoneIn(presetId: string, options?: Partial<PhoneOptions>) {
  const phone = newPhone(options);
  await phone.open();
  const requirementSet = setOfPreset(presetById(presetId) as Preset, 0);
  await phone.send(finishOnboarding({ requirementSet, learnerName: '', broughtForward: null }));
  return phone;
}

/** "2027-03-01 10:00-11:00" */
export function times(text: string) {
  const [day, hours] = text.split(' ');
  const [startMinute, endMinute] = hours.split('-').map(minuteFromIso);
  return { day: dayFromIso(day), startMinute, endMinute };
}

export function typeIn(phone: Phone, when: string, edit: Edit = {}) {
  return phone.send(addSession({ ...edit, times: times(when) }));
}

/** Drives a script from now, and then stands until the drive has ended. */
export function drive(phone: Phone, plan = (road: Script) => road.move(20, 15)) {
  return phone.feed(plan(script(phone.now)).still(10).fixes());
}

/** The same with the app open. Resolves to the drive that is then pending. */
export async function pendingDrive(phone: Phone, plan?: (road: Script) => Script) {
  await drive(phone, plan);
  return phone.snapshot().pending[0];
}

/** Waits until the same time of day as an earlier instant. */
export function nextDay(phone: Phone, after: number) {
  return phone.wait(after + 24 * HOUR - phone.now);
}
