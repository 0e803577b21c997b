import { tzOffset } from '@date-fns/tz';
import type { StoreApi } from 'zustand/vanilla';
import type { SqlDriver } from '../../src/lib/storage/driver';
import { dateFormats, type DateFormats } from '../../src/utils/format';
import { createPhone } from '../../test/phone/phone';
import type { Phone } from '../../test/phone/types';
import type { Zone } from '../drives/localSky';
import { browserFiles } from '../files/browserFiles';
import { browserLocale, browserTimeZone } from './browserLocale';
import { keepTime } from './clock';
import { openMemory, type Memory } from './memory';
import { watchPhone, type Status } from './status';

export interface Simulator {
  phone: Phone;
  database: SqlDriver;
  zone: Zone;
  formats: DateFormats;
  memory: StoreApi<Memory>;
  status: StoreApi<Status>;
}

/** The phone double, in the browser's language and time zone, as it was left. */
export function createSimulator(database: SqlDriver): Simulator {
  const memory = openMemory();
  const { clockAhead, access, promptAnswer } = memory.getState();
  const locale = browserLocale();
  const timeZone = browserTimeZone();
  const phone = createPhone({
    database,
    locale,
    timeZone,
    access,
    startAt: Date.now() + clockAhead,
    overrides: { files: browserFiles },
  });
  phone.answerPrompts(promptAnswer);
  memory.subscribe((changed) => phone.answerPrompts(changed.promptAnswer));
  phone.subscribe(() => memory.setState({ clockAhead: phone.now - Date.now(), access: phone.access }));

  const simulator: Simulator = {
    phone,
    database,
    zone: (at) => tzOffset(timeZone, new Date(at)),
    formats: dateFormats(locale),
    memory,
    status: watchPhone(phone),
  };
  keepTime(simulator);
  return simulator;
}
