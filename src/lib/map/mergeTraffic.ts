import { getDistanceNm } from '@/lib/geo/greatCircle';
import type { AircraftPosition } from '@/services/api/generated';

import { extrapolatePosition } from './deadReckoning';
import { getPositionFreshness } from './positionAge';
import type { TrafficArea } from './trafficArea';

/**
 * Returns `polled`, and the unexpired aircraft of `previous` that should have been in it. Those are in a reception
 * gap; an aircraft that has left `area` is dropped at once.
 */
export function mergeTraffic(
  previous: readonly AircraftPosition[],
  polled: readonly AircraftPosition[],
  area: TrafficArea,
  nowMs: number,
): AircraftPosition[] {
  const polledAddresses = new Set(polled.map(({ icao24 }) => icao24));
  const missing = previous.filter(
    (aircraft) =>
      !polledAddresses.has(aircraft.icao24) &&
      getPositionFreshness(aircraft.seenAt, nowMs) !== 'expired' &&
      getDistanceNm(area, extrapolatePosition(aircraft, nowMs)) <= area.nm,
  );
  return [...polled, ...missing];
}
