import * as SQLite from 'expo-sqlite';
import { openExpoDatabase } from '../../src/lib/device/expo/sqlite';
import type { SqlDriver } from '../../src/lib/storage/driver';

const LOCK_NAME = 'roadtally-database';
const RELOAD_DELAY_MS = 500;

/** Acquires the Web Lock and holds it until the page unloads. Calls `onBlocked` if another tab holds it. */
async function acquireTabLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK_NAME)) onBlocked();
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve()));
  });
}

/** expo-sqlite's worker passes on only the text of the DOMException. */
function isFileLockError(error: unknown): boolean {
  return String(error).includes('NoModificationAllowedError');
}

/** The promise never settles, because the page unloads. */
function reloadPage(): Promise<never> {
  return new Promise(() => setTimeout(() => location.reload(), RELOAD_DELAY_MS));
}

/** SQLite's web build allows one connection per origin, so this waits until other tabs have closed. */
export async function openBrowserDatabase(onBlocked: () => void): Promise<SqlDriver> {
  await acquireTabLock(onBlocked);
  try {
    return await openExpoDatabase(SQLite);
  } catch (error) {
    // A busy worker outlives its page and the Web Lock, and holds its file handles until it is terminated.
    // expo-sqlite initialises its file system once per page, so a retry needs a reload.
    if (isFileLockError(error)) return reloadPage();
    throw error;
  }
}
