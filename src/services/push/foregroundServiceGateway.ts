import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { subscribeToNotifyKitEvents } from '../lockScreen/notifyKitEvents';
import type { PushGateway } from './pushGateway';

const CHANNEL_ID = 'following';
const SERVICE_NOTIFICATION_ID = 'following';
const TIMEOUT_NOTIFICATION_ID = 'following-timeout';
/** `NotificationEvent.TYPE_FG_TIMEOUT` of react-native-notify-kit, which its `EventType` enum omits. */
const SERVICE_TIMEOUT_EVENT_TYPE: number = 9;

const ANDROID_OPTIONS = { channelId: CHANNEL_ID, smallIcon: 'notification_icon', pressAction: { id: 'default' } };

async function showServiceNotification(flightCount: number): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Following in the background',
    importance: AndroidImportance.LOW,
  });
  await notifee.cancelNotification(TIMEOUT_NOTIFICATION_ID);
  await notifee.displayNotification({
    id: SERVICE_NOTIFICATION_ID,
    title: flightCount === 1 ? 'Following 1 flight' : `Following ${flightCount} flights`,
    android: {
      ...ANDROID_OPTIONS,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      ongoing: true,
    },
  });
}

/** A bell alone has no card that could say this. */
async function showTimeoutNotification(): Promise<void> {
  await notifee.displayNotification({
    id: TIMEOUT_NOTIFICATION_ID,
    title: 'Alerts may be late',
    body: 'Android paused following in the background. Open Rampside to resume it.',
    android: ANDROID_OPTIONS,
  });
}

/**
 * Android has no push. While a flight or slot is followed, a foreground service keeps the process and its timers
 * alive, so the app's own sync continues to poll. Call this while the entry module is evaluated.
 */
export function createForegroundServiceGateway(): PushGateway {
  /** The follows that the service runs for; empty while it is not running. */
  let servedFollowIds: string[] = [];
  let finishServiceTask: () => void = noop;

  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishServiceTask = resolve;
        if (servedFollowIds.length === 0) resolve();
      }),
  );

  function recordServiceEnd(): void {
    servedFollowIds = [];
    finishServiceTask();
  }

  async function stopService(): Promise<void> {
    const wasRunning = servedFollowIds.length > 0;
    recordServiceEnd();
    if (wasRunning) await notifee.stopForegroundService();
    await notifee.cancelNotification(TIMEOUT_NOTIFICATION_ID);
  }

  async function serveFollows(followIds: string[]): Promise<void> {
    if (followIds.length === 0) return stopService();
    const previousIds = servedFollowIds;
    // Android refuses to start a foreground service from the background.
    if (previousIds.length === 0 && AppState.currentState !== 'active') return;

    servedFollowIds = followIds;
    if (followIds.length === previousIds.length) return;
    await showServiceNotification(followIds.length).catch((error: unknown) => {
      servedFollowIds = previousIds;
      throw error;
    });
  }

  return {
    getToken: async () => null,
    async register(_token, follows) {
      const followIds = follows.filter(({ kind }) => kind !== 'airport').map(({ id }) => id);
      await serveFollows(followIds);
      return { notifier: 'app', mayBeLate: followIds.length > servedFollowIds.length, follows: [] };
    },
    async unregister(followId) {
      if (servedFollowIds.includes(followId)) await serveFollows(servedFollowIds.filter((id) => id !== followId));
    },
    onMessage: (handler) =>
      subscribeToNotifyKitEvents(async ({ type }) => {
        if (type !== SERVICE_TIMEOUT_EVENT_TYPE) return;
        recordServiceEnd();
        await Promise.all([showTimeoutNotification(), handler({ type: 'serviceTimeout' })]);
      }),
  };
}
