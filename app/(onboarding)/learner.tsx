import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../src/components/common/Button';
import { RowGroup } from '../../src/components/common/Card';
import { ChoiceRow } from '../../src/components/common/ChoiceRow';
import { useAnswers } from '../../src/components/onboarding/answers';
import { Step } from '../../src/components/onboarding/Step';
import {
  EarlierHoursFields,
  earlierHoursOf,
  earlierHoursSchema,
} from '../../src/components/requirement/EarlierHoursFields';
import { LearnerNameField } from '../../src/components/settings/LearnerNameField';
import { useApp } from '../../src/hooks/useApp';
import { useSettings } from '../../src/hooks/useLogbook';
import { useToday } from '../../src/hooks/useSnapshot';
import { nameInput } from '../../src/lib/logbook/inputs';
import { requirementOf } from '../../src/lib/logbook/requirement';

const ignored = z.unknown().transform(() => null);

export default function LearnerScreen(): ReactNode {
  const { haptics } = useApp().device;
  const { answers, answer } = useAnswers();
  const requirement = requirementOf({ requirementSet: answers.requirementSet, settings: useSettings() });
  const [hasHours, setHasHours] = useState(answers.broughtForward !== null);
  const form = useForm({
    resolver: zodResolver(
      z.object({ learnerName: nameInput, earlier: hasHours ? earlierHoursSchema : ignored }),
    ),
    defaultValues: {
      learnerName: answers.learnerName,
      earlier: earlierHoursOf(answers.broughtForward, useToday()),
    },
  });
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
            checked={hasHours}
            onPress={() => setHasHours(!hasHours)}
          />
        </RowGroup>
        {hasHours && <EarlierHoursFields requirement={requirement} />}
      </Step>
    </FormProvider>
  );
}
