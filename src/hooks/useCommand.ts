import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { messageOf, Refusal, type Command } from '../lib/app/command';
import { STORAGE_FULL_MESSAGE } from '../lib/storage/errors';
import { useApp } from './useApp';
import { useOverlays, type ToastMessage } from './useOverlays';

export interface Feedback<Result> {
  haptic?: 'saved' | 'removed';
  toast?: ToastMessage | ((result: Result) => ToastMessage);
  /** Takes a refusal that names a field. Without it, the refusal is a toast. */
  onFieldError?(field: string, message: string): void;
}

/** Resolves to null if the command failed, once the user has been told why. */
export type Run = <Result>(
  command: Command<Result>,
  feedback?: Feedback<Result>,
) => Promise<{ result: Result } | null>;

const UNEXPECTED = 'That didn’t work. Please try again.';

/** Sends a command for the user, and tells them how it went. */
export function useCommand(): Run {
  const { send, device, published } = useApp();
  const { toast } = useOverlays();

  return useCallback(
    async (command, feedback = {}) => {
      function showFailure(text: string, undo?: ToastMessage['undo']): void {
        // It would cover the toast.
        Keyboard.dismiss();
        device.haptics.refused();
        toast({ text, failed: true, undo });
      }

      try {
        const result = await send(command);
        const message = typeof feedback.toast === 'function' ? feedback.toast(result) : feedback.toast;
        // The change is safe in memory, so the screen carries on.
        if (published.getState().snapshot?.storage === 'full')
          showFailure(STORAGE_FULL_MESSAGE, message?.undo);
        else {
          if (feedback.haptic) device.haptics[feedback.haptic]();
          if (message) toast(message);
        }
        return { result };
      } catch (error) {
        if (error instanceof Refusal && error.field && feedback.onFieldError) {
          device.haptics.refused();
          feedback.onFieldError(error.field, error.message);
        } else showFailure(messageOf(error, UNEXPECTED));
        return null;
      }
    },
    [send, device, published, toast],
  );
}
