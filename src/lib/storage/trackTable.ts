import type { TrackPoint } from '../conditions/geo';
import type { SqlDriver } from './driver';
import { overwriteJournal } from './journal';
import type { TrackChange } from './repository';

/** Whole numbers take a sixth of the room of text and floats. */
export type PackedPoint = [t: number, latE6: number, lonE6: number, speedCmps: number, accuracyM: number];

/** A larger reported speed could overflow the INTEGER column, which would fail every write of the track. */
const MAX_SPEED_CMPS = 2 ** 31 - 1;

export function packPoint({ t, lat, lon, speedMps, accuracyM }: TrackPoint): PackedPoint {
  const { round, ceil, min } = Math;
  const speedCmps = min(round(speedMps * 100), MAX_SPEED_CMPS);
  return [round(t), round(lat * 1e6), round(lon * 1e6), speedCmps, ceil(accuracyM)];
}

export function unpackPoint([t, latE6, lonE6, speedCmps, accuracyM]: PackedPoint): TrackPoint {
  return { t, lat: latE6 / 1e6, lon: lonE6 / 1e6, speedMps: speedCmps / 100, accuracyM };
}

/** About 64 KB of pages, a third of the journal. */
const DELETE_BATCH_SIZE = 2000;

const KEY_OF_SESSION = '(SELECT trackKey FROM sessions WHERE id = ?)';

export async function selectTrack(db: SqlDriver, sessionId: string): Promise<TrackPoint[]> {
  const [{ json }] = await db.all<{ json: string }>(
    `SELECT json_group_array(json_array(t, latE6, lonE6, speedCmps, accuracyM) ORDER BY t) AS json
     FROM trackPoints WHERE trackKey = ${KEY_OF_SESSION}`,
    [sessionId],
  );
  return (JSON.parse(json) as PackedPoint[]).map(unpackPoint);
}

export async function writeTrack(db: SqlDriver, sessionId: string, change: TrackChange): Promise<void> {
  if (change.keepUntil < Infinity) {
    await db.run(`DELETE FROM trackPoints WHERE trackKey = ${KEY_OF_SESSION} AND t > ?`, [
      sessionId,
      change.keepUntil,
    ]);
  }
  if (change.points.length === 0) return;
  await db.run(
    `INSERT OR IGNORE INTO trackPoints
     SELECT ${KEY_OF_SESSION}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
     FROM json_each(?)`,
    [sessionId, JSON.stringify(change.points.map(packPoint))],
  );
}

/** Deletes a whole track in separate transactions of `DELETE_BATCH_SIZE` points. */
export async function deleteTrackInBatches(db: SqlDriver, sessionId: string): Promise<void> {
  const track = await selectTrack(db, sessionId);
  for (let pointCount = track.length; pointCount > 0; pointCount -= DELETE_BATCH_SIZE) {
    const lastKeptPoint: TrackPoint | undefined = track[pointCount - DELETE_BATCH_SIZE - 1];
    await writeTrack(db, sessionId, { keepUntil: lastKeptPoint?.t ?? 0, points: [] });
    await overwriteJournal(db);
  }
}
