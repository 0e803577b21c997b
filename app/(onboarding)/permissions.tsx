import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswers } from '../../src/components/onboarding/answers';
import { PermissionStep } from '../../src/components/onboarding/PermissionStep';
import { useCommand } from '../../src/hooks/useCommand';
import { finishOnboarding } from '../../src/lib/logbook/settings';

export default function PermissionsScreen(): ReactNode {
  const { answers } = useAnswers();
  const run = useCommand();
  if (answers.requirementSet.totalHours === 0) return <Redirect href="/welcome" />;
  return <PermissionStep onFinish={() => run(finishOnboarding(answers), { haptic: 'saved' })} />;
}
