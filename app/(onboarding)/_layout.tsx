import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AnswersContext, useLearnerForm } from '../../src/components/onboarding/answers';
import { CUSTOM_SET } from '../../src/lib/logbook/defaults';
import type { Onboarding } from '../../src/lib/logbook/settings';

const UNANSWERED: Onboarding = { requirementSet: CUSTOM_SET, learnerName: '', broughtForward: null };

export default function OnboardingLayout(): ReactNode {
  const [answers, setAnswers] = useState(UNANSWERED);
  const answer = (more: Partial<Onboarding>): void => setAnswers({ ...answers, ...more });
  return (
    <AnswersContext value={{ answers, answer, learnerForm: useLearnerForm() }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="welcome" />
      </Stack>
    </AnswersContext>
  );
}
