import type {
  Notification,
  NotificationHandler,
  NotificationRequest,
  NotificationRequestInput,
  NotificationResponse,
} from 'expo-notifications';
import { HOUR } from '../../src/constants/time';
import type { ExpoModules } from '../../src/lib/device/expo/modules';
import type { LocationTasks } from './locationTasks';
import { nativeError, type System } from './system';

type Module = ExpoModules['Notifications'];

const AndroidImportance = { LOW: 4, DEFAULT: 5 } as Module['AndroidImportance'];

/** A notification as the user met it. */
export interface Shown {
  id: string;
  title: string;
  body: string;
  silent: boolean;
  at: number;
}

/** Android's inexact alarms are late by a share of the wait, up to an hour. */
function firingTime({ manner, now }: System, date: number): number {
  return manner === 'android' ? date + Math.min(HOUR, Math.round(0.75 * (date - now))) : date;
}

export type NotificationCentre = ReturnType<typeof createNotificationCentre>;

export function createNotificationCentre(system: System, tasks: LocationTasks) {
  const android = system.manner === 'android';
  const scheduled = new Map<string, { request: NotificationRequest; date: number; firesAt: number }>();
  const tray = new Map<string, { notification: Notification; shown: Shown }>();
  const channels = new Map<string | undefined, number>();
  const history: Shown[] = [];
  const tapListeners = new Set<(response: NotificationResponse) => void>();
  let handler: NotificationHandler | null = null;
  let lastResponse: NotificationResponse | null = null;

  function sounds({ content, trigger }: NotificationRequest): boolean {
    if (!android) return Boolean(content.sound);
    const importance = channels.get((trigger as { channelId?: string } | null)?.channelId);
    return importance === undefined || importance >= AndroidImportance.DEFAULT;
  }

  async function present(request: NotificationRequest, at: number): Promise<void> {
    if (system.access.notifications !== 'granted') return;
    const notification = { request, date: at };
    const behaviour = system.onScreen
      ? await handler?.handleNotification(notification)
      : { shouldShowList: true, shouldPlaySound: true };
    if (!behaviour?.shouldShowList) return;
    const { identifier: id, content } = request;
    const silent = !behaviour.shouldPlaySound || !sounds(request);
    const shown = { id, title: content.title ?? '', body: content.body ?? '', silent, at };
    tray.set(id, { notification, shown });
    history.push(shown);
    system.changed();
  }

  async function schedule(input: NotificationRequestInput): Promise<string> {
    const request = input as NotificationRequest;
    const id = request.identifier;
    const date = input.trigger && 'date' in input.trigger ? Number(input.trigger.date) : null;
    if (date === null) {
      if (!android) scheduled.delete(id);
      await present(request, system.now);
    } else if (date > system.now) scheduled.set(id, { request, date, firesAt: firingTime(system, date) });
    else if (android) scheduled.delete(id);
    else throw nativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    return id;
  }

  function dismiss(id: string): void {
    if (tray.delete(id)) system.changed();
  }

  /** Android lists the location service's own notification with the others. */
  async function presented(): Promise<Notification[]> {
    const own = [...tray.values()].map(({ notification }) => notification);
    const title = tasks.runningService()?.notificationTitle;
    return title ? [...own, { request: { identifier: 'service', content: { title } } } as Notification] : own;
  }

  const calls = {
    AndroidImportance,
    SchedulableTriggerInputTypes: { DATE: 'date' } as Module['SchedulableTriggerInputTypes'],
    scheduleNotificationAsync: schedule,
    cancelScheduledNotificationAsync: async (id) => void scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    dismissNotificationAsync: async (id) => dismiss(id),
    dismissAllNotificationsAsync: async () => [...tray.keys()].forEach(dismiss),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()].map(({ request }) => request),
    getPresentedNotificationsAsync: presented,
    async setNotificationChannelAsync(id, { importance }) {
      channels.set(id, importance);
      return null;
    },
    setNotificationHandler(given) {
      handler = given;
    },
    addNotificationResponseReceivedListener(listener) {
      tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  } satisfies Partial<Module>;

  return {
    calls,
    history,
    dismiss,
    tray: (): Shown[] => [...tray.values()].map(({ shown }) => shown),
    scheduledIds: (): string[] => [...scheduled.keys()],
    /** Shows what the clock has passed. No JavaScript of the app's needs to be running. */
    async fireDue() {
      for (const [id, { request, firesAt }] of scheduled) {
        if (firesAt > system.now) continue;
        scheduled.delete(id);
        await present(request, firesAt);
      }
    },
    /** A tap goes to the listeners, and also lingers as the last response. */
    tap(id: string) {
      const tapped = tray.get(id);
      if (!tapped) throw new Error(`The tray has no notification "${id}"`);
      dismiss(id);
      const response = { notification: tapped.notification, actionIdentifier: 'default' };
      lastResponse = response;
      for (const listener of tapListeners) listener(response);
    },
    forgetProcess() {
      handler = null;
      lastResponse = null;
      tapListeners.clear();
    },
    /** Android drops an alarm whose time passed while the phone was off. */
    boot() {
      for (const [id, { date }] of scheduled) if (android && date <= system.now) scheduled.delete(id);
    },
  };
}
