import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useLogbook';
import type { Preset } from '../../lib/logbook/presets';
import { rulesOf } from '../../lib/logbook/requirement';
import { setPreferences } from '../../lib/logbook/settings';
import { ruleSentence } from '../../utils/requirementSentences';
import { toggled } from '../../utils/toggled';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function RuleSwitches({ preset }: { preset: Preset }): ReactNode {
  const { rulesOff } = useSettings();
  const run = useCommand();
  const rules = rulesOf(preset);
  if (rules.length === 0) return null;
  return (
    <Section
      title="Region rules"
      note="Rules change. Switching one off changes how hours add up, and never a drive."
    >
      <RowGroup>
        {rules.map((rule) => (
          <ChoiceRow
            key={rule}
            role="switch"
            title={ruleSentence(rule, preset)}
            checked={!rulesOff.includes(rule)}
            onPress={() => run(setPreferences({ rulesOff: toggled(rulesOff, rule) }))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PresetSource({ preset: { source, officialForm } }: { preset: Preset }): ReactNode {
  const { device } = useApp();
  const kind = source.kind.endsWith('copy') ? source.kind : `${source.kind} source`;
  return (
    <Section title="Source" note="Check the current rules with your licensing authority before your test.">
      <RowGroup>
        <Row
          role="link"
          title={source.title}
          detail={`From a ${kind}, ${source.dated ? `dated ${source.dated}` : 'undated'}`}
          onPress={() => device.openUrl(source.url)}
        />
        {officialForm && <Row title="Official form" detail={officialForm} />}
      </RowGroup>
    </Section>
  );
}
