import type { Position } from '../conditions/geo';
import type { NightWindow } from '../conditions/night';

export type Source = 'auto' | 'manual' | 'voice';
export type Doubt = 'bicycle' | 'left-running' | 'regular-trip' | 'overlap';
export type RemovalReason = 'deleted' | 'discarded' | 'passenger';

export interface Removal {
  at: number;
  reason: RemovalReason;
  /** The status that restoring returns the session to. */
  from: 'pending' | 'saved';
}

/** A drive that has ended. */
export interface Session {
  id: string;
  startAt: number;
  endAt: number;
  /** Minutes east of UTC at each end. They differ across a change of the clocks. */
  startOffsetMin: number;
  endOffsetMin: number;
  source: Source;
  status: 'pending' | 'saved' | 'discarded';
  distanceM: number;
  /** Part of the drive had no fixes good enough to measure. */
  distanceIncomplete: boolean;
  durationMin: number;
  nightMin: number;
  highwayMin: number;
  /** The user typed the night and highway minutes, so nothing recomputes them. */
  overridden: boolean;
  supervisorId: string | null;
  /** Copies, which outlive the supervisor. Empty when there is none. */
  supervisorName: string;
  supervisorLicence: string;
  notes: string;
  lesson: boolean;
  badWeather: boolean;
  autoSaved: boolean;
  /** Auto-saved, and not yet confirmed by the user. */
  unchecked: boolean;
  /** The question that keeps a pending session from being auto-saved. */
  doubt: Doubt | null;
  /** Entered afterwards, not recorded. */
  typedIn: boolean;
  /** The recorded start or end was changed by hand. */
  edited: boolean;
  /** The route's shape for lists, as SVG polyline points. Empty without a track. */
  outline: string;
  /** The two ends, to about a kilometre. */
  startPlace: Position | null;
  endPlace: Position | null;
  removal: Removal | null;
  createdAt: number;
  updatedAt: number;
  /** When the user last saved, confirmed or edited the session. 0 if never. */
  reviewedAt: number;
  /** When the user last reviewed it, removed it or undid a removal. 0 if never. */
  userActionAt: number;
}

/** What remains of a purged session, so that restoring an older backup does not count it again. */
export interface Tombstone extends Pick<Session, 'id' | 'userActionAt'> {
  reason: RemovalReason;
}

export interface RecordingSession extends Omit<Session, 'status' | 'endAt'> {
  status: 'recording';
  endAt: null;
}

export type StoredSession = Session | RecordingSession;

export interface Supervisor {
  id: string;
  name: string;
  /** Empty when not given. */
  licence: string;
  lastUsedAt: number;
  /** When the user last edited `name` or `licence`. 0 if never. */
  editedAt: number;
}

export interface TargetHours {
  totalHours: number;
  /** 0 when not required. */
  nightHours: number;
  highwayHours: number;
}

export interface RequirementSet extends TargetHours {
  id: string;
  label: string;
  /** ISO 3166-2, such as "AU-NSW". Empty for a custom set. */
  region: string;
  custom: boolean;
}

export type RegionRule = 'dailyCap' | 'weeklyCap' | 'lessonCredit' | 'badWeather';

/** Hours from paper, another app or a course. The other figures are parts of the total. */
export interface BroughtForward {
  totalMin: number;
  nightMin: number;
  highwayMin: number;
  /** Time with an instructor, as driven. Its extra credit is already in the total. */
  lessonMin: number;
  badWeatherMin: number;
  /** A calendar day, "2027-03-07". */
  asOf: string;
}

export type Units = 'km' | 'mi';
export type NightMode = 'solar' | 'region' | 'fixed';

export interface Settings {
  learnerName: string;
  units: Units;
  autoDetect: boolean;
  nightMode: NightMode;
  /** "HH:mm" */
  nightStart: string;
  nightEnd: string;
  /** A copy of the region's window, so that changing the requirement set changes no drive. */
  nightWindow: NightWindow;
  onboarded: boolean;
  rulesOff: RegionRule[];
  broughtForward: BroughtForward | null;
  /** The minutes driven when a backup was last made or put off. */
  backupOfferedAtMin: number;
}

/** A detected trip that the user said was not a practice drive. */
export interface RejectedTrip {
  sessionId: string;
  from: Position;
  to: Position;
  minuteOfDay: number;
}

/** What the rules of counting depend on. */
export interface Setup {
  settings: Settings;
  requirementSet: RequirementSet;
}

export interface Logbook extends Setup {
  /** Newest first. */
  saved: readonly Session[];
}
