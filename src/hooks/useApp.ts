import { createContext, useContext, type ComponentType, type Context } from 'react';
import type { App } from '../lib/app/createApp';
import type { DateFormats } from '../utils/format';

export interface PickerRequest {
  label: string;
  /** A date's value is a Day, and a time's is a minute of the day. */
  mode: 'date' | 'time';
  value: number;
  latest?: number;
}

export interface PickerProps extends PickerRequest {
  /** Null when the user backed out. */
  onDone(value: number | null): void;
}

/** The parts of the interface that belong to the phone, handed in by the entry point. */
export interface Controls {
  /** Mounted over the app for as long as a date or time is being picked. */
  Picker: ComponentType<PickerProps>;
  useTextScale(): number;
  /** Takes over Android's back button. Returns a function that gives it back. */
  onBackButton(handler: () => void): () => void;
}

export interface Surroundings extends App {
  controls: Controls;
  formats: DateFormats;
}

export const AppContext = createContext<Surroundings | null>(null);
export const TextScaleContext = createContext(1);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('A screen was mounted outside its provider');
  return value;
}

export function useApp(): Surroundings {
  return useProvided(AppContext);
}

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** From this size on, things that sit side by side are stacked. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
