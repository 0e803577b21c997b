import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { partHoursInput } from '../../lib/logbook/inputs';
import { formatDuration } from '../../utils/format';
import { FormField } from '../common/TextField';

/** Stored minutes as text that reads back the same. */
export function hoursText(minutes: number): string {
  if (minutes === 0) return '';
  const hours = Number((minutes / 60).toFixed(3));
  return Number.isInteger(minutes) && minutes % 3 !== 0 ? formatDuration(minutes) : String(hours);
}

/** A fraction is read back, since 22.45 hours is not the 22:45 of a paper logbook. */
export function HoursField({ name, label, hint }: { name: string; label: string; hint?: string }): ReactNode {
  const minutes = v.parse(v.fallback(partHoursInput, 0), useWatch({ name }));
  const reading = minutes % 60 === 0 ? hint : `That is ${formatDuration(minutes)}.`;
  return <FormField name={name} label={label} hint={reading} inputMode="decimal" placeholder="0" />;
}
