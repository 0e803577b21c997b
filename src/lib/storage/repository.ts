import type { OnProgress } from '../../utils/inBatches';
import type { Span, TrackPoint } from '../conditions/geo';
import { CUSTOM_SET, DEFAULT_SETTINGS } from '../logbook/defaults';
import type {
  RejectedTrip,
  RequirementSet,
  Session,
  Settings,
  StoredSession,
  Supervisor,
  Tombstone,
} from '../logbook/types';
import { IDLE_TRACKER, type TrackerState } from '../tracking/trackerState';

/** The things of which there is only one. Each is stored as JSON, and is read once per process. */
export interface Records {
  settings: Settings;
  requirementSet: RequirementSet;
  rejectedTrips: RejectedTrip[];
  tracker: TrackerState;
}

export const BLANK_RECORDS: Records = {
  settings: DEFAULT_SETTINGS,
  requirementSet: CUSTOM_SET,
  rejectedTrips: [],
  tracker: IDLE_TRACKER,
};

export interface SessionQuery {
  status: Session['status'];
  overlapping?: Span;
  /** Leaves out sessions in doubt, which can pile up. */
  undoubted?: true;
}

export interface TrackChange {
  /** Stored points later than this go, before the new ones are added. */
  keepUntil: number;
  points: TrackPoint[];
}

/** Everything that one transaction writes. A null deletes the row. */
export interface Changes {
  records: Partial<Records>;
  sessions: Map<string, StoredSession | null>;
  supervisors: Map<string, Supervisor | null>;
  tombstones: Map<string, Tombstone | null>;
  tracks: Map<string, TrackChange>;
}

export interface Repository {
  recordsAtOpen: Partial<Records>;
  session(id: string): Promise<StoredSession | null>;
  sessions(query: SessionQuery): Promise<Session[]>;
  points(sessionId: string): Promise<TrackPoint[]>;
  supervisors(): Promise<Supervisor[]>;
  readTombstones(): Promise<Tombstone[]>;
  /** Writes all or nothing, and throws a StorageError on failure. */
  write(changes: Changes, onProgress?: OnProgress): Promise<void>;
  /** Deletes and scrubs a whole track, in several transactions that each fit in the journal. */
  deleteTrack(sessionId: string): Promise<void>;
  /** Whether room for one long drive is being held back. */
  holdsReserve(): boolean;
  /** Holds that room back again, if the disk has it. */
  refillReserve(): Promise<void>;
  /** Overwrites the copies that SQLite keeps of what earlier writes replaced. */
  scrub(): Promise<void>;
  /** Leaves an empty logbook, with no byte of the old one in the file or its journal. */
  erase(): Promise<void>;
}
