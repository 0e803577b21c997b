import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useCommand } from '../../hooks/useCommand';
import { useLeave } from '../../hooks/useLeave';
import { useOverlays, type Question } from '../../hooks/useOverlays';
import { useSubmit, type Submission } from '../../hooks/useSubmit';
import type { Command } from '../../lib/app/command';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { PageHeader } from '../common/ScreenHeader';

interface Props<Input extends FieldValues, Output> extends Pick<Submission<Output>, 'command'> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Offers to take away the thing that the page edits. */
  removal?: { label: string; question: Question; command: Command };
  children: ReactNode;
}

/** A page of Settings that edits one thing and then goes back. */
export function FormPage<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactNode {
  const { title, form, command, removal, children } = props;
  const { confirm } = useOverlays();
  const run = useCommand();
  const leave = useLeave(useFormState({ control: form.control }).isDirty);
  const save = useSubmit(form, { command, onDone: leave });

  async function remove(): Promise<void> {
    if (!removal || !(await confirm({ ...removal.question, destructive: true }))) return;
    if (await run(removal.command, { haptic: 'removed' })) leave();
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <PageHeader
            title={title}
            action={removal && <Button kind="quietDanger" label={removal.label} onPress={remove} />}
          />
        }
        footer={<Button label="Save" onPress={save} />}
      >
        {children}
      </Screen>
    </FormProvider>
  );
}
