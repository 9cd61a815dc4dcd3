import type { Coordinates } from '@/lib/geo/greatCircle';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

/** `unavailable`: the permission is granted, but location services are off or no fix arrived in time. */
export type LocationResult = { status: 'granted'; position: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Reads the permission without showing a prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Returns a coarse position. Never prompts and never rejects. */
  getPosition(): Promise<LocationResult>;
}
