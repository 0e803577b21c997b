import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Snapshot } from '../lib/app/publisher';
import { dayOf, type Day } from '../utils/localTime';
import { useApp } from './useApp';

/** Reads part of the published snapshot. The root mounts no screen before there is one. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  return useStore(
    useApp().published,
    useShallow(({ snapshot }) => select(snapshot as Snapshot)),
  );
}

export function useToday(): Day {
  const { clock } = useApp().device;
  return useSnapshot(({ now }) => dayOf(now, clock.utcOffsetMin(now)));
}
