import type { Context } from '../app/command';
import type { Outlook } from '../detection/types';
import type { Access } from '../device/permissions';
import type { StorageLevel } from '../storage/draft';
import type { TrackerState } from './trackerState';

/** How things stood before a command. */
export interface Baseline {
  tracker: TrackerState;
  storage: StorageLevel;
}

/** How things stand once it is committed. Sampling, notifications and health all follow from this. */
export interface Situation extends Context {
  before: Baseline;
  access: Access;
  outlook: Outlook;
}
