import type { RejectedTrip, Session, Setup, Supervisor, Tombstone } from '../logbook/types';

/** All of a logbook but its routes, whether on the phone or in a backup. */
export interface Holdings extends Setup {
  /** Saved, pending and recently removed. A drive in progress is not among them. */
  sessions: Session[];
  supervisors: Supervisor[];
  rejectedTrips: RejectedTrip[];
  tombstones: Tombstone[];
}

/** Five whole numbers a point, each the step from the point before. */
export type Steps = number[];

export interface Backup extends Holdings {
  madeAt: number;
  /** By session id. */
  tracks: Map<string, Steps>;
  /** How many drives of the file are not among `sessions`. */
  impossibleDrives: number;
}
