import type { OnProgress } from '../../utils/inBatches';
import { overlaps, type TrackPoint } from '../conditions/geo';
import type { Session, StoredSession, Supervisor, Tombstone } from '../logbook/types';
import { writeWithBatchFallback } from './batchedWrite';
import {
  copyChanges,
  createEmptyChanges,
  isEmpty,
  joinPoints,
  overlay,
  pointsUntil,
  UNCHANGED_TRACK,
} from './changes';
import { BLANK_RECORDS, type Changes, type Records, type SessionQuery } from './repository';
import { needsScrub } from './scrubbing';
import type { Store } from './store';
import { packPoint, unpackPoint } from './trackTable';

/** `low`: the disk filled, and writes now use the reserve. `full`: some changes are only in memory. */
export type StorageLevel = 'ok' | 'low' | 'full';

/**
 * One command's view of the logbook: what is stored, with its own changes and any that could not yet be
 * written laid over it. Nothing is stored before `commit`, so a command that throws changes nothing.
 */
export interface Draft {
  read<Name extends keyof Records>(name: Name): Records[Name];
  write<Name extends keyof Records>(name: Name, record: Records[Name]): void;
  session(id: string): Promise<StoredSession | null>;
  /** Newest first. */
  sessions(query: SessionQuery): Promise<Session[]>;
  putSession(session: StoredSession): void;
  /** Takes the session and its points away for good. */
  purgeSession(id: string): void;
  points(sessionId: string): Promise<TrackPoint[]>;
  addPoints(sessionId: string, points: readonly TrackPoint[]): void;
  /** Drops the points later than `after`, or all of them. */
  dropPoints(sessionId: string, after?: number): void;
  /** Most recently used first. */
  supervisors(): Promise<Supervisor[]>;
  putSupervisor(supervisor: Supervisor): void;
  deleteSupervisor(id: string): void;
  readTombstones(): Promise<Tombstone[]>;
  putTombstone(tombstone: Tombstone): void;
  deleteTombstone(id: string): void;
  /** Every session and supervisor that this draft has changed, committed or not. */
  touched: Pick<Changes, 'sessions' | 'supervisors'> & { erased: boolean };
  /** Writes the changes. If that fails, they stay in memory and are retried by the next commit. */
  commit(): Promise<void>;
  /** For work that is too large to hold and can be repeated: a failure throws a StorageError. */
  commitOrFail(onProgress?: OnProgress): Promise<void>;
  level(): StorageLevel;
  refillReserve(): Promise<void>;
  erase(): Promise<void>;
}

export function newestFirst(a: Pick<Session, 'startAt'>, b: Pick<Session, 'startAt'>): number {
  return b.startAt - a.startAt;
}

function matches(session: StoredSession, query: SessionQuery): session is Session {
  if (session.status !== query.status || (query.undoubted && session.doubt)) return false;
  return !query.overlapping || overlaps(session, query.overlapping);
}

export function beginDraft(store: Store): Draft {
  const { repository } = store;
  const touched: Draft['touched'] = { sessions: new Map(), supervisors: new Map(), erased: false };
  let changes = store.unwritten ? copyChanges(store.unwritten) : createEmptyChanges();

  function setSession(id: string, session: StoredSession | null): void {
    changes.sessions.set(id, session);
    touched.sessions.set(id, session);
  }

  function setSupervisor(id: string, supervisor: Supervisor | null): void {
    changes.supervisors.set(id, supervisor);
    touched.supervisors.set(id, supervisor);
  }

  function dropPoints(sessionId: string, after = 0): void {
    const { keepUntil, points } = changes.tracks.get(sessionId) ?? UNCHANGED_TRACK;
    changes.tracks.set(sessionId, {
      keepUntil: Math.min(keepUntil, after),
      points: pointsUntil(points, after),
    });
  }

  async function flushChanges(writeChanges: () => Promise<void>): Promise<void> {
    if (isEmpty(changes)) return;
    await writeChanges();
    if (needsScrub(changes, store.records)) await repository.scrub();
    store.records = { ...store.records, ...changes.records };
    if (store.unwritten) await repository.refillReserve();
    store.unwritten = null;
    changes = createEmptyChanges();
  }

  return {
    touched,
    read: (name) => changes.records[name] ?? store.records[name],
    write(name, record) {
      changes.records[name] = record;
    },
    async session(id) {
      const changed = changes.sessions.get(id);
      return changed === undefined ? repository.session(id) : changed;
    },
    async sessions(query) {
      const all = overlay<StoredSession>(await repository.sessions(query), changes.sessions);
      return all.filter((session) => matches(session, query)).sort(newestFirst);
    },
    putSession: (session) => setSession(session.id, session),
    purgeSession(id) {
      setSession(id, null);
      dropPoints(id);
    },
    async points(sessionId) {
      const change = changes.tracks.get(sessionId);
      const stored = await repository.points(sessionId);
      return change ? joinPoints(pointsUntil(stored, change.keepUntil), change.points) : stored;
    },
    addPoints(sessionId, points) {
      const change = changes.tracks.get(sessionId) ?? UNCHANGED_TRACK;
      // Rounded now, so that a figure is the same whether or not its points were written first.
      const rounded = points.map((point) => unpackPoint(packPoint(point)));
      changes.tracks.set(sessionId, { ...change, points: change.points.concat(rounded) });
    },
    dropPoints,
    async supervisors() {
      const all = overlay(await repository.supervisors(), changes.supervisors);
      return all.sort((a, b) => b.lastUsedAt - a.lastUsedAt);
    },
    putSupervisor: (supervisor) => setSupervisor(supervisor.id, supervisor),
    deleteSupervisor: (id) => setSupervisor(id, null),
    readTombstones: async () => overlay(await repository.readTombstones(), changes.tombstones),
    putTombstone(tombstone) {
      changes.tombstones.set(tombstone.id, tombstone);
    },
    deleteTombstone(id) {
      changes.tombstones.set(id, null);
    },
    async commit() {
      try {
        await flushChanges(() => writeWithBatchFallback(repository, changes));
      } catch {
        store.unwritten = copyChanges(changes);
      }
    },
    commitOrFail: (onProgress) =>
      flushChanges(() => repository.write(changes, onProgress)).catch(async (error: unknown) => {
        // The reserve was released for work that is now given up.
        await repository.refillReserve();
        throw error;
      }),
    level() {
      if (store.unwritten) return 'full';
      return repository.holdsReserve() ? 'ok' : 'low';
    },
    async refillReserve() {
      if (!store.unwritten) await repository.refillReserve();
    },
    async erase() {
      await repository.erase();
      store.records = BLANK_RECORDS;
      store.unwritten = null;
      changes = createEmptyChanges();
      touched.erased = true;
    },
  };
}
