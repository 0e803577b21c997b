import type { Session } from '../../src/lib/logbook/types';
import type { Shown } from '../phone/notifications';
import { script } from '../phone/script';
import type { Phone } from '../phone/types';

/** What a new process reads from the database. */
export async function relaunched(phone: Phone) {
  phone.kill();
  await phone.open();
  return phone.snapshot();
}

export function pointsOf(phone: Phone, { id }: Session) {
  return phone.send(({ draft }) => draft.points(id));
}

export function titles(notifications: readonly Shown[]) {
  return notifications.map(({ title }) => title);
}

/** Twenty minutes at 15 m/s, then ten at rest. */
export function usualDrive(phone: Phone) {
  return phone.feed(script(phone.now).move(20, 15).still(10).fixes());
}
