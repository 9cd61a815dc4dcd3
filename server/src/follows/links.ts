import type { AircraftPosition } from '../traffic/traffic.schema.js';

export const BOARDS_LINK = 'rampside://boards';

export function buildAirportLink(icao: string): string {
  return `rampside://airport/${encodeURIComponent(icao)}`;
}

export function buildMapLink(icao24: string | null, position: AircraftPosition | null): string {
  if (!position) return icao24 ? `rampside://map?${new URLSearchParams({ icao24 })}` : 'rampside://map';
  const { lat, lon, seenAt } = position;
  return `rampside://map?${new URLSearchParams({ icao24: position.icao24, lat: `${lat}`, lon: `${lon}`, seenAt })}`;
}
