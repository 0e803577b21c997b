import type { Activity } from '../detection/types';

export type Sampling = 'off' | 'resting' | 'dense';

export interface LocationSource {
  setSampling(sampling: Sampling): Promise<void>;
  /** Returns a function that unsubscribes. */
  watchMotion(listener: (activity: Activity) => void): () => void;
}
