import type { Position, Span, TrackPoint } from '../conditions/geo';

/** A location as the phone reported it, dirt included. */
export interface Fix extends Position {
  t: number;
  speedMps: number | null;
  accuracyM: number | null;
}

export type ActivityKind = 'automotive' | 'cycling' | 'walking' | 'running' | 'stationary' | 'unknown';

export interface Activity {
  t: number;
  kind: ActivityKind;
  /** From 0 to 100. */
  confidence: number;
}

export type Phase = 'idle' | 'candidate' | 'driving' | 'stopping';

/** `now` is the phone's clock when the input arrived, which can be well after a fix's own time. */
export type DetectorInput = { now: number } & (
  | { kind: 'fixes'; fixes: readonly Fix[] }
  | { kind: 'activity'; activity: Activity }
  /** Time has passed with no news. */
  | { kind: 'tick' }
  /** The user started a drive. */
  | { kind: 'start' }
  /** The user stopped the drive. */
  | { kind: 'stop' }
);

export type TrackDoubt = 'bicycle' | 'left-running';

export type DetectorEvent =
  | { kind: 'started'; startAt: number }
  /** The drive that silence ended turns out to go on. */
  | { kind: 'resumed'; endedAt: number }
  /** More of the open drive's track: cleaned, in order, thinned, and each point given once. */
  | { kind: 'points'; points: TrackPoint[] }
  | ({ kind: 'ended'; doubt: TrackDoubt | null } & Span)
  /** The open drive was too short to keep. */
  | ({ kind: 'dropped'; reason: 'too-brief' | 'too-near' } & Span);

/** What the rest of the app may know of the detector's state. */
export interface Outlook {
  phase: Phase;
  wantsDenseFixes: boolean;
  /** When the car counts as parked if it moves no further. Null while no journey is being followed. */
  parkedAt: number | null;
  drive: OpenDrive | null;
}

export interface OpenDrive {
  startAt: number;
  distanceM: number;
  startedByUser: boolean;
  /** When the car last moved, or null while it has not been seen to. */
  lastMovedAt: number | null;
  /** Where the car last moved, to about a kilometre. Null without fixes. */
  endPlace: Position | null;
  /** When the drive will count as ended if no more fixes come. Null while it would be dropped as short. */
  endsBySilenceAt: number | null;
  /** When a drive that the user started deserves a reminder that it is still running. */
  remindAt: number | null;
}
