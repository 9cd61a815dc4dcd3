import { replaceEqualDeep } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import { listAtisReports } from '@/lib/weather/atisReports';
import { keepAtisIssueTimes } from '@/lib/weather/keepAtisIssueTimes';
import { getApiFailure, type ApiClient, type ApiFailure } from '@/services/api/apiClient';
import type { AirportWeather } from '@/services/api/generated';
import { zAirportWeather } from '@/services/api/generated/zod.gen';
import { fetchAirportWeather } from '@/services/api/weatherApi';
import { readStoredValue, removeStoredValues, writeStoredValue } from '@/services/storage/versionedStorage';
import { recordAtisReports } from './atisHistory';
import { getNowMs } from './clockStore';
import { registerEraseListener } from './persistedStore';
import { getPinIndex, usePinStore } from './pinStore';

export interface CachedWeather {
  weather: AirportWeather | null;
  /** When `weather` was received. Each report carries its own time. */
  fetchedAtMs: number | null;
  /** Why the latest refresh failed. `weather` is then the last good response. */
  failure: ApiFailure | null;
}

export const EMPTY_CACHED_WEATHER: CachedWeather = { weather: null, fetchedAtMs: null, failure: null };

const STORAGE_FORMAT = { version: 1, schema: z.object({ weather: zAirportWeather, fetchedAtMs: z.number() }) };

/** By ICAO code. Pinned airports are also stored, one key each, so a refresh writes only its own airport. */
export const useWeatherCache = create<Record<string, CachedWeather>>(() => ({}));

function getStorageKey(icao: string): string {
  return `weather:${icao}`;
}

export function getCachedWeather(icao: string): CachedWeather {
  return useWeatherCache.getState()[icao] ?? EMPTY_CACHED_WEATHER;
}

function updateCachedWeather(icao: string, changes: Partial<CachedWeather>): void {
  useWeatherCache.setState({ [icao]: { ...getCachedWeather(icao), ...changes } });
}

async function storeIfPinned(icao: string): Promise<void> {
  const { weather, fetchedAtMs } = getCachedWeather(icao);
  if (weather === null || fetchedAtMs === null || getPinIndex(icao) < 0) return;
  await writeStoredValue(getStorageKey(icao), STORAGE_FORMAT, { weather, fetchedAtMs });
}

/** Returns the last good weather without a request, reading storage when it is not in memory yet. */
export async function loadCachedWeather(icao: string): Promise<CachedWeather> {
  if (getCachedWeather(icao).weather === null) {
    const storedWeather = await readStoredValue(getStorageKey(icao), STORAGE_FORMAT);
    // A concurrent refresh may have finished during the read, and its response is newer.
    if (storedWeather && getCachedWeather(icao).weather === null) updateCachedWeather(icao, storedWeather);
  }
  return getCachedWeather(icao);
}

/** Publishes the stored weather, then requests the current weather. Never rejects: a failure is part of the result. */
export async function refreshAirportWeather(api: ApiClient, icao: string): Promise<CachedWeather> {
  const previous = await loadCachedWeather(icao);
  try {
    const fetchedWeather = await fetchAirportWeather(api, icao);
    const weather = replaceEqualDeep(previous.weather, keepAtisIssueTimes(previous.weather, fetchedWeather));
    updateCachedWeather(icao, { weather, fetchedAtMs: getNowMs(), failure: null });
    await storeIfPinned(icao);
    await recordAtisReports(listAtisReports(weather), getNowMs());
  } catch (error) {
    updateCachedWeather(icao, { failure: getApiFailure(error) });
  }
  return getCachedWeather(icao);
}

// Storage follows the pins. The copy in memory outlives an unpin, so Undo restores the weather offline too.
usePinStore.subscribe((pins, previousPins) => {
  const codes = pins.airports.map(({ icao }) => icao);
  const previousCodes = previousPins.airports.map(({ icao }) => icao);
  void removeStoredValues(difference(previousCodes, codes).map(getStorageKey));
  difference(codes, previousCodes).forEach((icao) => void storeIfPinned(icao));
});

registerEraseListener(() => useWeatherCache.setState({}, true));
