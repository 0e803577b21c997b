import type { NotificationContentInput, NotificationRequest, NotificationResponse } from 'expo-notifications';
import type { Device } from '../device';
import type { HeldNotice, Notice, Notifier } from '../notifier';
import type { ExpoModules } from './modules';

function contentOf(notice: Notice, scheduledAt: number | null): NotificationContentInput {
  const held: HeldNotice = { id: notice.id, sessionId: notice.sessionId, scheduledAt };
  return {
    title: notice.title,
    body: notice.body,
    sound: !notice.silent,
    interruptionLevel: notice.silent ? 'passive' : 'active',
    // As text, which both systems hand back unchanged: they differ on nulls, numbers and triggers.
    data: { notice: JSON.stringify(held) },
  };
}

/** Null for a notification that is not a notice, such as that of Android's location service. */
function noticeIn({ content }: NotificationRequest): HeldNotice | null {
  const text = content.data?.notice;
  return typeof text === 'string' ? (JSON.parse(text) as HeldNotice) : null;
}

export function expoNotifier({ Notifications }: ExpoModules, system: Device['system']): Notifier {
  Notifications.setNotificationHandler({
    // On screen the app shows the same news itself, so the notification only joins the list.
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  /** On Android the channel, not the notification, decides whether it sounds. */
  async function channelFor({ silent }: Notice): Promise<string> {
    const { DEFAULT, LOW } = Notifications.AndroidImportance;
    const { id, ...channel } = silent
      ? { id: 'reminders', name: 'Silent reminders', importance: LOW }
      : { id: 'drives', name: 'Finished drives', importance: DEFAULT };
    if (system === 'android') await Notifications.setNotificationChannelAsync(id, channel);
    return id;
  }

  return {
    async held() {
      // In this order, one that fires between the two calls is seen twice rather than missed.
      const scheduled = await Notifications.getAllScheduledNotificationsAsync();
      const tray = await Notifications.getPresentedNotificationsAsync();
      const showing = tray.flatMap(({ request }) => noticeIn(request) ?? []);
      return [
        ...showing.map((notice) => ({ ...notice, scheduledAt: null })),
        ...scheduled.flatMap((request) => noticeIn(request) ?? []),
      ];
    },
    async show(notice) {
      const trigger = { channelId: await channelFor(notice) };
      // On Android, posting leaves an alarm with the same id armed.
      await Notifications.cancelScheduledNotificationAsync(notice.id);
      await Notifications.scheduleNotificationAsync({
        identifier: notice.id,
        content: contentOf(notice, null),
        trigger,
      });
    },
    async schedule(notice, at) {
      const { DATE } = Notifications.SchedulableTriggerInputTypes;
      await Notifications.dismissNotificationAsync(notice.id);
      await Notifications.scheduleNotificationAsync({
        identifier: notice.id,
        content: contentOf(notice, at),
        trigger: { type: DATE, date: at, channelId: await channelFor(notice) },
      });
    },
    async withdraw(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async withdrawAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onTap(listener) {
      let lastTap = '';
      // A tap can come as an event, as the last response, or as both.
      function handle(response: NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { request, date } = response.notification;
        const tap = `${request.identifier} ${date}`;
        if (tap === lastTap) return;
        lastTap = tap;
        listener(noticeIn(request)?.sessionId ?? null);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handle);
      handle(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
