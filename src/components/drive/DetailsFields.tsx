import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useRequirement } from '../../hooks/useLogbook';
import { useSnapshot } from '../../hooks/useSnapshot';
import { nameInput, notesInput } from '../../lib/logbook/inputs';
import type { Details } from '../../lib/logbook/saving';
import { likelySupervisor } from '../../lib/logbook/supervisors';
import type { Session } from '../../lib/logbook/types';
import type { CountedTimeText } from '../../utils/countedTimeSentences';
import { Banner } from '../common/Banner';
import { Chip, ChipRow } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { Section } from '../common/Section';
import { FormField } from '../common/TextField';
import { SupervisorChoice } from './SupervisorChoice';

export const detailsSchema = v.object({
  supervisor: nameInput,
  notes: notesInput,
  lesson: v.boolean(),
  badWeather: v.boolean(),
});

/** `suggest` offers a supervisor to a drive that has none. The two marks are never carried over. */
export function useDetailsOf(session: Session | null, suggest: boolean): Details {
  const likely = useSnapshot(({ supervisors, saved }) => likelySupervisor(supervisors, saved));
  return {
    supervisor: session?.supervisorName || (suggest ? likely : ''),
    notes: session?.notes ?? '',
    lesson: session?.lesson ?? false,
    badWeather: session?.badWeather ?? false,
  };
}

/** The supervisor, the marks that the region counts, and notes. */
export function DetailsFields({ countedTime }: { countedTime: CountedTimeText | null }): ReactNode {
  const { lessonCredit, badWeatherHours } = useRequirement();
  const { field, fieldState } = useController<Details, 'supervisor'>({ name: 'supervisor' });
  // Rendered below the input that changes `countedTime` (times or lesson), so that input never shifts.
  const countedTimeBanner = countedTime && (
    <Banner tone="accent" icon="calculator-outline" {...countedTime} />
  );
  return (
    <>
      {!lessonCredit && countedTimeBanner}
      <Section title="Supervisor">
        <SupervisorChoice name={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        {(lessonCredit !== null || badWeatherHours > 0) && (
          <ChipRow label="This drive was">
            {lessonCredit && <Mark name="lesson" label="A lesson with an instructor" icon="school-outline" />}
            {badWeatherHours > 0 && <Mark name="badWeather" label="In bad weather" icon="rainy-outline" />}
          </ChipRow>
        )}
        {lessonCredit && countedTimeBanner}
      </Section>
      <Section title="Notes">
        <FormField name="notes" label="Notes" labelHidden multiline placeholder="What did you practise?" />
      </Section>
    </>
  );
}

interface MarkProps {
  name: 'lesson' | 'badWeather';
  label: string;
  icon: IconName;
}

function Mark({ name, label, icon }: MarkProps): ReactNode {
  const { value, onChange } = useController<Details, typeof name>({ name }).field;
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={value ? 'checkmark' : icon}
      selected={value}
      onPress={() => onChange(!value)}
    />
  );
}
