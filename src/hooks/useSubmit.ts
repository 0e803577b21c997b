import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { Command } from '../lib/app/command';
import { useApp } from './useApp';
import { useCommand } from './useCommand';

export interface Submission<Output> {
  /** It may ask a last question first. Null calls the submission off. */
  command(values: Output): Command<unknown> | Promise<Command<unknown> | null>;
  toast?: string;
  onDone(): void;
}

/** Checks a form and sends its command. Each error goes beside its field, and what was typed stays. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { command, toast, onDone }: Submission<Output>,
): () => Promise<void> {
  const { haptics } = useApp().device;
  const run = useCommand();

  async function send(values: Output): Promise<void> {
    const chosen = await command(values);
    if (!chosen) return;
    const sent = await run(chosen, {
      haptic: 'saved',
      toast: toast ? { text: toast } : undefined,
      onFieldError: (field, message) => form.setError(field as Path<Input>, { message }),
    });
    if (sent) onDone();
  }

  return async () => {
    await form.handleSubmit(send, haptics.refused)();
  };
}
