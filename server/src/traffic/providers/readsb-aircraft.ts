import { z } from 'zod';
import { parseRecords } from '../../upstream/parse-records.js';
import { toPosition } from '../position-format.js';
import type { AircraftPosition } from '../traffic.schema.js';
import {
  altitudeSchema,
  callsignSchema,
  directionSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  speedSchema,
  toLenient,
  verticalRateSchema,
} from './readsb-fields.js';

const SURFACE_VEHICLE_CATEGORY = 'C';
const MAX_POSITION_AGE_SECONDS = 7 * 86_400;
/** Rejects a time in seconds, which a receiver's own files use. */
const MIN_EPOCH_MS = 1e12;

const fixSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  seen_pos: z.number().min(0).max(MAX_POSITION_AGE_SECONDS),
});

const aircraftSchema = z.object({
  ...fixSchema.partial().shape,
  // A `~` prefix marks an address that identifies no airframe.
  hex: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{6}$/),
  flight: callsignSchema,
  r: labelSchema,
  t: labelSchema,
  category: labelSchema,
  lastPosition: toLenient(fixSchema),
  alt_baro: altitudeSchema,
  gs: speedSchema,
  track: directionSchema,
  true_heading: directionSchema,
  baro_rate: verticalRateSchema,
  geom_rate: verticalRateSchema,
});

/** Converts a readsb aircraft response into positions. */
export const aircraftResponseSchema = z
  .object({ ac: z.array(z.unknown()), now: z.number().min(MIN_EPOCH_MS) })
  .transform(({ ac, now }) =>
    parseRecords(ac, aircraftSchema).flatMap((aircraft) => convertAircraft(aircraft, Math.min(now, Date.now())) ?? []),
  );

function convertAircraft(aircraft: z.infer<typeof aircraftSchema>, responseTimeMs: number): AircraftPosition | null {
  const { lat, lon, seen_pos, alt_baro: altitude } = aircraft;
  const hasFix = lat !== undefined && lon !== undefined && seen_pos !== undefined;
  const fix = hasFix ? { lat, lon, seen_pos } : aircraft.lastPosition;
  if (!fix || aircraft.category?.startsWith(SURFACE_VEHICLE_CATEGORY)) return null;

  const onGround = altitude === 'ground';
  return toPosition(
    { icao24: aircraft.hex, registration: aircraft.r, type: aircraft.t },
    {
      timeMs: responseTimeMs - fix.seen_pos * 1000,
      lat: fix.lat,
      lon: fix.lon,
      altFt: onGround ? null : altitude,
      gsKt: aircraft.gs,
      trackDeg: aircraft.track ?? aircraft.true_heading,
      vsFpm: onGround ? null : (aircraft.baro_rate ?? aircraft.geom_rate),
      onGround,
      callsign: aircraft.flight,
    },
  );
}
