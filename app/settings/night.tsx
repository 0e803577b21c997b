import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { RowGroup } from '../../src/components/common/Card';
import { ChoiceRow } from '../../src/components/common/ChoiceRow';
import { FieldPair } from '../../src/components/common/Field';
import { PickerField } from '../../src/components/common/PickerField';
import { Text } from '../../src/components/common/Text';
import { FormPage } from '../../src/components/settings/FormPage';
import { useRecountQuestion } from '../../src/components/settings/useRecountQuestion';
import { useRequirement, useSettings } from '../../src/hooks/useLogbook';
import type { Command } from '../../src/lib/app/command';
import { nightWindowOf } from '../../src/lib/logbook/requirement';
import { defineNight, type NightDefinition } from '../../src/lib/logbook/settings';
import type { NightMode } from '../../src/lib/logbook/types';
import { isoOfMinute, minuteFromIso } from '../../src/utils/localTime';
import { nightWindowWords } from '../../src/utils/requirementSentences';

export default function NightScreen(): ReactNode {
  const settings = useSettings();
  const { preset, label } = useRequirement();
  const askToRecount = useRecountQuestion();
  const { nightMode, nightStart, nightEnd } = settings;
  const regionWindow = nightWindowOf(preset);
  const nightWindow = regionWindow ?? settings.nightWindow;
  const form = useForm({ defaultValues: { nightMode, nightStart, nightEnd, nightWindow } });
  const { field: mode } = useController({ control: form.control, name: 'nightMode' });

  async function define(values: NightDefinition): Promise<Command | null> {
    // Hours that are no longer showing are not saved.
    const night = values.nightMode === 'fixed' ? values : { nightMode: values.nightMode, nightWindow };
    return (await askToRecount(night)) ? defineNight(night) : null;
  }

  const choice = (value: NightMode, title: string, detail: string): ReactNode => (
    <ChoiceRow
      role="radio"
      title={title}
      detail={detail}
      checked={mode.value === value}
      onPress={() => mode.onChange(value)}
    />
  );
  const hour = (name: 'nightStart' | 'nightEnd', fieldLabel: string): ReactNode => (
    <Controller
      name={name}
      render={({ field, fieldState }) => (
        <PickerField
          mode="time"
          label={fieldLabel}
          value={minuteFromIso(field.value)}
          onChange={(minute) => field.onChange(isoOfMinute(minute))}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <FormPage title="Night" form={form} command={define}>
      <Text color="secondary">Which minutes count as night driving?</Text>
      <RowGroup role="radiogroup" aria-label="Night">
        {choice('solar', 'Sunset to sunrise', 'Worked out on the phone, for where each drive starts')}
        {(regionWindow !== null || nightMode === 'region') &&
          choice(
            'region',
            regionWindow ? `As ${label} defines it` : 'As your last region defined it',
            `From ${nightWindowWords(nightWindow)}`,
          )}
        {choice('fixed', 'Fixed hours', 'The same times all year')}
      </RowGroup>
      {mode.value === 'fixed' && (
        <FieldPair>
          {hour('nightStart', 'From')}
          {hour('nightEnd', 'Until')}
        </FieldPair>
      )}
    </FormPage>
  );
}
