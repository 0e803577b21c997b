import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Figures } from '../../lib/logbook/measure';
import type { Session } from '../../lib/logbook/types';
import { Button } from '../common/Button';
import { FieldPair } from '../common/Field';
import { Section } from '../common/Section';
import { FormField } from '../common/TextField';

const NO_OVERRIDES = { nightMin: '', highwayMin: '' };

type Values = { overrides: typeof NO_OVERRIDES };

/** Only a figure that differs from the computed one was typed. The other goes on following the times. */
export function overridesOf(session: Session | null, computed: Figures): Values['overrides'] {
  if (!session?.overridden) return NO_OVERRIDES;
  const typed = (field: keyof Values['overrides']): string =>
    session[field] === computed[field] ? '' : String(session[field]);
  return { nightMin: typed('nightMin'), highwayMin: typed('highwayMin') };
}

/** An empty field shows the computed minutes, and leaves them in force. */
export function OverrideFields({ computed }: { computed: Figures }): ReactNode {
  const { setValue } = useFormContext<Values>();
  const { nightMin, highwayMin } = useWatch<Values, 'overrides'>({ name: 'overrides' });
  const overridden = nightMin !== '' || highwayMin !== '';

  return (
    <Section
      title="Night and highway"
      note={overridden ? undefined : 'Worked out for you. Type over a figure to correct it.'}
    >
      <FieldPair>
        <FormField
          name="overrides.nightMin"
          label="Night minutes"
          inputMode="decimal"
          placeholder={String(computed.nightMin)}
        />
        <FormField
          name="overrides.highwayMin"
          label="Highway minutes"
          inputMode="decimal"
          placeholder={String(computed.highwayMin)}
        />
      </FieldPair>
      {overridden && (
        <Button
          kind="secondary"
          small
          icon="refresh-outline"
          label={`Use the computed ${computed.nightMin} and ${computed.highwayMin}`}
          onPress={() => setValue('overrides', NO_OVERRIDES, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </Section>
  );
}
