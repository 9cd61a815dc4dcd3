import { Mutex, noop } from 'es-toolkit';
import type { AppServices } from '@/services/appServices';
import { refreshPermission } from './deliveryStore';
import { removeUnusedCards } from './followCards';
import { registerFollows, unregisterAllFollows } from './followRegistration';
import { checkFollows } from './followStatus';
import { adoptState, getEntries, useFollowStore } from './followStore';

/** Two overlapping syncs would evaluate the same state, and both would notify. */
const mutex = new Mutex();
/** A sync that is waiting for the mutex. Later requests share it. */
let queuedSync: Promise<number> | null = null;

/** Brings the server, the cards and the notifications up to date, and returns the time at which to sync again. */
export function syncFollows(services: AppServices): Promise<number> {
  queuedSync ??= runExclusively(() => {
    queuedSync = null;
    return runSync(services);
  });
  return queuedSync;
}

/** Removes every follow from the server, then from the device. Rejects, and changes nothing, when the first fails. */
export function eraseFollows(services: AppServices): Promise<void> {
  return runExclusively(async () => {
    await unregisterAllFollows(services);
    useFollowStore.setState({ entries: [] });
    await Promise.allSettled([services.lockScreen.removeAllCards(), services.notifications.dismissAll()]);
  });
}

async function runExclusively<Result>(action: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await action();
  } finally {
    mutex.release();
  }
}

async function runSync(services: AppServices): Promise<number> {
  await Promise.allSettled([refreshPermission(services.notifications), adoptDeliveredStates(services)]);

  // A new follow gets its baseline and its card first, so that a slow registration delays neither.
  const newEntries = getEntries().filter(({ follow }) => !follow.state);
  const newCheckAtMs = await checkFollows(services, newEntries, 'app');

  const notifier = await registerFollows(services);
  const otherEntries = getEntries().filter(({ follow }) => newEntries.every((entry) => entry.follow.id !== follow.id));
  const otherCheckAtMs = await checkFollows(services, otherEntries, notifier);

  await removeUnusedCards(services.lockScreen).catch(noop);
  return Math.min(newCheckAtMs, otherCheckAtMs);
}

/** Pushes that arrived while the app was closed must not be repeated if the app has to notify now. */
async function adoptDeliveredStates({ notifications }: AppServices): Promise<void> {
  for (const { notification, state } of await notifications.listDelivered()) adoptState(notification.followId, state);
}
