import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';
import type { Event, Notification, TimestampTrigger } from 'react-native-notify-kit';

const CANCEL_TYPES = { displayed: 1, trigger: 2 };

/**
 * Replaces the native module of react-native-notify-kit, so that the library's own validation still runs.
 * Import this file before the library.
 */
export const fakeNotifyKit = {
  displayed: new Map<string, Notification>(),
  scheduled: new Map<string, { notification: Notification; trigger: TimestampTrigger }>(),
  initialNotification: null as Notification | null,
  isAuthorized: true,
  emit: (event: Event) => DeviceEventEmitter.emit('app.notifee.notification-event', event),
  reset() {
    Object.assign(this, { displayed: new Map(), scheduled: new Map(), initialNotification: null, isAuthorized: true });
  },
};

const nativeModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: async () => {},
  getNotificationSettings: async () => ({ authorizationStatus: fakeNotifyKit.isAuthorized ? 1 : 0, android: {} }),
  getInitialNotification: async () =>
    fakeNotifyKit.initialNotification && { notification: fakeNotifyKit.initialNotification },
  displayNotification: async (notification: Notification) =>
    fakeNotifyKit.displayed.set(notification.id!, notification),
  createTriggerNotification: async (notification: Notification, trigger: TimestampTrigger) =>
    fakeNotifyKit.scheduled.set(notification.id!, { notification, trigger }),
  getDisplayedNotifications: async () =>
    [...fakeNotifyKit.displayed].map(([id, notification]) => ({ id, notification })),
  getTriggerNotificationIds: async () => [...fakeNotifyKit.scheduled.keys()],
  async cancelAllNotificationsWithIds(ids: string[], type: number) {
    for (const id of ids) {
      if (type !== CANCEL_TYPES.trigger) fakeNotifyKit.displayed.delete(id);
      if (type !== CANCEL_TYPES.displayed) fakeNotifyKit.scheduled.delete(id);
    }
  },
};

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name)));
