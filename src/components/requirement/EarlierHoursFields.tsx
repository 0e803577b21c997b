import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useSnapshot, useToday } from '../../hooks/useSnapshot';
import { partHoursInput, partsWithinTotal, totalHoursInput } from '../../lib/logbook/inputs';
import type { Requirement } from '../../lib/logbook/requirement';
import type { BroughtForward } from '../../lib/logbook/types';
import { counted } from '../../utils/format';
import { dayFromIso, dayOfDrive, isoOfDay, type Day } from '../../utils/localTime';
import { FieldPair } from '../common/Field';
import { PickerField } from '../common/PickerField';
import { HoursField, hoursText } from './HoursField';

export const earlierHoursSchema = v.pipe(
  v.object({
    totalMin: totalHoursInput,
    nightMin: partHoursInput,
    highwayMin: partHoursInput,
    lessonMin: partHoursInput,
    badWeatherMin: partHoursInput,
    asOf: v.pipe(v.number(), v.transform(isoOfDay)),
  }),
  partsWithinTotal(),
);

type EarlierHours = v.InferInput<typeof earlierHoursSchema>;

export function earlierHoursOf(stored: BroughtForward | null, today: Day): EarlierHours {
  return {
    totalMin: hoursText(stored?.totalMin ?? 0),
    nightMin: hoursText(stored?.nightMin ?? 0),
    highwayMin: hoursText(stored?.highwayMin ?? 0),
    lessonMin: hoursText(stored?.lessonMin ?? 0),
    badWeatherMin: hoursText(stored?.badWeatherMin ?? 0),
    asOf: stored ? dayFromIso(stored.asOf) : today,
  };
}

/** The fields for hours brought forward, which the surrounding form holds under `earlier`. */
export function EarlierHoursFields({ requirement }: { requirement: Requirement }): ReactNode {
  const today = useToday();
  // A figure from a rule that no longer applies stays in sight, since it is still checked against the total.
  const stored = useSnapshot(({ settings }) => settings.broughtForward);
  const { value: asOf, onChange } = useController<{ earlier: EarlierHours }, 'earlier.asOf'>({
    name: 'earlier.asOf',
  }).field;
  const alreadyLogged = useSnapshot(
    ({ saved }) => saved.filter((session) => dayOfDrive(session) <= asOf).length,
  );

  return (
    <>
      <HoursField
        name="earlier.totalMin"
        label="Total hours"
        hint={
          requirement.lessonCredit
            ? 'As your old logbook counts them, with any lesson or course credit.'
            : 'With any course credit.'
        }
      />
      <FieldPair>
        <HoursField name="earlier.nightMin" label="Night hours" />
        <HoursField name="earlier.highwayMin" label="Highway hours" />
      </FieldPair>
      {(requirement.lessonCredit !== null || Boolean(stored?.lessonMin)) && (
        <HoursField
          name="earlier.lessonMin"
          label="Lesson hours"
          hint="Time really spent with an instructor, so that its credit isn’t given twice."
        />
      )}
      {(requirement.badWeatherHours > 0 || Boolean(stored?.badWeatherMin)) && (
        <HoursField name="earlier.badWeatherMin" label="Bad-weather hours" />
      )}
      <PickerField
        mode="date"
        label="As of"
        value={asOf}
        latest={today}
        onChange={onChange}
        hint={
          alreadyLogged > 0
            ? `Roadtally already counts ${counted(alreadyLogged, 'drive')} up to this date. Leave that time out.`
            : undefined
        }
      />
    </>
  );
}
