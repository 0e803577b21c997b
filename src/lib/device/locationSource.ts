import type { Activity, Fix } from '../detection/types';
import type { Access } from './permissions';

export type Sampling = 'resting' | 'dense';

/** Each call settles once its news is stored, since the process may end straight after. */
export interface LocationListener {
  onFixes(fixes: Fix[]): Promise<void>;
  onActivity(activity: Activity): Promise<void>;
}

export interface LocationSource {
  /** Must be called as the process starts: the system drops a task that wakes it and finds no listener. */
  listen(listener: LocationListener): void;
  /** Starts fixes and motion reports, or changes their rate. It can be repeated. */
  start(sampling: Sampling, access: Access): Promise<void>;
  stop(): Promise<void>;
  /** Whether Android's location service has no notification showing. The user may have swiped it away. */
  serviceSeemsDown(): Promise<boolean>;
  /** Whether a distance filter is active, so that each fix implies that the phone has moved. */
  reportsOnlyMovement(): Promise<boolean>;
}
