import type { ReactNode } from 'react';
import { variantsOf, type Preset } from '../../lib/logbook/presets';
import { nightWindowOf, rulesOf } from '../../lib/logbook/requirement';
import { nightWindowWords, presetSentence, ruleSentence } from '../../utils/requirementSentences';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Note } from '../common/Note';
import { Caveats } from './Caveats';
import { HoursField } from './HoursField';

interface Props {
  preset: Preset;
  /** An empty id goes back to the list. */
  onChoose(id: string): void;
}

export function ChosenRegion({ preset, onChoose }: Props): ReactNode {
  const nightWindow = nightWindowOf(preset);
  return (
    <>
      <Banner
        tone="accent"
        icon="location-outline"
        title={preset.label}
        value="Change"
        valueColor="accent"
        onPress={() => onChoose('')}
      />
      <RowGroup role="radiogroup" aria-label="Which applies to you">
        {variantsOf(preset.region).map((variant) => (
          <ChoiceRow
            key={variant.id}
            role="radio"
            title={variant.appliesTo}
            detail={presetSentence(variant)}
            checked={variant === preset}
            onPress={() => onChoose(variant.id)}
          />
        ))}
      </RowGroup>
      {preset.totalHours === null && (
        <HoursField name="totalMin" label="Total hours" hint="Choose a target of your own." />
      )}
      {rulesOf(preset).map((rule) => (
        <Note key={rule} icon="calculator-outline">{`${ruleSentence(rule, preset)}.`}</Note>
      ))}
      {nightWindow && <Note icon="moon-outline">{`Night is from ${nightWindowWords(nightWindow)}.`}</Note>}
      <Caveats preset={preset} />
    </>
  );
}
