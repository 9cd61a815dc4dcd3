import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { Coordinates } from '@/lib/geo/greatCircle';
import { REGION_ZOOM } from '@/lib/map/camera';
import type { LocationResult, LocationService } from '@/services/location/locationService';
import { showToast } from '@/stores/toastStore';

import type { MapCameraControls } from './useMapCamera';

interface UserPosition {
  position: Coordinates | null;
  isLocating: boolean;
  /** Centres the map on the user, or explains why it cannot. */
  locate: () => Promise<void>;
}

async function getPositionAskingOnce(location: LocationService): Promise<LocationResult> {
  if ((await location.getPermission()) === 'undetermined') await location.requestPermission();
  return location.getPosition();
}

/** With `shouldLocateOnMount`, asks for the permission if it is undetermined and centres the map on the user. */
export function useUserPosition(camera: MapCameraControls, shouldLocateOnMount: boolean): UserPosition {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [isLocatedOnMount] = useState(shouldLocateOnMount);

  const showInitialResult = useEffectEvent((result: LocationResult) => {
    if (result.status !== 'granted') return;
    setPosition(result.position);
    // A search or a link may have moved the map while the fix was pending.
    if (camera.isInitialCamera) camera.centerOn(result.position, REGION_ZOOM);
  });
  useEffect(() => {
    if (isLocatedOnMount) void getPositionAskingOnce(location).then((result) => showInitialResult(result));
  }, [isLocatedOnMount, location]);

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    await location.requestPermission();
    const result = await location.getPosition();
    setPosition(result.status === 'granted' ? result.position : null);
    setIsLocating(false);
    if (result.status === 'granted') {
      camera.centerOn(result.position, REGION_ZOOM);
    } else if (result.status === 'denied') {
      const action = { label: 'Settings', onPress: () => void Linking.openSettings() };
      showToast({ message: 'Location is off for Rampside', action });
    } else {
      showToast({ message: 'Can’t find your location. Check that location services are on.' });
    }
  }

  return { position, isLocating, locate: locateUser };
}
