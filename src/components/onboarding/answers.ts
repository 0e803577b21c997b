import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createContext } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useProvided } from '../../hooks/useApp';
import { useToday } from '../../hooks/useSnapshot';
import { nameInput } from '../../lib/logbook/inputs';
import type { Onboarding } from '../../lib/logbook/settings';
import { earlierHoursOf, earlierHoursSchema } from '../requirement/EarlierHoursFields';

const learnerSchema = v.variant('hasHours', [
  v.object({ learnerName: nameInput, hasHours: v.literal(true), earlier: earlierHoursSchema }),
  v.object({
    learnerName: nameInput,
    hasHours: v.literal(false),
    earlier: v.pipe(
      v.unknown(),
      v.transform(() => null),
    ),
  }),
]);

type LearnerForm = UseFormReturn<
  v.InferInput<typeof learnerSchema>,
  unknown,
  v.InferOutput<typeof learnerSchema>
>;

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
    resolver: standardSchemaResolver(learnerSchema),
    defaultValues: { learnerName: '', hasHours: false, earlier: earlierHoursOf(null, useToday()) },
  });
}
