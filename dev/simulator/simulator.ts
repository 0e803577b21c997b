import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND } from '../../src/constants/time';
import type { App } from '../../src/lib/app/createApp';
import type { SqlDriver } from '../../src/lib/storage/driver';
import { dateFormats, type DateFormats } from '../../src/utils/format';
import { createPhone } from '../../test/phone/phone';
import type { Phone } from '../../test/phone/types';
import { browserLocale, browserTimeZone } from './browserLocale';
import { openMemory, type Memory } from './memory';

/** What the page shows of the phone. */
export interface Status extends Pick<Phone, 'now' | 'tray' | 'disk' | 'sampling'> {
  /** Null unless it is on screen. */
  app: App | null;
}

export interface Simulator {
  phone: Phone;
  timeZone: string;
  formats: DateFormats;
  memory: StoreApi<Memory>;
  status: StoreApi<Status>;
}

function statusOf({ now, tray, disk, sampling, app, onScreen }: Phone): Status {
  return { now, tray, disk, sampling, app: onScreen ? app : null };
}

/** The phone double, in the browser's language and time zone, as it was left. */
export function createSimulator(database: SqlDriver): Simulator {
  const memory = openMemory();
  const { clockAhead, access, promptAnswer } = memory.getState();
  const locale = browserLocale();
  const timeZone = browserTimeZone();
  const phone = createPhone({ database, locale, timeZone, access, startAt: Date.now() + clockAhead });
  const status = createStore(() => statusOf(phone));

  phone.answerPrompts(promptAnswer);
  phone.subscribe(() => {
    status.setState(statusOf(phone));
    memory.setState({ clockAhead: phone.now - Date.now(), access: phone.access });
  });
  setInterval(() => phone.wait(SECOND), SECOND);

  return { phone, timeZone, formats: dateFormats(locale), memory, status };
}
