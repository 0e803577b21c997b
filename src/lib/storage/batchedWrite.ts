import { dropsRoute } from '../logbook/removal';
import type { Changes, Repository } from './repository';

/** The ids of the sessions whose whole track is deleted and not replaced. */
function findDroppedTrackIds({ tracks }: Changes): string[] {
  const dropped = [...tracks].filter(([, { keepUntil, points }]) => keepUntil === 0 && points.length === 0);
  return dropped.map(([sessionId]) => sessionId);
}

/**
 * Writes `changes` in one transaction. On a full disk, deleting many points overflows the journal and would
 * block every later commit, so a failed write is retried with the dropped tracks deleted in batches.
 */
export async function writeWithBatchFallback(repository: Repository, changes: Changes): Promise<void> {
  try {
    await repository.write(changes);
  } catch (error) {
    const droppedIds = findDroppedTrackIds(changes);
    if (droppedIds.length === 0) throw error;

    // Deleting a session row cascades to its points, so they are deleted before the transaction.
    const purgedIds = droppedIds.filter((id) => changes.sessions.get(id) === null);
    for (const id of purgedIds) await repository.deleteTrack(id);

    const tracks = new Map([...changes.tracks].filter(([id]) => !droppedIds.includes(id)));
    await repository.write({ ...changes, tracks });

    // A removed session keeps its track until the removal is stored.
    const removedIds = droppedIds.filter((id) => !purgedIds.includes(id));
    for (const id of removedIds) await repository.deleteTrack(id);
  }
}

/** Completes a batched deletion that a kill interrupted. Batches run only after the reserve is released. */
export async function resumeTrackDeletion(repository: Repository): Promise<void> {
  if (repository.holdsReserve()) return;
  for (const { id, removal } of await repository.sessions({ status: 'discarded' })) {
    if (removal && dropsRoute(removal.reason)) await repository.deleteTrack(id);
  }
}
