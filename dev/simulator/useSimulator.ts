import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useProvided } from '../../src/hooks/useApp';
import type { Memory } from './memory';
import type { Simulator, Status } from './simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  return useProvided(SimulatorContext);
}

export function useStatus<Part>(select: (status: Status) => Part): Part {
  return useStore(useSimulator().status, useShallow(select));
}

/** Like useState, for something that the simulator remembers. */
export function useRemembered<Key extends keyof Memory>(
  key: Key,
): [Memory[Key], (value: Memory[Key]) => void] {
  const { memory } = useSimulator();
  return [useStore(memory, (state) => state[key]), (value) => memory.setState({ [key]: value })];
}
