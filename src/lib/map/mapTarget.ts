import { z } from 'zod';

import type { Airport } from '@/lib/airports/airport';
import { findAirport } from '@/lib/airports/airportTable';

import { AIRPORT_ZOOM, REGION_ZOOM, WORLD_CAMERA, type MapCamera } from './camera';
import { createMapAircraft, type MapAircraft } from './mapAircraft';

export interface AircraftTarget {
  kind: 'aircraft';
  icao24: string;
  lastKnown: MapAircraft | null;
}

/** What a link or another screen asks the map to show. */
export type MapTarget = AircraftTarget | { kind: 'airport'; airport: Airport };

function createAngleSchema(limitDeg: number): z.ZodType<number> {
  const numericText = z.string().trim().min(1).transform(Number);
  return z.union([z.number(), numericText]).pipe(z.number().min(-limitDeg).max(limitDeg));
}

const aircraftSchema = z.object({
  icao24: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-f]{6}$/),
});
const airportSchema = z.object({ airport: z.string().trim() });
const positionSchema = z.object({
  lat: createAngleSchema(90),
  lon: createAngleSchema(180),
  seenAt: z.iso.datetime({ offset: true }).nullable().catch(null),
});

/** Reads the Map route's parameters. An invalid position or time is ignored, and the aircraft is still shown. */
export function parseMapTarget(params: unknown): MapTarget | null {
  const aircraft = aircraftSchema.safeParse(params).data;
  if (aircraft) {
    const position = positionSchema.safeParse(params).data;
    const lastKnown = position ? createMapAircraft({ ...aircraft, ...position }) : null;
    return { kind: 'aircraft', icao24: aircraft.icao24, lastKnown };
  }
  const icao = airportSchema.safeParse(params).data?.airport;
  const airport = icao === undefined ? null : findAirport(icao);
  return airport && { kind: 'airport', airport };
}

/** Returns the camera that applies until the user's location is known: the target, the first pin or the world. */
export function getInitialCamera(target: MapTarget | null, pinnedAirports: readonly Airport[]): MapCamera {
  const position = (target?.kind === 'airport' ? target.airport : target?.lastKnown) ?? pinnedAirports[0];
  if (!position) return WORLD_CAMERA;
  return {
    center: { lat: position.lat, lon: position.lon },
    zoom: target?.kind === 'airport' ? AIRPORT_ZOOM : REGION_ZOOM,
  };
}
