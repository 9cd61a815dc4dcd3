import { clamp, isEqual, noop, omit } from 'es-toolkit';
import { AppState } from 'react-native';
import type { FollowEntry } from '@/lib/follows/followEntry';
import { MINUTE_MS, SECOND_MS } from '@/lib/format/time';
import type { AppServices } from '@/services/appServices';
import type { PushMessage } from '@/services/push/pushGateway';
import { getNowMs } from '../clockStore';
import { useSettingsStore } from '../settingsStore';
import { useDeliveryStore } from './deliveryStore';
import { redrawCards, removeUnusedCards } from './followCards';
import { adoptState, getEntries, useFollowStore } from './followStore';
import { syncFollows } from './followSync';

const MIN_INTERVAL_MS = 5 * SECOND_MS;
const MAX_FOREGROUND_INTERVAL_MS = MINUTE_MS;
const MAX_BACKGROUND_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Syncs now, after every change that the server must know of, and when the next check is due. Its timer runs in the
 * foreground, and on Android also while the foreground service does. Returns the function that stops it.
 */
export function startFollowScheduler(services: AppServices): () => void {
  const { lockScreen, pushGateway } = services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function syncAndReschedule(): Promise<void> {
    const nextCheckAtMs = await syncFollows(services);
    clearTimeout(timer);
    // A token without follows is a removal that has not reached the server yet.
    const hasWork = getEntries().length > 0 || useFollowStore.getState().registeredToken !== null;
    if (hasWork && !isStopped) timer = setTimeout(syncAndReschedule, getIntervalMs(nextCheckAtMs));
  }

  async function handleMessage(message: PushMessage): Promise<void> {
    if (message.type === 'serviceTimeout') {
      useDeliveryStore.setState({ mayBeLate: true });
      await redrawCards(lockScreen);
      return;
    }
    if (message.type === 'alert') adoptState(message.notification.followId, message.state);
    await syncAndReschedule();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void syncAndReschedule();
  });
  const unsubscribers = [
    pushGateway.onMessage(handleMessage),
    lockScreen.subscribeToActivityTokens(() => void syncAndReschedule()),
    useFollowStore.subscribe(({ entries }, previous) => {
      if (isEqual(entries.map(getChoices), previous.entries.map(getChoices))) return;
      removeUnusedCards(lockScreen).catch(noop);
      void syncAndReschedule();
    }),
    useSettingsStore.subscribe(({ theme }, previous) => {
      if (theme !== previous.theme) void redrawCards(lockScreen).then(syncAndReschedule);
    }),
  ];
  void syncAndReschedule();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** The part of an entry that only the user changes. */
function getChoices({ follow }: FollowEntry): object {
  return omit(follow, ['state']);
}

function getIntervalMs(nextCheckAtMs: number): number {
  const maxIntervalMs = AppState.currentState === 'active' ? MAX_FOREGROUND_INTERVAL_MS : MAX_BACKGROUND_INTERVAL_MS;
  return clamp(nextCheckAtMs - getNowMs(), MIN_INTERVAL_MS, maxIntervalMs);
}
