import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useApp } from '../../hooks/useApp';
import { CUSTOM_SET } from '../../lib/logbook/defaults';
import { isCountry, presetById, type Country, type Preset } from '../../lib/logbook/presets';
import { ChipChoice } from '../common/Chip';
import { FieldPair } from '../common/Field';
import { ChosenRegion } from './ChosenRegion';
import { HoursField } from './HoursField';
import { RegionList } from './RegionList';
import type { TargetValues } from './targetForm';

const PLACES: { value: Country | 'custom'; label: string }[] = [
  { value: 'AU', label: 'Australia' },
  { value: 'US', label: 'US' },
  { value: 'GB', label: 'UK' },
  { value: 'custom', label: 'Custom' },
];

/** The choice of a region's preset or of custom hours. */
export function TargetFields(): ReactNode {
  const { field, fieldState } = useController<TargetValues, 'setId'>({ name: 'setId' });
  const preset = presetById(field.value);
  const custom = field.value === CUSTOM_SET.id;
  const home = useApp().device.locale().country;
  const [country, setCountry] = useState<Country>(preset?.country ?? (isCountry(home) ? home : 'AU'));

  function choosePlace(place: Country | 'custom'): void {
    if (place === 'custom') return field.onChange(CUSTOM_SET.id);
    setCountry(place);
    field.onChange('');
  }

  function chooseRegion(chosen: Preset): void {
    setCountry(chosen.country);
    field.onChange(chosen.id);
  }

  return (
    <>
      <ChipChoice
        fill
        label="Country"
        options={PLACES}
        value={custom ? 'custom' : country}
        onChange={choosePlace}
      />
      {preset && <ChosenRegion preset={preset} onChoose={field.onChange} />}
      {!preset && !custom && (
        <RegionList
          key={country}
          country={country}
          onChoose={chooseRegion}
          error={fieldState.error?.message}
        />
      )}
      {custom && (
        <>
          <HoursField
            name="totalMin"
            label="Total hours"
            hint="Night and highway hours are part of the total."
          />
          <FieldPair>
            <HoursField name="nightMin" label="Night hours" />
            <HoursField name="highwayMin" label="Highway hours" />
          </FieldPair>
        </>
      )}
    </>
  );
}
