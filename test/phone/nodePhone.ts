import { CUSTOM_SET } from '../../src/lib/logbook/defaults';
import { finishOnboarding } from '../../src/lib/logbook/settings';
import { openNodeDatabase } from './nodeSqlite';
import { createPhone } from './phone';
import type { Phone, PhoneOptions } from './types';

/** A fresh install that has not been opened, on SQLite in memory. */
export function newPhone({ database = openNodeDatabase(), ...options }: Partial<PhoneOptions> = {}): Phone {
  return createPhone({ database, ...options });
}

/** The app is on screen, set up with a custom target of 50 hours. */
export async function onboardedPhone(options?: Partial<PhoneOptions>): Promise<Phone> {
  const phone = newPhone(options);
  await phone.open();
  const requirementSet = { ...CUSTOM_SET, totalHours: 50 };
  await phone.send(finishOnboarding({ requirementSet, learnerName: '', broughtForward: null }));
  return phone;
}

/** The same, with the app then closed and its process gone. */
export async function closedPhone(options?: Partial<PhoneOptions>): Promise<Phone> {
  const phone = await onboardedPhone(options);
  await phone.background();
  phone.kill();
  return phone;
}
