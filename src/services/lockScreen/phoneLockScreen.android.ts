import { Mutex } from 'es-toolkit';
import notifee, { AuthorizationStatus, EventType, type Notification } from 'react-native-notify-kit';
import { androidAirportWidget } from '@/widgets/androidAirportWidget';
import { WIDGET_THEME } from '@/widgets/widgetProps';
import type { FollowCard } from '../api/generated';
import { setAirportCards } from './android/airportCards';
import { cancelCards, displayCard, scheduleCard } from './android/cardNotifications';
import { buildFollowCardContent, FOLLOW_CARD_ID_PREFIX } from './android/followCardContent';
import { ENDED_CARD_LIFETIME_MS, type CardOptions, type LockScreen } from './lockScreen';
import { subscribeToNotifyKitEvents } from './notifyKitEvents';

const mutex = new Mutex();

/** Each change reads the notifications before it writes, so an overlapping update could restore a removed card. */
async function runExclusively(change: () => Promise<void>): Promise<void> {
  await mutex.acquire();
  await change().finally(() => mutex.release());
}

async function listCardFollowIds(): Promise<string[]> {
  return (await notifee.getDisplayedNotifications()).flatMap(({ id, notification }) =>
    id?.startsWith(FOLLOW_CARD_ID_PREFIX) && notification.android?.ongoing
      ? id.slice(FOLLOW_CARD_ID_PREFIX.length)
      : [],
  );
}

async function isRunning({ props }: FollowCard): Promise<boolean> {
  return (await listCardFollowIds()).includes(props.followId);
}

async function displayRunningCard(card: FollowCard, options?: CardOptions): Promise<void> {
  const content = buildFollowCardContent(card, options);
  await displayCard(content);
  if (card.props.staleAtMs === null) await notifee.cancelTriggerNotification(content.id);
  else await scheduleCard(buildFollowCardContent(card, { ...options, isStale: true }), card.props.staleAtMs);
}

async function displayFinalCard(card: FollowCard): Promise<void> {
  const content = buildFollowCardContent(card);
  const android = { ...content.android, ongoing: false, autoCancel: true, timeoutAfter: ENDED_CARD_LIFETIME_MS };
  await notifee.cancelTriggerNotification(content.id);
  if (await isRunning(card)) await displayCard({ ...content, android });
}

function getLink(notification: Notification | undefined): string | null {
  return typeof notification?.data?.link === 'string' ? notification.data.link : null;
}

export function createPhoneLockScreen(): LockScreen {
  // Since Android 14 an ongoing notification can be swiped away; its scheduled version must not display it again.
  subscribeToNotifyKitEvents(async ({ type, detail }) => {
    const id = detail.notification?.id;
    if (type === EventType.DISMISSED && id?.startsWith(FOLLOW_CARD_ID_PREFIX))
      await notifee.cancelTriggerNotification(id);
  });

  return {
    async showCard(card) {
      if ((await notifee.getNotificationSettings()).authorizationStatus !== AuthorizationStatus.AUTHORIZED)
        return false;
      await runExclusively(() => displayRunningCard(card));
      return true;
    },
    updateCard: (card, options) =>
      runExclusively(async () => {
        if (await isRunning(card)) await displayRunningCard(card, options);
      }),
    endCard: (card) => runExclusively(() => displayFinalCard(card)),
    removeCard: (followId) => runExclusively(() => notifee.cancelNotification(FOLLOW_CARD_ID_PREFIX + followId)),
    removeAllCards: () => runExclusively(() => cancelCards((id) => id.startsWith(FOLLOW_CARD_ID_PREFIX))),
    listCardFollowIds,
    getActivityTokens: async () => ({ pushToStartToken: null, activities: [] }),
    subscribeToActivityTokens: () => () => {},
    async setAirports(props, cardCodes) {
      androidAirportWidget.updateSnapshot({ ...props, theme: WIDGET_THEME });
      await runExclusively(() => setAirportCards(props, cardCodes));
    },
    getInitialLink: async () => getLink((await notifee.getInitialNotification())?.notification),
    subscribeToLinks: (listener) =>
      subscribeToNotifyKitEvents(async ({ type, detail }) => {
        const link = type === EventType.PRESS ? getLink(detail.notification) : null;
        if (link === null) return;
        listener(link);
        // The library also keeps this press as the initial notification; reading it keeps it from a later launch.
        await notifee.getInitialNotification();
      }),
  };
}
