import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { MINUTE } from '../../src/constants/time';
import type { Replayed } from './replay';

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Rows for `console.table`: one for each session, or one that says there was none. */
export function tableRows({ id, sessions, denseGpsMin }: Replayed, timeZone: string): object[] {
  const trace = { trace: id, 'dense GPS min': denseGpsMin };
  if (sessions.length === 0) return [{ ...trace, start: 'no drive' }];
  return sessions.map(({ start, end, distanceM, nightMin, highwayMin, status, doubt, notifiedAt }) => ({
    ...trace,
    start: format(start, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) }),
    min: tenths((end - start) / MINUTE),
    km: tenths(distanceM / 1000),
    night: nightMin,
    highway: highwayMin,
    status: doubt ? `${doubt}?` : status,
    'notified after': notifiedAt.map((at) => `${tenths((at - end) / MINUTE)} min`).join(', '),
  }));
}
