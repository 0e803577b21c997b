import type { Phase } from '../detection/types';
import type { Access } from '../device/permissions';
import type { Doubt, Source } from '../logbook/types';

export interface LiveDrive {
  sessionId: string;
  source: Source;
  startAt: number;
  distanceM: number;
  phase: Phase;
}

/** The one thing that most stands in detection's way, the gravest first. */
export type Health =
  | 'auto-detect-off'
  | 'services-off'
  | 'no-location'
  | 'approximate'
  | 'only-while-open'
  /** The phone refused to start location updates. */
  | 'not-running'
  /** Fixes stopped for days or lost their service, and none has come since. */
  | 'silent'
  | 'no-notifications'
  | 'no-motion'
  | 'ok';

/** What became of a drive. It holds no place. */
export interface Decision {
  sessionId: string;
  startAt: number;
  /** Minutes east of UTC at the start. */
  offsetMin: number;
  durationMin: number;
  outcome: 'logged' | 'stopped' | 'too-brief' | 'too-near' | Doubt;
}

/** What screens know of tracking. */
export interface TrackingStatus {
  access: Access;
  live: LiveDrive | null;
  health: Health;
  lastFixAt: number | null;
  /** The last few, newest first. */
  decisions: Decision[];
}
