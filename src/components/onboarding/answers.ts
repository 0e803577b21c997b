import { zodResolver } from '@hookform/resolvers/zod';
import { createContext } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useProvided } from '../../hooks/useApp';
import { useToday } from '../../hooks/useSnapshot';
import { nameInput } from '../../lib/logbook/inputs';
import type { Onboarding } from '../../lib/logbook/settings';
import { earlierHoursOf, earlierHoursSchema } from '../requirement/EarlierHoursFields';

const learnerSchema = z.discriminatedUnion('hasHours', [
  z.object({ learnerName: nameInput, hasHours: z.literal(true), earlier: earlierHoursSchema }),
  z.object({
    learnerName: nameInput,
    hasHours: z.literal(false),
    earlier: z.unknown().transform(() => null),
  }),
]);

type LearnerForm = UseFormReturn<z.input<typeof learnerSchema>, unknown, z.output<typeof learnerSchema>>;

/** What the steps have gathered. Nothing is stored until the last one. */
export interface Answers {
  answers: Onboarding;
  answer(more: Partial<Onboarding>): void;
  /** It outlives its step, so that going back loses nothing typed. */
  learnerForm: LearnerForm;
}

export const AnswersContext = createContext<Answers | null>(null);

export function useAnswers(): Answers {
  return useProvided(AnswersContext);
}

export function useLearnerForm(): LearnerForm {
  return useForm({
    resolver: zodResolver(learnerSchema),
    defaultValues: { learnerName: '', hasHours: false, earlier: earlierHoursOf(null, useToday()) },
  });
}
