import type { TrackPoint } from '../conditions/geo';
import type { Changes, TrackChange } from './repository';

export const UNCHANGED_TRACK: TrackChange = { keepUntil: Infinity, points: [] };

export function createEmptyChanges(): Changes {
  return {
    records: {},
    sessions: new Map(),
    supervisors: new Map(),
    tombstones: new Map(),
    tracks: new Map(),
  };
}

export function copyChanges({ records, sessions, supervisors, tombstones, tracks }: Changes): Changes {
  return {
    records: { ...records },
    sessions: new Map(sessions),
    supervisors: new Map(supervisors),
    tombstones: new Map(tombstones),
    tracks: new Map(tracks),
  };
}

export function isEmpty({ records, sessions, supervisors, tombstones, tracks }: Changes): boolean {
  return Object.keys(records).length + sessions.size + supervisors.size + tombstones.size + tracks.size === 0;
}

/** Lays changed rows over stored ones. */
export function overlay<Row extends { id: string }>(
  stored: readonly Row[],
  changed: ReadonlyMap<string, Row | null>,
): Row[] {
  const kept = stored.filter((row) => !changed.has(row.id));
  return kept.concat([...changed.values()].filter((row) => row !== null));
}

export function pointsUntil(points: TrackPoint[], until: number): TrackPoint[] {
  return points.filter(({ t }) => t <= until);
}

/** Joins tracks in time order. Of two points at one instant the first stays, as in the table. */
export function joinPoints(stored: TrackPoint[], added: TrackPoint[]): TrackPoint[] {
  const sorted = stored.concat(added).sort((a, b) => a.t - b.t);
  return sorted.filter((point, index) => point.t !== sorted[index - 1]?.t);
}
