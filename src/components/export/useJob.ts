import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { messageOf } from '../../lib/app/command';
import type { OnProgress } from '../../utils/inBatches';

/** Work that can take a while, and whose failure stays on the screen. */
export interface Job {
  busy: boolean;
  /** Null until the work turns out to be long. It is a store, so that each step redraws only the bar. */
  percent: StoreApi<number | null>;
  problem: string | null;
  /** `otherwise` is said of a failure that has no message for the user. */
  start(work: (onProgress: OnProgress) => Promise<void>, otherwise: string): Promise<void>;
}

export function useJob(): Job {
  const { haptics } = useApp().device;
  const [busy, setBusy] = useState(false);
  const [percent] = useState(() => createStore<number | null>(() => null));
  const [problem, setProblem] = useState<string | null>(null);

  return {
    busy,
    percent,
    problem,
    async start(work, otherwise) {
      setBusy(true);
      setProblem(null);
      try {
        await work((fraction) => percent.setState(Math.floor(fraction * 20) * 5));
      } catch (error) {
        haptics.refused();
        setProblem(messageOf(error, otherwise));
      }
      setBusy(false);
      percent.setState(null);
    },
  };
}
