import type { Airport } from '@/lib/airports/airport';
import { MAX_PIN_COUNT, usePinStore } from '@/stores/pinStore';

export function usePinnedAirports(): Airport[] {
  return usePinStore((pins) => pins.airports);
}

export function useIsPinned(icao: string): boolean {
  return usePinStore((pins) => pins.airports.some((airport) => airport.icao === icao));
}

export function useIsPinLimitReached(): boolean {
  return usePinStore((pins) => pins.airports.length >= MAX_PIN_COUNT);
}
