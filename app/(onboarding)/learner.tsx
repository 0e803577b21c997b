import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { Button } from '../../src/components/common/Button';
import { RowGroup } from '../../src/components/common/Card';
import { ChoiceRow } from '../../src/components/common/ChoiceRow';
import { useAnswers } from '../../src/components/onboarding/answers';
import { Step } from '../../src/components/onboarding/Step';
import { EarlierHoursFields } from '../../src/components/requirement/EarlierHoursFields';
import { LearnerNameField } from '../../src/components/settings/LearnerNameField';
import { useApp } from '../../src/hooks/useApp';
import { useSettings } from '../../src/hooks/useLogbook';
import { requirementOf } from '../../src/lib/logbook/requirement';

export default function LearnerScreen(): ReactNode {
  const { haptics } = useApp().device;
  const { answers, answer, learnerForm: form } = useAnswers();
  const requirement = requirementOf({ requirementSet: answers.requirementSet, settings: useSettings() });
  const { field: hasHours } = useController({ control: form.control, name: 'hasHours' });
  const next = form.handleSubmit(({ learnerName, earlier }) => {
    answer({ learnerName, broughtForward: earlier });
    router.navigate('/permissions');
  }, haptics.refused);

  return (
    <FormProvider {...form}>
      <Step
        step={2}
        title="Who’s learning?"
        body="Your name goes at the top of the logbook that you export."
        footer={<Button label="Continue" onPress={next} />}
      >
        <LearnerNameField />
        <RowGroup>
          <ChoiceRow
            role="switch"
            title="I already have some hours"
            detail="From a paper logbook, another app or a course."
            checked={hasHours.value}
            onPress={() => hasHours.onChange(!hasHours.value)}
          />
        </RowGroup>
        {hasHours.value && <EarlierHoursFields requirement={requirement} />}
      </Step>
    </FormProvider>
  );
}
