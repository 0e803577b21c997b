import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { FormPage } from '../../src/components/settings/FormPage';
import { LearnerNameField } from '../../src/components/settings/LearnerNameField';
import { useSettings } from '../../src/hooks/useLogbook';
import { nameInput } from '../../src/lib/logbook/inputs';
import { setPreferences } from '../../src/lib/logbook/settings';

const schema = v.object({ learnerName: nameInput });

export default function NameScreen(): ReactNode {
  const { learnerName } = useSettings();
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues: { learnerName } });
  return (
    <FormPage title="Learner" form={form} command={setPreferences}>
      <LearnerNameField />
    </FormPage>
  );
}
