import { Stack } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { AnswersContext, type Answers } from '../../src/components/onboarding/answers';
import { CUSTOM_SET } from '../../src/lib/logbook/defaults';
import type { Onboarding } from '../../src/lib/logbook/settings';

const UNANSWERED: Onboarding = { requirementSet: CUSTOM_SET, learnerName: '', broughtForward: null };

export default function OnboardingLayout(): ReactNode {
  const [answers, setAnswers] = useState(UNANSWERED);
  const value = useMemo<Answers>(
    () => ({ answers, answer: (more) => setAnswers({ ...answers, ...more }) }),
    [answers],
  );
  return (
    <AnswersContext value={value}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="welcome" />
      </Stack>
    </AnswersContext>
  );
}
