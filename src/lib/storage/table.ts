import type { SqlDriver, SqlValue } from './driver';

type ColumnKind = 'plain' | 'integer' | 'boolean' | 'json';

export interface Table<Row> {
  select(db: SqlDriver, where: string, params: SqlValue[]): Promise<Row[]>;
  /** Inserts or updates each row, and deletes those that are null. */
  write(db: SqlDriver, rows: Map<string, Row | null>): Promise<void>;
}

/**
 * Maps a table with an `id` to objects with the same field names. Rows travel as one JSON text in each
 * direction, since each separate value that crosses to native code costs far more than parsing does.
 */
export function defineTable<Row>(name: string, columns: Record<keyof Row, ColumnKind>): Table<Row> {
  const entries = Object.entries<ColumnKind>(columns);
  const list = (each: (column: string, kind: ColumnKind) => string): string =>
    entries.map(([column, kind]) => each(column, kind)).join(', ');

  const selectList = list((column, kind) => (kind === 'json' ? `json(${column})` : column));
  // iOS gives fractions of a millisecond, which a strict integer column would refuse.
  const values = list((column, kind) =>
    kind === 'integer' ? `round(value ->> '${column}')` : `value ->> '${column}'`,
  );
  const upsert = `INSERT INTO ${name} (${list((column) => column)})
    SELECT ${values} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${list((column) => `${column} = excluded.${column}`)}`;

  const columnNames = Object.keys(columns);
  const booleanColumns = entries.filter(([, kind]) => kind === 'boolean').map(([column]) => column);

  function createRow(columnValues: unknown[]): Row {
    // Copying `columns` allocates every field at once, so all rows share one hidden class.
    const row: Record<string, unknown> = { ...columns };
    for (let index = 0; index < columnNames.length; index++) row[columnNames[index]] = columnValues[index];
    for (const column of booleanColumns) row[column] = row[column] === 1;
    return row as Row;
  }

  return {
    async select(db, where, params) {
      // Rows are selected as arrays, because repeating the column names would double the JSON text.
      const sql = `SELECT json_group_array(json_array(${selectList})) AS json FROM ${name} WHERE ${where}`;
      const [{ json }] = await db.all<{ json: string }>(sql, params);
      return (JSON.parse(json) as unknown[][]).map(createRow);
    },
    async write(db, rows) {
      const kept = [...rows.values()].filter((row) => row !== null);
      const gone = [...rows.keys()].filter((id) => rows.get(id) === null);
      if (kept.length > 0) await db.run(upsert, [JSON.stringify(kept)]);
      if (gone.length > 0) {
        await db.run(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
          JSON.stringify(gone),
        ]);
      }
    },
  };
}
