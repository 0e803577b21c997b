import type { Phase } from '../detection/types';
import type { Access } from '../device/permissions';
import type { Source } from '../logbook/types';

export interface LiveDrive {
  sessionId: string;
  source: Source;
  startAt: number;
  distanceM: number;
  phase: Phase;
}

/** What screens know of tracking. */
export interface TrackingStatus {
  access: Access;
  live: LiveDrive | null;
}
