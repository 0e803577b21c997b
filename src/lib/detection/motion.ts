import { REPORT_LIFE } from './thresholds';
import type { Activity, ActivityKind } from './types';

/** The latest unbroken run of motion reports of one kind. */
export interface Motion {
  kind: ActivityKind;
  firstAt: number;
  lastAt: number;
}

export function motionAt(motion: Motion | null, at: number): Motion | null {
  return motion && at - motion.lastAt <= REPORT_LIFE ? motion : null;
}

export function addReport(motion: Motion | null, { kind, t }: Activity): Motion {
  const current = motionAt(motion, t);
  return { kind, firstAt: current?.kind === kind ? current.firstAt : t, lastAt: t };
}
