import type { ReactNode } from 'react';
import { FormField } from '../common/TextField';

export function LearnerNameField(): ReactNode {
  return (
    <FormField
      name="learnerName"
      label="Learner’s name"
      placeholder="Full name"
      hint="Optional. Use the name on your learner licence."
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
}
