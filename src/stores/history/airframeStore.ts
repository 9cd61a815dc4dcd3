import { z } from 'zod';
import { airframeSchema, type Airframe } from '@/lib/history/airframe';
import { MAX_AIRFRAME_COUNT } from '@/lib/history/historyLimits';
import { createPersistedStore } from '../persistedStore';

const recoverySchema = z.object({ airframes: z.array(z.unknown()) });

/** The tracked airframes, newest first. This is the only part of History that a launch loads. */
export const useAirframeStore = createPersistedStore<{ airframes: Airframe[] }>({
  key: 'airframes',
  version: 1,
  schema: z.object({ airframes: z.array(airframeSchema) }),
  initialState: { airframes: [] },
  recover: (data) => {
    const entries = recoverySchema.safeParse(data).data?.airframes ?? [];
    return { airframes: entries.flatMap((entry) => airframeSchema.safeParse(entry).data ?? []) };
  },
});

export function getAirframes(): Airframe[] {
  return useAirframeStore.getState().airframes;
}

export function findAirframe(icao24: string): Airframe | null {
  return getAirframes().find((airframe) => airframe.icao24 === icao24) ?? null;
}

/** Puts `airframe` at `index`, in place of any entry with its address. Returns false when the list is full. */
export function insertAirframe(airframe: Airframe, index = 0): boolean {
  const others = getAirframes().filter(({ icao24 }) => icao24 !== airframe.icao24);
  if (others.length >= MAX_AIRFRAME_COUNT) return false;
  useAirframeStore.setState({ airframes: [...others.slice(0, index), airframe, ...others.slice(index)] });
  return true;
}

export function updateAirframe(icao24: string, changes: Partial<Airframe>): void {
  if (!findAirframe(icao24)) return;
  useAirframeStore.setState({
    airframes: getAirframes().map((airframe) => (airframe.icao24 === icao24 ? { ...airframe, ...changes } : airframe)),
  });
}

export function removeAirframe(icao24: string): void {
  useAirframeStore.setState({ airframes: getAirframes().filter((airframe) => airframe.icao24 !== icao24) });
}
