import { debounce, noop } from 'es-toolkit';
import { buildAirportTimeline } from '@/lib/lockScreen/airportTimeline';
import type { LockScreen } from '@/services/lockScreen/lockScreen';
import { useAirportCardStore } from './airportCardStore';
import { getNowMs } from './clockStore';
import { useDeliveryStore } from './follows/deliveryStore';
import { getPinnedAirports, usePinStore } from './pinStore';
import { useSettingsStore } from './settingsStore';
import { getCachedWeather, loadCachedWeather, useWeatherCache } from './weatherCache';

/** The responses of one refresh arrive separately; this makes them one update. */
const UPDATE_DELAY_MS = 300;

/** Sets the widgets and airport cards from the pins, the settings and the cached weather. Makes no request. */
export async function updateAirportWidgets(lockScreen: LockScreen): Promise<void> {
  await Promise.all(getPinnedAirports().map(({ icao }) => loadCachedWeather(icao)));
  const settings = useSettingsStore.getState();
  const nowMs = getNowMs();
  // The system switches entries by the phone's own clock.
  const clockErrorMs = Date.now() - nowMs;
  const timelines = getPinnedAirports().map((airport) =>
    buildAirportTimeline(airport, getCachedWeather(airport.icao).weather, settings, nowMs).map((entry) => ({
      ...entry,
      startsAtMs: Math.round(entry.startsAtMs + clockErrorMs),
    })),
  );
  await lockScreen.setAirports({ palette: settings.theme, timelines }, useAirportCardStore.getState().codes);
}

/** Updates the widgets now and after every change to their inputs. Returns the function that unsubscribes. */
export function subscribeAirportWidgets(lockScreen: LockScreen): () => void {
  // After a failure, such as a full device, the widgets keep their timelines until the next change.
  const scheduleUpdate = debounce(() => void updateAirportWidgets(lockScreen).catch(noop), UPDATE_DELAY_MS);
  const unsubscribers = [usePinStore, useWeatherCache, useSettingsStore, useAirportCardStore].map((store) =>
    store.subscribe(() => scheduleUpdate()),
  );
  // Android discards an airport card that is displayed before the notification permission is granted.
  unsubscribers.push(
    useDeliveryStore.subscribe(({ permission }, previous) => {
      if (permission === 'granted' && previous.permission !== 'granted') scheduleUpdate();
    }),
  );
  scheduleUpdate();
  return () => {
    scheduleUpdate.cancel();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
