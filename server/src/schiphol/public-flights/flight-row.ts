import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { normalizeFlightNumber, normalizeIdentifier } from '../../airlines/flight-number.js';
import { parseRecords } from '../../upstream/parse-records.js';
import type { BoardRecord } from '../schiphol.sources.js';

const timeMsSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const flightNumberSchema = z.string().transform(normalizeFlightNumber).pipe(z.string());
const shortTextSchema = z.string().trim().max(16);

const flightRowSchema = z.object({
  id: z.string(),
  flightName: flightNumberSchema,
  mainFlight: flightNumberSchema.nullish(),
  codeshares: z.object({ codeshares: z.array(z.string()).nullish() }).nullish(),
  flightDirection: z.enum(['A', 'D']),
  route: z.object({ destinations: z.array(shortTextSchema).nullish() }).nullish(),
  aircraftRegistration: shortTextSchema.nullish(),
  scheduleDateTime: timeMsSchema,
  publicEstimatedOffBlockTime: timeMsSchema.nullish(),
  actualOffBlockTime: timeMsSchema.nullish(),
  estimatedLandingTime: timeMsSchema.nullish(),
  actualLandingTime: timeMsSchema.nullish(),
  publicFlightState: z.object({ flightStates: z.array(z.string()).nullish() }).nullish(),
  gate: shortTextSchema.nullish(),
  baggageClaim: z.object({ belts: z.array(shortTextSchema).nullish() }).nullish(),
  lastUpdatedAt: timeMsSchema.nullish(),
});
type FlightRow = z.infer<typeof flightRowSchema>;

/** Returns the operating flights among `rows`. Each codeshare has its own row, which the operating row also lists. */
export function parseFlightRows(rows: unknown[]): BoardRecord[] {
  return parseRecords(rows, flightRowSchema)
    .filter(({ flightName, mainFlight }) => flightName === (mainFlight ?? flightName))
    .map(toBoardRecord);
}

function toBoardRecord(row: FlightRow): BoardRecord {
  const isDeparture = row.flightDirection === 'D';
  const stops = row.route?.destinations ?? [];
  return {
    sourceId: row.id,
    flightNo: row.flightName,
    codeshares: uniq(compact((row.codeshares?.codeshares ?? []).map(normalizeFlightNumber))),
    direction: isDeparture ? 'dep' : 'arr',
    airportIata: (isDeparture ? stops.at(-1) : stops.at(0)) || null,
    registration: normalizeIdentifier(row.aircraftRegistration ?? '') || null,
    scheduledMs: row.scheduleDateTime,
    estimatedMs: (isDeparture ? row.publicEstimatedOffBlockTime : row.estimatedLandingTime) ?? null,
    actualMs: (isDeparture ? row.actualOffBlockTime : row.actualLandingTime) ?? null,
    stateCodes: row.publicFlightState?.flightStates ?? [],
    gate: row.gate || null,
    belt: row.baggageClaim?.belts?.join(', ') || null,
    updatedAtMs: row.lastUpdatedAt ?? 0,
  };
}
