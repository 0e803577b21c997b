import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useProvided } from '../../src/hooks/useApp';
import { dayOf } from '../../src/utils/localTime';
import type { Memory } from './memory';
import type { Simulator } from './simulator';
import type { Status } from './status';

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

export function useBusy(): boolean {
  return useStatus(({ job }) => job !== null);
}

/** The phone's clock, as its locale writes it. */
export function useClock(): { time: string; date: string } {
  const { formats, zone } = useSimulator();
  return useStatus(({ now }) => {
    const today = dayOf(now, zone(now));
    return {
      time: formats.time(now, zone(now)),
      date: `${formats.weekday(today)} ${formats.dayAndMonth(today)}`,
    };
  });
}
