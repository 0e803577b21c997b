import type { Device } from '../device/device';
import type { Draft } from '../storage/draft';
import { StorageError } from '../storage/errors';

export interface Context {
  draft: Draft;
  device: Device;
  /** Both are read once, so that a command sees one instant. */
  now: number;
  uptime: number;
}

/** One step on the app's queue. It reads and changes the draft, which is committed when it returns. */
export type Command<Result = void> = (context: Context) => Promise<Result>;

export type Send = <Result>(command: Command<Result>) => Promise<Result>;

/** A command declined what was asked. The message is for the user. */
export class Refusal extends Error {
  /** The form field that the message belongs beside. */
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** What to tell the user of a failure. `otherwise` serves for one that has no words meant for them. */
export function messageOf(error: unknown, otherwise: string): string {
  return error instanceof Refusal || error instanceof StorageError ? error.message : otherwise;
}
