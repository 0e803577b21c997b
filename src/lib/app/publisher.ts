import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  RejectedTrip,
  RequirementSet,
  Session,
  Settings,
  StoredSession,
  Supervisor,
} from '../logbook/types';
import { overlay } from '../storage/changes';
import { newestFirst, type Draft, type StorageLevel } from '../storage/draft';
import type { OpenFailure } from '../storage/errors';
import type { TrackingStatus } from '../tracking/status';
import type { Context } from './command';

/** All that screens read. A part keeps its identity until it changes. Lists are newest first. */
export interface Snapshot {
  /** When it was published. */
  now: number;
  settings: Settings;
  requirementSet: RequirementSet;
  supervisors: Supervisor[];
  saved: Session[];
  pending: Session[];
  discarded: Session[];
  rejectedTrips: RejectedTrip[];
  tracking: TrackingStatus;
  storage: StorageLevel;
}

export interface Published {
  snapshot: Snapshot | null;
  failure: OpenFailure | null;
}

export interface Publisher {
  published: Omit<StoreApi<Published>, 'setState'>;
  watch(): void;
  publish(context: Context, tracking: TrackingStatus): Promise<void>;
  fail(failure: OpenFailure): void;
}

/** Reads a list once, and after that only patches it. */
async function listOf(status: Session['status'], draft: Draft, last: Snapshot | null): Promise<Session[]> {
  if (!last) return draft.sessions({ status });
  const before = last[status];
  if (draft.touched.sessions.size === 0) return before;
  const after = overlay<StoredSession>(before, draft.touched.sessions).filter(
    (session): session is Session => session.status === status,
  );
  const same = after.length === before.length && after.every((session, index) => session === before[index]);
  return same ? before : after.sort(newestFirst);
}

export function createPublisher(): Publisher {
  const published = createStore<Published>(() => ({ snapshot: null, failure: null }));
  let watched = false;

  return {
    published,
    watch() {
      watched = true;
    },
    fail: (failure) => published.setState({ failure }),
    async publish({ draft, now }, tracking) {
      if (!watched) return;
      const last = draft.touched.erased ? null : published.getState().snapshot;
      const snapshot: Snapshot = {
        now,
        settings: draft.read('settings'),
        requirementSet: draft.read('requirementSet'),
        supervisors:
          last && draft.touched.supervisors.size === 0 ? last.supervisors : await draft.supervisors(),
        saved: await listOf('saved', draft, last),
        pending: await listOf('pending', draft, last),
        discarded: await listOf('discarded', draft, last),
        rejectedTrips: draft.read('rejectedTrips'),
        tracking,
        storage: draft.level(),
      };
      published.setState({ snapshot, failure: null });
    },
  };
}
