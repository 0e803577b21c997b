import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE } from '../../constants/time';
import type { Context } from '../app/command';
import { getOutlook } from '../detection/detector';
import type { Device } from '../device/device';
import type { Access } from '../device/permissions';
import { healthOf } from './health';
import { createNoticeAligner } from './noticeAligner';
import { samplingFor } from './sampling';
import type { Baseline, Situation } from './situation';
import type { LiveDrive, TrackingStatus } from './status';

/** Brings notifications and sampling into line with what a command left behind. */
export interface Aligner {
  /** Never throws. What the phone refuses is tried again after the next command. */
  align(context: Context, before: Baseline): Promise<TrackingStatus>;
  /** Drops what it knows of the phone, so that the next alignment asks and re-arms. */
  forget(): void;
}

const UNKNOWN_ACCESS: Access = {
  motion: 'askable',
  location: 'askable',
  alwaysLocation: 'askable',
  notifications: 'askable',
  preciseLocation: true,
  locationServices: true,
};

function getLiveDrive({ draft, outlook: { drive, phase } }: Situation): LiveDrive | null {
  const { recording } = draft.read('tracker');
  if (!drive || !recording) return null;
  const { sessionId, source, startAt } = recording;
  return { sessionId, source, startAt, distanceM: drive.distanceM, phase };
}

/** It remembers what it last told the phone, so that a usual wake makes no native call. */
export function createAligner(device: Device): Aligner {
  const notices = createNoticeAligner(device.notifier);
  let access = UNKNOWN_ACCESS;
  let accessReadAt = -Infinity;
  let applied: ReturnType<typeof samplingFor> | null = null;

  function forget(): void {
    accessReadAt = -Infinity;
    applied = null;
    notices.forget();
  }

  async function refreshAccess(now: number): Promise<void> {
    if (!device.lifecycle.isOnScreen() && Math.abs(now - accessReadAt) < MINUTE) return;
    const current = await device.permissions.read();
    accessReadAt = now;
    if (shallow(current, access)) return;
    access = current;
    applied = null;
    notices.forget();
  }

  async function alignSampling(situation: Situation): Promise<void> {
    const sampling = samplingFor(situation);
    if (sampling === applied) return;
    applied = sampling;
    if (sampling === 'off') await device.location.stop();
    else if (sampling !== 'unchanged') await device.location.start(sampling, access);
  }

  device.lifecycle.onChange(forget);

  return {
    forget,
    async align(context, before) {
      if (context.draft.touched.erased) forget();
      let running = true;
      await refreshAccess(context.now).catch(() => {});
      const tracker = context.draft.read('tracker');
      const situation = { ...context, before, access, outlook: getOutlook(tracker.detector) };
      // Notices go first: once location stops, the system is free to suspend the app.
      await notices.align(situation).catch(notices.forget);
      await alignSampling(situation).catch(() => {
        applied = null;
        running = false;
      });
      return {
        access,
        live: getLiveDrive(situation),
        health: healthOf(situation, running),
        lastFixAt: tracker.heartbeat?.at ?? null,
        decisions: tracker.decisions,
      };
    },
  };
}
