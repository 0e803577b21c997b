import { z } from 'zod';
import { CUSTOM_SET } from '../../lib/logbook/defaults';
import { partHoursInput, partsWithinTotal, totalHoursInput } from '../../lib/logbook/inputs';
import { presetById, type Preset } from '../../lib/logbook/presets';
import { setOfPreset } from '../../lib/logbook/requirement';
import type { RequirementSet } from '../../lib/logbook/types';
import { hoursText } from './HoursField';

export interface TargetValues {
  /** A preset's id, the custom set's, or empty before a choice. */
  setId: string;
  totalMin: string;
  nightMin: string;
  highwayMin: string;
}

export const NO_TARGET: TargetValues = { setId: '', totalMin: '', nightMin: '', highwayMin: '' };

export function targetValuesOf({ id, totalHours, nightHours, highwayHours }: RequirementSet): TargetValues {
  const [totalMin, nightMin, highwayMin] = [totalHours, nightHours, highwayHours].map((hours) =>
    hoursText(Math.round(hours * 600) / 10),
  );
  return { setId: id, totalMin, nightMin, highwayMin };
}

const customSchema = z
  .object({ totalMin: totalHoursInput, nightMin: partHoursInput, highwayMin: partHoursInput })
  .superRefine(partsWithinTotal)
  .transform(({ totalMin, nightMin, highwayMin }) => ({
    ...CUSTOM_SET,
    totalHours: totalMin / 60,
    nightHours: nightMin / 60,
    highwayHours: highwayMin / 60,
  }));

function presetSchema(preset: Preset): z.ZodType<RequirementSet> {
  if (preset.totalHours !== null) return z.unknown().transform(() => setOfPreset(preset, 0));
  return z
    .object({ totalMin: totalHoursInput })
    .transform(({ totalMin }) => setOfPreset(preset, totalMin / 60));
}

/** Which fields count depends on the choice, so a figure left in a hidden field blocks nothing. */
export const targetSchema = z.custom<TargetValues>().transform((values, context): RequirementSet => {
  const preset = presetById(values.setId);
  if (!preset && values.setId !== CUSTOM_SET.id) {
    context.addIssue({
      code: 'custom',
      path: ['setId'],
      message: 'Choose where you’re learning, or Custom.',
    });
    return z.NEVER;
  }
  const { data, error } = (preset ? presetSchema(preset) : customSchema).safeParse(values);
  for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
  return data ?? z.NEVER;
});
