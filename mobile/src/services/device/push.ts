import * as Notifications from 'expo-notifications';
import once from 'lodash/once';
import { Linking, Platform } from 'react-native';
import type { Push, Reminder, ReminderPayload } from '../push';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'reminders';

/** iOS reports a date trigger as a relative interval, so the instant is stored with the content. */
type NotificationData = { triggerAt: string; payload: ReminderPayload };

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Dogear',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  const { triggerAt, payload } = content.data as NotificationData;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    triggerAt: new Date(triggerAt),
    payload,
  };
}

function subscribeToTaps(listener: (payload: ReminderPayload) => void): () => void {
  let lastDeliveryKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}_${notification.date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    listener(toReminder(notification.request).payload);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDevicePush(): Push {
  const ensureChannel = once(createChannel);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    register: async () => {
      // Android shows the permission dialog only once a channel exists.
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    schedule: async ({ id, title, body, triggerAt, payload }) => {
      await ensureChannel();
      if (triggerAt.getTime() <= Date.now()) return;
      const data: NotificationData = { triggerAt: triggerAt.toISOString(), payload };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder),
    subscribeToTaps,
    openSystemSettings: () => Linking.openSettings(),
  };
}
