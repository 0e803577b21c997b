import type { ReactNode } from 'react';
import { formatDuration } from '../../utils/format';
import { FormField } from '../common/TextField';

/** Stored minutes as text that reads back the same. */
export function hoursText(minutes: number): string {
  if (minutes === 0) return '';
  const hours = Number((minutes / 60).toFixed(3));
  return Number.isInteger(minutes) && minutes % 3 !== 0 ? formatDuration(minutes) : String(hours);
}

export function HoursField(props: { name: string; label: string; hint?: string }): ReactNode {
  return <FormField {...props} inputMode="decimal" placeholder="0" />;
}
