import { compact, escape, once } from 'es-toolkit';
import { Appearance } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { CardPalette } from '@/lib/lockScreen/airportCard';
import { PALETTES, type ColorName } from '@/theme/colors';
import { resolvePalette } from '@/theme/resolvePalette';

const CHANNEL_ID = 'cards';
/** The library rejects a trigger time that has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 1000;

export interface CardContent {
  id: string;
  title: string;
  subtitle: string | null;
  /** Empty and null lines are left out. */
  lines: (string | null)[];
  link: string;
  palette: CardPalette;
  color: ColorName;
  android: NotificationAndroid;
}

// Android hides notifications of low importance from the Lock Screen, so this is a default channel without sound.
const createChannel = once(() =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Lock Screen cards',
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  }),
);

function buildNotification({ id, title, subtitle, lines, link, palette, color, android }: CardContent): Notification {
  // The library reads these texts as HTML.
  const htmlLines = compact(lines).map(escape);
  return {
    id,
    title: escape(title),
    ...(subtitle ? { subtitle: escape(subtitle) } : {}),
    body: htmlLines.join(' · '),
    data: { link },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      color: PALETTES[resolvePalette(palette, Appearance.getColorScheme())][color],
      style: { type: AndroidStyle.BIGTEXT, text: htmlLines.join('<br>') },
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...android,
    },
  };
}

export async function displayCard(content: CardContent): Promise<void> {
  await createChannel();
  await notifee.displayNotification(buildNotification(content));
}

/** Has the system display the card at about `timeMs`, without the app. It replaces an earlier schedule of that id. */
export async function scheduleCard(content: CardContent, timeMs: number): Promise<void> {
  await createChannel();
  await notifee.createTriggerNotification(buildNotification(content), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(timeMs, Date.now() + MIN_TRIGGER_DELAY_MS),
    // An inexact alarm needs no permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/** Cancels the displayed and the scheduled notifications whose id satisfies `isMatch`. */
export async function cancelCards(isMatch: (id: string) => boolean): Promise<void> {
  const displayedIds = compact((await notifee.getDisplayedNotifications()).map(({ id }) => id));
  const ids = new Set([...displayedIds, ...(await notifee.getTriggerNotificationIds())].filter(isMatch));
  await Promise.all([...ids].map((id) => notifee.cancelNotification(id)));
}
