import { union, without } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

/** The ICAO codes of the airports that have an ongoing notification on Android while they are pinned. */
export const useAirportCardStore = createPersistedStore<{ codes: string[] }>({
  key: 'airportCards',
  version: 1,
  schema: z.object({ codes: z.array(z.string()) }),
  initialState: { codes: [] },
});

export function setAirportCardEnabled(icao: string, isEnabled: boolean): void {
  useAirportCardStore.setState(({ codes }) => ({ codes: isEnabled ? union(codes, [icao]) : without(codes, icao) }));
}
