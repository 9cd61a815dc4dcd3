import { z } from 'zod';
import { joinDetails } from '@/lib/map/aircraftText';
import type { Leg } from '@/services/api/generated/types.gen';
import { zLeg } from '@/services/api/generated/zod.gen';

/** What the list shows of an airframe's latest leg, so that the list reads no stored day. */
const legSummarySchema = zLeg
  .pick({ callsign: true, fromIcao: true, toIcao: true, onAt: true, lastSeenAt: true, state: true })
  .extend({ lastPosition: z.object({ lat: z.number(), lon: z.number() }).nullable() });

export const airframeSchema = z.object({
  icao24: z.string(),
  registration: z.string().nullable(),
  type: z.string().nullable(),
  typeName: z.string().nullable(),
  airlineName: z.string().nullable(),
  addedAtMs: z.number(),
  /** When the current trace was last fetched. */
  refreshedAtMs: z.number().nullable(),
  latestLeg: legSummarySchema.nullable(),
});

export type LegSummary = z.infer<typeof legSummarySchema>;
export type Airframe = z.infer<typeof airframeSchema>;

export function summarizeLeg({ callsign, fromIcao, toIcao, onAt, lastSeenAt, state, track }: Leg): LegSummary {
  const lastPoint = track.at(-1);
  const lastPosition = lastPoint ? { lat: lastPoint.lat, lon: lastPoint.lon } : null;
  return { callsign, fromIcao, toIcao, onAt, lastSeenAt, state, lastPosition };
}

export function getAirframeTitle({ registration, latestLeg }: Airframe): string {
  return registration ?? latestLeg?.callsign ?? 'Unknown aircraft';
}

/** "Boeing 737-800 · KLM" */
export function getAirframeSubtitle({ type, typeName, airlineName }: Airframe): string {
  return joinDetails([typeName ?? type, airlineName]);
}
