import type { Position } from '../conditions/geo';
import { IDLE_DETECTOR, type DetectorState } from '../detection/detector';
import type { Source } from '../logbook/types';
import type { Decision } from './status';

/** The last delivery of fixes. */
export interface Heartbeat {
  at: number;
  uptime: number;
  /** To about a kilometre. */
  place: Position;
  /** When `place` last changed, or 0 if it never has. */
  movedAt: number;
}

/** The session that the detector's open drive is written to. */
export interface Recording {
  sessionId: string;
  source: Source;
  /** Later than the drive's own start when the first part of it has already been dealt with. */
  startAt: number;
  /** The session's first point, to about a kilometre. Null until it has one. */
  startPlace: Position | null;
}

export interface TrackerState {
  detector: DetectorState;
  recording: Recording | null;
  /** Newest first. */
  decisions: Decision[];
  heartbeat: Heartbeat | null;
  /** When the app was last on screen, to within an hour. */
  openedAt: number;
  /** Android is delivering fixes without the service that keeps them frequent. */
  serviceLost: boolean;
}

export const IDLE_TRACKER: TrackerState = {
  detector: IDLE_DETECTOR,
  recording: null,
  decisions: [],
  heartbeat: null,
  openedAt: 0,
  serviceLost: false,
};
