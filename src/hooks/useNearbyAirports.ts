import { useQuery } from '@tanstack/react-query';
import { findNearestAirports, type NearbyAirport } from '@/lib/airports/nearestAirports';
import type { LocationService } from '@/services/location/locationService';
import { useServices } from './useServices';

export const NEARBY_RADIUS_NM = 250;
const MAX_NEARBY_COUNT = 8;

type NearbyState =
  { status: 'loading' | 'undetermined' | 'denied' | 'unavailable' } | { status: 'granted'; airports: NearbyAirport[] };

export interface NearbyAirportSearch {
  nearby: NearbyState;
  /** Asks for the permission where the system still allows a prompt, and searches again. */
  locate: () => Promise<void>;
}

async function loadNearbyState(location: LocationService): Promise<NearbyState> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return { status: permission };
  const result = await location.getPosition();
  if (result.status !== 'granted') return result;
  return { status: 'granted', airports: findNearestAirports(result.position, NEARBY_RADIUS_NM, MAX_NEARBY_COUNT) };
}

/** Never prompts by itself. The position stays on the device. */
export function useNearbyAirports(): NearbyAirportSearch {
  const { location } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['nearbyAirports'],
    queryFn: () => loadNearbyState(location),
  });

  async function locateUser(): Promise<void> {
    await location.requestPermission();
    await refetch();
  }

  if (isFetching && data?.status !== 'granted') return { nearby: { status: 'loading' }, locate: locateUser };
  return { nearby: data ?? { status: 'unavailable' }, locate: locateUser };
}
