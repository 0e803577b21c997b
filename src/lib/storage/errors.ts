export const STORAGE_FULL_MESSAGE = "Couldn't save; free up space";

/** A write failed. Drivers garble the reason, so every failure is treated as a full disk. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(STORAGE_FULL_MESSAGE, { cause });
  }
}

export type OpenFailure = 'unreadable' | 'newer';

/** The database could not be opened. It is left as it is, and the next command tries again. */
export class OpenError extends Error {
  readonly failure: OpenFailure;

  constructor(failure: OpenFailure, cause?: unknown) {
    super(failure === 'newer' ? 'The logbook is from a newer version' : 'The logbook will not open', {
      cause,
    });
    this.failure = failure;
  }
}
