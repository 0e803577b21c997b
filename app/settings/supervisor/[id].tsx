import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Note } from '../../../src/components/common/Note';
import { FormField } from '../../../src/components/common/TextField';
import { FormPage } from '../../../src/components/settings/FormPage';
import { useSnapshot } from '../../../src/hooks/useSnapshot';
import { licenceInput, nameInput } from '../../../src/lib/logbook/inputs';
import { deleteSupervisor, editSupervisor } from '../../../src/lib/logbook/supervisors';

const schema = v.object({
  name: v.pipe(nameInput, v.nonEmpty('Enter a name.')),
  licence: licenceInput,
});

const QUESTION = {
  title: 'Delete this supervisor?',
  body: 'Past drives keep the name and licence number.',
  yes: 'Delete supervisor',
};

export default function SupervisorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const supervisor = useSnapshot(({ supervisors }) => supervisors.find((each) => each.id === id));
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { name: supervisor?.name ?? '', licence: supervisor?.licence ?? '' },
  });
  return (
    <FormPage
      title="Supervisor"
      form={form}
      command={(edit) => editSupervisor(id, edit)}
      removal={{ label: 'Delete', question: QUESTION, command: deleteSupervisor(id) }}
    >
      <FormField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormField
        name="licence"
        label="Licence number"
        hint="Optional. Some regions ask for it in the logbook."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Note>Changes here correct past drives too.</Note>
    </FormPage>
  );
}
