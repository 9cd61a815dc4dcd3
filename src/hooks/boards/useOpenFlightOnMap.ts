import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useOpenMap } from '@/hooks/useOpenMap';
import { useServices } from '@/hooks/useServices';
import type { SlotFlight } from '@/services/api/generated';
import { searchAircraft } from '@/services/api/trafficApi';
import { showToast } from '@/stores/toastStore';

/** Returns a function that opens a flight's aircraft on the map, or says why it cannot. The latest call wins. */
export function useOpenFlightOnMap(): (flight: SlotFlight) => void {
  const { api } = useServices();
  const openMap = useOpenMap();
  const { mutate } = useMutation({ mutationFn: (query: string) => searchAircraft(api, query) });

  return useCallback(
    ({ registration, flightNo }) =>
      mutate(registration ?? flightNo, {
        onSuccess([aircraft]) {
          if (!aircraft) return showToast({ message: `${flightNo} is not currently visible on the map` });
          const { icao24, lat, lon, seenAt } = aircraft;
          openMap({ icao24, lat, lon, seenAt });
        },
        onError: () => showToast({ message: `Couldn’t look up ${flightNo} on the map. Try again.` }),
      }),
    [mutate, openMap],
  );
}
