import type { Context } from '../app/command';
import type { TrackingStatus } from './status';

/** Brings notifications and sampling into line with what a command left behind. */
export interface Aligner {
  align(context: Context): Promise<TrackingStatus>;
}

export function createAligner(): Aligner {
  return { align: async ({ device }) => ({ access: await device.permissions.read(), live: null }) };
}
