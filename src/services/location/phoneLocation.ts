import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import type { LocationPermission, LocationResult, LocationService } from './locationService';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 5 * 60_000;

async function getPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function requestPermission(): Promise<LocationPermission> {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

async function getFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
  return (
    recentFix ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false })
  );
}

async function getPosition(): Promise<LocationResult> {
  try {
    if ((await getPermission()) !== 'granted') return { status: 'denied' };
    const { coords } = await withTimeout(getFix, FIX_TIMEOUT_MS);
    return { status: 'granted', position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const phoneLocation: LocationService = { getPermission, requestPermission, getPosition };
