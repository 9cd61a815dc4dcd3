import { compact, orderBy, uniqBy } from 'es-toolkit';
import { addPushToStartTokenListener } from 'expo-widgets';
import { z } from 'zod';
import { getNowMs } from '@/stores/clockStore';
import { createPersistedStore, loadPersistedStores } from '@/stores/persistedStore';
import type { LiveActivityRegistration } from '../../api/generated';
import type { LockScreen } from '../lockScreen';
import { ACTIVITY_FACTORIES, listRunningActivities, type FollowActivity } from './liveActivities';

/** When the app first saw each running activity, by ActivityKit id. ActivityKit does not report a start time. */
const startTimeStore = createPersistedStore<Record<string, string>>({
  key: 'activityStartTimes',
  version: 1,
  schema: z.record(z.string(), z.iso.datetime()),
  initialState: {},
});

async function listRegistrations(): Promise<LiveActivityRegistration[]> {
  await loadPersistedStores();
  const now = new Date(getNowMs()).toISOString();
  const entries = listRunningActivities().map((activity) => ({
    activity,
    followId: activity.getProps().followId,
    startedAt: startTimeStore.getState()[activity.getId()] ?? now,
  }));
  startTimeStore.setState(Object.fromEntries(entries.map((entry) => [entry.activity.getId(), entry.startedAt])), true);

  // While a push replaces an activity, its follow has two; the server needs the newer one.
  const newestEntries = uniqBy(orderBy(entries, ['startedAt'], ['desc']), ({ followId }) => followId);
  const registrations = newestEntries.map(async ({ activity, followId, startedAt }) => {
    // It rejects when the activity was dismissed after it was listed.
    const token = await activity.getPushToken().catch(() => null);
    return token === null ? null : { followId, token, startedAt };
  });
  return compact(await Promise.all(registrations));
}

export function trackActivityTokens(): Pick<LockScreen, 'getActivityTokens' | 'subscribeToActivityTokens'> {
  const listeners = new Set<() => void>();
  // Holding the native objects keeps their listeners alive.
  const watchedActivities = new Map<string, FollowActivity>();
  let pushToStartToken: string | null = null;

  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  function watchActivity(activity: FollowActivity): void {
    if (watchedActivities.has(activity.getId())) return;
    watchedActivities.set(activity.getId(), activity);
    activity.addPushTokenListener(notifyListeners);
    activity.addStateListener(({ activityId, state }) => {
      if (state !== 'ended' && state !== 'dismissed') return;
      watchedActivities.delete(activityId);
      notifyListeners();
    });
    // The token may have arrived before the listener was added.
    notifyListeners();
  }

  listRunningActivities().forEach(watchActivity);
  Object.values(ACTIVITY_FACTORIES).forEach((factory) => factory.addStartListener(watchActivity));
  addPushToStartTokenListener(({ activityPushToStartToken }) => {
    pushToStartToken = activityPushToStartToken;
    notifyListeners();
  });

  return {
    getActivityTokens: async () => ({ activities: await listRegistrations(), pushToStartToken }),
    subscribeToActivityTokens(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
