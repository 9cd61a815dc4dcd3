import { noop } from 'es-toolkit';
import type { AppServices } from '@/services/appServices';
import { subscribeAirportWidgets, updateAirportWidgets } from './airportWidgets';
import { subscribeFocusCards } from './follows/focusCards';
import { startFollowScheduler } from './follows/followScheduler';
import { syncFollows } from './follows/followSync';
import { refreshHistory } from './history/refreshHistory';
import { loadPersistedStores } from './persistedStore';
import { getPinnedAirports } from './pinStore';
import { refreshAirportWeather } from './weatherCache';

/**
 * Starts the work that outlives the screens: Android keeps the process after its activity is closed, and both systems
 * launch it without one. An entry module calls this once. Resolves to the function that stops the work.
 */
export async function startAppTasks(services: AppServices): Promise<() => void> {
  // The system can refuse background refresh, and the app works without it.
  services.backgroundRefresh.schedule(() => refreshInBackground(services)).catch(noop);
  await loadPersistedStores();
  const stoppers = [
    subscribeAirportWidgets(services.lockScreen),
    subscribeFocusCards(services),
    startFollowScheduler(services),
  ];
  return () => stoppers.forEach((stop) => stop());
}

/** The parts run concurrently, because iOS grants little time, and the failure of one leaves the others running. */
async function refreshInBackground(services: AppServices): Promise<void> {
  await loadPersistedStores();
  await Promise.allSettled([refreshWidgets(services), syncFollows(services), refreshHistory(services.api)]);
}

async function refreshWidgets({ api, lockScreen }: AppServices): Promise<void> {
  await Promise.all(getPinnedAirports().map(({ icao }) => refreshAirportWeather(api, icao)));
  await updateAirportWidgets(lockScreen);
}
