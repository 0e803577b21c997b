import { DAY, HOUR, MINUTE } from '../../constants/time';
import type { Context } from '../app/command';
import { coarse, metresBetween, type Position } from '../conditions/geo';
import type { Access } from '../device/permissions';
import { updateTracker } from './coordinator';
import type { Situation } from './situation';
import type { Health } from './status';
import type { Heartbeat, TrackerState } from './trackerState';

/** A parked Android phone sends nothing, so a weekend at home must not count as a fault. */
export const LONG_SILENCE = 3 * DAY;

/** With its service, Android reports twice a minute on the move. Without, it reports a few times an hour. */
const LEAP = { duration: 5 * MINUTE, metres: 3000 };

function suggestsLostService(last: Heartbeat, next: Heartbeat): boolean {
  const rebooted = next.uptime < last.uptime;
  const leapt = next.at - last.at >= LEAP.duration && metresBetween(last.place, next.place) >= LEAP.metres;
  return rebooted || leapt;
}

export async function recordHeartbeat(context: Context, position: Position): Promise<void> {
  const { draft, device, now } = context;
  const tracker = draft.read('tracker');
  const place = coarse(position);
  const previous = tracker.heartbeat;
  const hasMoved = previous !== null && metresBetween(previous.place, place) > 0;
  const heartbeat = {
    at: now,
    uptime: context.uptime,
    place,
    movedAt: hasMoved ? now : (previous?.movedAt ?? 0),
  };
  const suspected = tracker.serviceLost || (previous !== null && suggestsLostService(previous, heartbeat));
  const serviceLost =
    suspected &&
    !device.lifecycle.isOnScreen() &&
    (await device.location.serviceSeemsDown().catch(() => tracker.serviceLost));
  updateTracker(context, { heartbeat, serviceLost });
}

/** Opening the app restarts Android's service, although only the next fix clears `serviceLost`. */
export function needsServiceRestart({ serviceLost, heartbeat, openedAt }: TrackerState): boolean {
  return serviceLost && heartbeat !== null && openedAt < heartbeat.at;
}

export function recordVisit(context: Context): void {
  const { draft, device, now } = context;
  const tracker = draft.read('tracker');
  const isOutdated = Math.abs(now - tracker.openedAt) >= HOUR || needsServiceRestart(tracker);
  if (isOutdated && device.lifecycle.isOnScreen()) updateTracker(context, { openedAt: now });
}

function isSilent({ draft, now }: Context): boolean {
  const { heartbeat, serviceLost } = draft.read('tracker');
  return serviceLost || (heartbeat !== null && now - heartbeat.at >= LONG_SILENCE);
}

/** A setting or a permission that keeps drives from being detected. */
function obstacleOf({ draft }: Context, access: Access): Health | null {
  if (!draft.read('settings').autoDetect) return 'auto-detect-off';
  // Before the permission, which iOS reports as denied while location services are off.
  if (!access.locationServices) return 'services-off';
  if (access.location !== 'granted') return 'no-location';
  if (!access.preciseLocation) return 'approximate';
  if (access.alwaysLocation !== 'granted') return 'only-while-open';
  return null;
}

/** Forgets a silence whose cause Home is showing, so that mending the cause brings no second warning. */
export async function excuseSilence(context: Context): Promise<void> {
  if (!isSilent(context)) return;
  const access = await context.device.permissions.read().catch(() => null);
  if (access && obstacleOf(context, access)) updateTracker(context, { heartbeat: null, serviceLost: false });
}

export function healthOf(situation: Situation, running: boolean): Health {
  const { access } = situation;
  const obstacle = obstacleOf(situation, access);
  if (obstacle) return obstacle;
  if (!running) return 'not-running';
  if (isSilent(situation)) return 'silent';
  if (access.notifications !== 'granted') return 'no-notifications';
  if (access.motion !== 'granted') return 'no-motion';
  return 'ok';
}
