import { millisecondsInHour } from 'date-fns/constants';

import { getDestinationPoint, type Coordinates } from '@/lib/geo/greatCircle';

import type { MapAircraft } from './mapAircraft';
import { getPositionAgeMs, getPositionFreshness } from './positionAge';

/** Returns where the aircraft is at `nowMs` if it has held its track and ground speed. */
export function extrapolatePosition({ lat, lon, gsKt, trackDeg, seenAt }: MapAircraft, nowMs: number): Coordinates {
  if (gsKt === null || trackDeg === null || seenAt === null) return { lat, lon };
  return getDestinationPoint({ lat, lon }, trackDeg, (gsKt * getPositionAgeMs(seenAt, nowMs)) / millisecondsInHour);
}

/** Only a fresh airborne position is extrapolated: a taxiing aircraft turns too often, and an old one may be anywhere. */
export function getDisplayPosition(aircraft: MapAircraft, nowMs: number): Coordinates {
  const isMoving = !aircraft.onGround && getPositionFreshness(aircraft.seenAt, nowMs) === 'fresh';
  return isMoving ? extrapolatePosition(aircraft, nowMs) : { lat: aircraft.lat, lon: aircraft.lon };
}
