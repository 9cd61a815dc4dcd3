import { formatAge } from '@/lib/format/time';
import type { Coordinates } from '@/lib/geo/greatCircle';
import type { FlightCategory } from '@/services/api/generated';

import { getAltitudeBand, type AltitudeBand } from './altitudeBands';
import { getAircraftName, type MapAircraft } from './mapAircraft';
import { getPositionAgeMs, getPositionFreshness } from './positionAge';

// Markers hold primitives only, so that `memo` skips one whose values are unchanged.

/** `stale` is amber and `expired` is hollow. */
export type AircraftSymbol = AltitudeBand | 'stale' | 'expired' | 'selected' | 'selectedStale' | 'selectedExpired';

export interface AircraftMarker extends Coordinates {
  icao24: string;
  name: string;
  trackDeg: number;
  symbol: AircraftSymbol;
}

export interface ClusterMarker extends Coordinates {
  /** The address of one member, which outlasts a poll. */
  id: string;
  aircraftCount: number;
}

/** Text above an airport or an aircraft. */
export interface LabelMarker extends Coordinates {
  kind: 'airport' | 'aircraft';
  /** The ICAO code of the airport, or the address of the aircraft. */
  code: string;
  title: string;
  status: string | null;
  /** Colours `status`. Without a category, `status` is a warning. */
  category: FlightCategory | null;
  detail: string | null;
  accessibilityLabel: string;
}

/** The side of an aircraft's image, which is also its touch target. */
export const MARKER_IMAGE_SIZE_PT = 44;

const SELECTED_SYMBOLS = { fresh: 'selected', stale: 'selectedStale', expired: 'selectedExpired' } as const;

function createMarker(aircraft: MapAircraft, symbol: AircraftSymbol): AircraftMarker {
  const { icao24, lat, lon, trackDeg } = aircraft;
  return { icao24, name: getAircraftName(aircraft), lat, lon, trackDeg: trackDeg ?? 0, symbol };
}

export function createAircraftMarker(aircraft: MapAircraft, nowMs: number): AircraftMarker {
  const freshness = getPositionFreshness(aircraft.seenAt, nowMs);
  return createMarker(aircraft, freshness === 'fresh' ? getAltitudeBand(aircraft.altFt) : freshness);
}

export function createSelectedMarker(aircraft: MapAircraft, nowMs: number): AircraftMarker {
  return createMarker(aircraft, SELECTED_SYMBOLS[getPositionFreshness(aircraft.seenAt, nowMs)]);
}

/** Labels a hollow symbol with its age. */
export function createAgeLabel(aircraft: MapAircraft, nowMs: number): LabelMarker {
  const { icao24, lat, lon, callsign, registration, seenAt } = aircraft;
  const title = callsign ?? registration ?? 'Last position';
  const status = seenAt === null ? null : formatAge(getPositionAgeMs(seenAt, nowMs));
  return {
    kind: 'aircraft',
    code: icao24,
    lat,
    lon,
    title,
    status,
    category: null,
    detail: null,
    accessibilityLabel: status === null ? title : `${title}, ${status}`,
  };
}
