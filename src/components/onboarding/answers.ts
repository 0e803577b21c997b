import { createContext } from 'react';
import { useProvided } from '../../hooks/useApp';
import type { Onboarding } from '../../lib/logbook/settings';

/** What the steps have gathered. Nothing is stored until the last one. */
export interface Answers {
  answers: Onboarding;
  answer(more: Partial<Onboarding>): void;
}

export const AnswersContext = createContext<Answers | null>(null);

export function useAnswers(): Answers {
  return useProvided(AnswersContext);
}
