import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE } from '../../constants/time';
import type { Context } from '../app/command';
import { outlook } from '../detection/detector';
import type { Device } from '../device/device';
import type { Access } from '../device/permissions';
import { healthOf } from './health';
import type { Baseline } from './noticePlan';
import { createNoticeAligner } from './noticeAligner';
import { samplingFor } from './sampling';
import type { LiveDrive, TrackingStatus } from './status';
import type { TrackerState } from './trackerState';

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

function liveDrive({ detector, recording }: TrackerState): LiveDrive | null {
  const { drive, phase } = outlook(detector);
  return drive && recording && { ...recording, startAt: drive.startAt, distanceM: drive.distanceM, phase };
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
  }

  async function alignSampling(context: Context): Promise<void> {
    const sampling = samplingFor(context, access);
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
      // Notices go first: once location stops, the system is free to suspend the app.
      await notices.align(context, before, access).catch(notices.forget);
      await alignSampling(context).catch(() => {
        applied = null;
        running = false;
      });
      const tracker = context.draft.read('tracker');
      return {
        access,
        live: liveDrive(tracker),
        health: healthOf(context, access, running),
        lastFixAt: tracker.heartbeat?.at ?? null,
        decisions: tracker.decisions,
      };
    },
  };
}
