import type { ReactNode } from 'react';
import { FormField } from '../common/TextField';

export function LearnerNameField(): ReactNode {
  return (
    <FormField
      name="learnerName"
      label="Learner’s name"
      placeholder="As on your learner licence"
      hint="Optional."
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
}
