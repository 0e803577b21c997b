import { createContext } from 'react';
import { useProvided, type PickerRequest } from './useApp';

export interface ToastMessage {
  text: string;
  failed?: boolean;
  /** The removed sessions that the Undo button passes to `restore`, latest removal first. */
  undo?: { ids: string[]; restore(ids: string[]): unknown };
}

export interface Question {
  title: string;
  body: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

/** What the root layout can show over any screen. */
export interface Overlays {
  toast(message: ToastMessage): void;
  confirm(question: Question): Promise<boolean>;
  pick(request: PickerRequest): Promise<number | null>;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useProvided(OverlayContext);
}
