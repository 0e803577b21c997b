import * as v from 'valibot';
import { CUSTOM_SET } from '../../lib/logbook/defaults';
import { partHoursInput, partsWithinTotal, totalHoursInput } from '../../lib/logbook/inputs';
import { presetById } from '../../lib/logbook/presets';
import { setOfPreset } from '../../lib/logbook/requirement';
import type { RequirementSet } from '../../lib/logbook/types';
import { hoursText } from './HoursField';

const isChoice = (setId: string): boolean => setId === CUSTOM_SET.id || presetById(setId) !== null;

const typed = v.object({
  /** A preset's id, the custom set's, or empty before a choice. */
  setId: v.pipe(v.string(), v.check(isChoice, 'Choose where you’re learning, or Custom.')),
  totalMin: v.string(),
  nightMin: v.string(),
  highwayMin: v.string(),
});

export type TargetValues = v.InferInput<typeof typed>;

export const NO_TARGET: TargetValues = { setId: '', totalMin: '', nightMin: '', highwayMin: '' };

export function targetValuesOf({ id, totalHours, nightHours, highwayHours }: RequirementSet): TargetValues {
  const [totalMin, nightMin, highwayMin] = [totalHours, nightHours, highwayHours].map((hours) =>
    hoursText(Math.round(hours * 600) / 10),
  );
  return { setId: id, totalMin, nightMin, highwayMin };
}

const customSchema = v.pipe(
  v.object({
    ...typed.entries,
    totalMin: totalHoursInput,
    nightMin: partHoursInput,
    highwayMin: partHoursInput,
  }),
  partsWithinTotal(),
  v.transform(({ totalMin, nightMin, highwayMin }): RequirementSet => ({
    ...CUSTOM_SET,
    totalHours: totalMin / 60,
    nightHours: nightMin / 60,
    highwayHours: highwayMin / 60,
  })),
);

/** Which fields count depends on the choice, so a figure left in a hidden field blocks nothing. */
function schemaFor({ setId }: TargetValues): v.GenericSchema<TargetValues, RequirementSet> {
  const preset = presetById(setId);
  if (!preset) return customSchema;
  if (preset.totalHours !== null)
    return v.pipe(
      typed,
      v.transform(() => setOfPreset(preset, 0)),
    );
  return v.pipe(
    v.object({ ...typed.entries, totalMin: totalHoursInput }),
    v.transform(({ totalMin }) => setOfPreset(preset, totalMin / 60)),
  );
}

export const targetSchema = v.pipe(
  typed,
  v.lazy((values) => schemaFor(values as TargetValues)),
);
