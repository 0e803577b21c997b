import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Device } from '../lib/device/device';
import { dateFormats, type DateFormats } from '../utils/format';

/** Rereads the locale on each lifecycle change, since location tracking keeps the process alive for days. */
export function useDateFormats(device: Device): DateFormats {
  const [locale, setLocale] = useState(device.locale);

  useEffect(() => {
    function refreshLocale(): void {
      const current = device.locale();
      setLocale((previous) => (shallow(previous, current) ? previous : current));
    }
    return device.lifecycle.onChange(refreshLocale);
  }, [device]);

  return useMemo(() => dateFormats(locale), [locale]);
}
