import { MINUTE } from '../../constants/time';
import type { Command } from '../app/command';
import type { Activity, Fix } from '../detection/types';
import { autoSaveDue, purgeExpired } from '../logbook/upkeep';
import { advanceDetector, setRecordingSource } from './coordinator';
import { excuseSilence, recordHeartbeat, recordVisit } from './health';
import { wantsLocation } from './sampling';

const HEARTBEAT_EVERY = MINUTE;

/** Fixes can still arrive after tracking was turned off or the data deleted. Those are not kept. */
export function receiveFixes(fixes: readonly Fix[]): Command {
  return async (context) => {
    const { draft, now } = context;
    if (!wantsLocation(draft) || fixes.length === 0) return;
    const before = draft.read('tracker');
    await advanceDetector(context, { kind: 'fixes', fixes, now });
    // iOS sends a fix a second and the detector takes one in five. The rest need no SQL at all.
    const heardLately = before.heartbeat && Math.abs(now - before.heartbeat.at) < HEARTBEAT_EVERY;
    if (heardLately && draft.read('tracker') === before) return;
    await recordHeartbeat(context, fixes[fixes.length - 1]);
    await autoSaveDue(context);
  };
}

export function receiveActivity(activity: Activity): Command {
  return async (context) => {
    if (wantsLocation(context.draft))
      await advanceDetector(context, { kind: 'activity', activity, now: context.now });
  };
}

/** Lets time alone end a drive or auto-save one. */
export function tick(): Command {
  return async (context) => {
    if (!context.draft.read('settings').onboarded) return;
    recordVisit(context);
    await advanceDetector(context, { kind: 'tick', now: context.now });
    await autoSaveDue(context);
  };
}

/** Takes over a detected drive. `alreadyRunning` means that the user had started the open drive. */
export function startDrive(source: 'manual' | 'voice'): Command<{ alreadyRunning: boolean }> {
  return async (context) => {
    // A drive that fell silent hours ago is still open until something ends it.
    await tick()(context);
    const { recording } = context.draft.read('tracker');
    if (recording && recording.source !== 'auto') return { alreadyRunning: true };
    await advanceDetector(context, { kind: 'start', now: context.now });
    await setRecordingSource(context, source);
    return { alreadyRunning: false };
  };
}

/** Resolves to the drive to review: null if none was running, or a detected one was too short to keep. */
export function stopDrive(): Command<string | null> {
  return async (context) => {
    const { recording } = context.draft.read('tracker');
    if (!recording) return null;
    await advanceDetector(context, { kind: 'stop', now: context.now });
    return (await context.draft.session(recording.sessionId))?.id ?? null;
  };
}

/** The aligner that follows reads the permissions again and re-arms location. */
export function comeToForeground(): Command {
  return async (context) => {
    if (!context.draft.read('settings').onboarded) return;
    await context.draft.refillReserve();
    await excuseSilence(context);
    await tick()(context);
    await purgeExpired(context);
  };
}

export function deleteAllData(): Command {
  return async ({ draft, device }) => {
    // These live outside the database. If the phone refuses one, the aligner tries again.
    await Promise.allSettled([device.location.stop(), device.notifier.withdrawAll()]);
    await device.files.purge();
    await draft.erase();
  };
}
