import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../src/components/common/Button';
import { useAnswers } from '../../src/components/onboarding/answers';
import { Brand } from '../../src/components/onboarding/Brand';
import { Step } from '../../src/components/onboarding/Step';
import { TargetFields } from '../../src/components/requirement/TargetFields';
import { NO_TARGET, targetSchema } from '../../src/components/requirement/targetForm';
import { useApp } from '../../src/hooks/useApp';

export default function WelcomeScreen(): ReactNode {
  const { haptics } = useApp().device;
  const { answer } = useAnswers();
  const form = useForm({ resolver: standardSchemaResolver(targetSchema), defaultValues: NO_TARGET });
  const next = form.handleSubmit((requirementSet) => {
    answer({ requirementSet });
    router.navigate('/learner');
  }, haptics.refused);

  return (
    <FormProvider {...form}>
      <Step
        step={1}
        lead={<Brand />}
        title="Where are you learning?"
        body="This sets the hours you need."
        footer={
          <>
            <Button label="Continue" onPress={next} />
            <Button kind="quiet" label="Restore a backup" onPress={() => router.navigate('/restore')} />
          </>
        }
      >
        <TargetFields />
      </Step>
    </FormProvider>
  );
}
