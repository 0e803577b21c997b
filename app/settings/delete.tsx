import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { FormField } from '../../src/components/common/TextField';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useSubmit } from '../../src/hooks/useSubmit';
import { deleteAllData } from '../../src/lib/tracking/commands';
import { counted } from '../../src/utils/format';

const schema = v.object({
  word: v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^DELETE$/i, 'That isn’t the word DELETE, so nothing was deleted.'),
  ),
});

export default function DeleteScreen(): ReactNode {
  const drives = useSnapshot(({ saved, pending }) => saved.length + pending.length);
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues: { word: '' } });
  const erase = useSubmit(form, {
    command: deleteAllData,
    toast: 'All data deleted',
    onDone: Keyboard.dismiss,
  });
  return (
    <FormProvider {...form}>
      <Screen
        header={<PageHeader title="Delete all data" />}
        footer={<Button kind="danger" label="Delete everything" onPress={erase} />}
      >
        <Banner
          tone="danger"
          icon="warning-outline"
          title="This can’t be undone"
          detail={`It removes ${counted(drives, 'drive')}, your supervisors and your settings from this phone.`}
        />
        <Button
          kind="secondary"
          small
          icon="save-outline"
          label="Make a backup first"
          onPress={() => router.navigate('/settings/backup')}
        />
        <FormField
          name="word"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Screen>
    </FormProvider>
  );
}
