import { compact } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { FollowNotification } from '../api/generated';
import { alertDataSchema, type AlertData, type NotificationPermission, type Notifications } from './notifications';

const CHANNEL_ID = 'alerts';

/** Returns null for a notification that is not an alert, such as an Android card. */
export function parseAlertData({ request }: ExpoNotifications.Notification): AlertData | null {
  return alertDataSchema.safeParse(request.content.data).data ?? null;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Flight and airport alerts',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Android reports the status `denied` before its first prompt too, so `canAskAgain` decides. */
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel();
  const { granted } = await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return granted ? 'granted' : 'denied';
}

async function showNotification(notification: FollowNotification): Promise<void> {
  if ((await getPermission()) !== 'granted') return;
  await createChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, sound: true, data: { notification } },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Clears the system's record of `response`, so that a tap opens its link once. */
function consumeLink(response: ExpoNotifications.NotificationResponse | null): string | null {
  if (!response) return null;
  ExpoNotifications.clearLastNotificationResponse();
  return parseAlertData(response.notification)?.notification.link ?? null;
}

export const phoneNotifications: Notifications = {
  getPermission,
  requestPermission,
  openSystemSettings: () => Linking.openSettings(),
  show: showNotification,
  listDelivered: async () => compact((await ExpoNotifications.getPresentedNotificationsAsync()).map(parseAlertData)),
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  getInitialLink: async () => consumeLink(ExpoNotifications.getLastNotificationResponse()),
  subscribeToLinks(listener) {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
      const link = consumeLink(response);
      if (link) listener(link);
    });
    return () => subscription.remove();
  },
};
