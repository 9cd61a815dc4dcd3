import type { Airframe } from '@/lib/history/airframe';
import { useAirframeStore } from '@/stores/history/airframeStore';

/** Returns null for an airframe that is not in History. */
export function useAirframe(icao24: string): Airframe | null {
  return useAirframeStore(({ airframes }) => airframes.find((airframe) => airframe.icao24 === icao24) ?? null);
}
