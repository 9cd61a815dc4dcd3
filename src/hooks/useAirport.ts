import type { Airport } from '@/lib/airports/airport';
import { findAirport } from '@/lib/airports/airportTable';
import { usePinStore } from '@/stores/pinStore';

/** Reads the airport table only when `icao`, which is case-insensitive, is not pinned. */
export function useAirport(icao: string): Airport | null {
  const pinnedAirport = usePinStore(({ airports }) => airports.find((airport) => airport.icao === icao.toUpperCase()));
  return pinnedAirport ?? findAirport(icao);
}
