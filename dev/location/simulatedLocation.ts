import type { Coordinates } from '@/lib/geo/greatCircle';
import type { LocationPermission, LocationService } from '@/services/location/locationService';

/** `undetermined` becomes `granted` at the first permission request. */
export const SIMULATED_LOCATION_STATES = ['undetermined', 'granted', 'denied', 'unavailable'] as const;
export type SimulatedLocationState = (typeof SIMULATED_LOCATION_STATES)[number];

export interface SimulatedLocation extends LocationService {
  getState(): SimulatedLocationState;
  setState(state: SimulatedLocationState): void;
}

const AMSTERDAM: Coordinates = { lat: 52.37, lon: 4.9 };

export function createSimulatedLocation(
  initialState: SimulatedLocationState,
  position: Coordinates = AMSTERDAM,
): SimulatedLocation {
  let state = initialState;
  const getPermission = async (): Promise<LocationPermission> => (state === 'unavailable' ? 'granted' : state);

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
    },
    getPermission,
    requestPermission() {
      if (state === 'undetermined') state = 'granted';
      return getPermission();
    },
    async getPosition() {
      if (state === 'granted') return { status: 'granted', position };
      return { status: state === 'unavailable' ? 'unavailable' : 'denied' };
    },
  };
}

export const simulatedLocation = createSimulatedLocation('undetermined');
