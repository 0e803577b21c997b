import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A path for a database in a folder of its own, which is removed after each test. */
export function temporaryDatabaseFile() {
  let folder = '';
  beforeEach(() => {
    folder = fs.mkdtempSync(join(tmpdir(), 'roadtally-'));
  });
  afterEach(() => {
    jest.restoreAllMocks();
    fs.rmSync(folder, { recursive: true });
  });

  return {
    path: () => join(folder, 'logbook.db'),
    /** Every byte of the database and its journal. */
    bytes() {
      const files = fs.readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isFile());
      return Buffer.concat(files.map(({ name }) => fs.readFileSync(join(folder, name))));
    },
  };
}

/** Beneath SQLite, no file may grow. Unlike a page limit, this leaves its journal no room either. */
export function fillFileSystem() {
  const write = fs.writeSync;
  jest.spyOn(fs, 'writeSync').mockImplementation((file, buffer, offset, length, position) => {
    if (Number(position) + length > fs.fstatSync(file).size) throw new Error('ENOSPC');
    return write(file, buffer, offset, length, position);
  });
}
