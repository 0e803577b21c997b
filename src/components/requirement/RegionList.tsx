import { useState, type ReactNode } from 'react';
import { COUNTRIES, regionsOf, searchRegions, type Country, type Preset } from '../../lib/logbook/presets';
import { presetSentence } from '../../utils/requirementSentences';
import { RowGroup } from '../common/Card';
import { Note } from '../common/Note';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';

interface Props {
  country: Country;
  onChoose(preset: Preset): void;
  error?: string;
}

/** A country's regions. A search looks in every country. */
export function RegionList({ country, onChoose, error }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const regions = search.trim() === '' ? regionsOf(country) : searchRegions(search);
  const describe = (preset: Preset): string =>
    preset.country === country
      ? presetSentence(preset)
      : `${COUNTRIES[preset.country].name} · ${presetSentence(preset)}`;

  return (
    <>
      <TextField
        label="Search regions"
        labelHidden
        placeholder="Search regions"
        inputMode="search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
        error={error}
      />
      {regions.length === 0 ? (
        <Note>No region matches. Choose Custom to set your own hours.</Note>
      ) : (
        <RowGroup>
          {regions.map((preset) => (
            <Row
              key={preset.id}
              title={preset.label}
              detail={describe(preset)}
              onPress={() => onChoose(preset)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
