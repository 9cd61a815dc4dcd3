import { z } from 'zod';
import { slotFlightSchema } from '../schiphol/schiphol.schema.js';

const timeSchema = z.iso.datetime();

export const aircraftPositionSchema = z
  .object({
    icao24: z.string().describe('Six lower-case hexadecimal digits'),
    registration: z.string().nullable(),
    callsign: z.string().nullable(),
    type: z.string().nullable().describe('ICAO type designator'),
    lat: z.number(),
    lon: z.number(),
    altFt: z.int().nullable().describe('Pressure altitude; null on the ground'),
    gsKt: z.int().nullable(),
    trackDeg: z.int().nullable().describe('Degrees true, 0 to 359'),
    vsFpm: z.int().nullable(),
    onGround: z.boolean(),
    seenAt: timeSchema.describe('Time of the position'),
  })
  .meta({ id: 'AircraftPosition' });
export type AircraftPosition = z.infer<typeof aircraftPositionSchema>;

export const flightPhaseSchema = z
  .enum(['ground', 'takeoff', 'climb', 'cruise', 'descent', 'approach', 'landed'])
  .meta({ id: 'FlightPhase' });
export type FlightPhase = z.infer<typeof flightPhaseSchema>;

const trackPointSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    altFt: z.int().nullable().describe('Pressure altitude; null on the ground'),
    at: timeSchema,
    isAfterGap: z.boolean().describe('The segment that ends at this point was not received'),
  })
  .meta({ id: 'TrackPoint' });
export type TrackPoint = z.infer<typeof trackPointSchema>;

const routeAirportSchema = z
  .object({
    icao: z.string(),
    iata: z.string().nullable(),
    name: z.string(),
    city: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
  })
  .meta({ id: 'RouteAirport' });
export type RouteAirport = z.infer<typeof routeAirportSchema>;

const flightRouteSchema = z
  .object({
    origin: routeAirportSchema,
    destination: routeAirportSchema,
    progress: z.number().describe('Fraction of the distance flown, 0 to 1'),
    remainingNm: z.int(),
    eta: timeSchema.nullable().describe('Estimated touchdown, to the minute; null on the ground'),
  })
  .meta({ id: 'FlightRoute' });
export type FlightRoute = z.infer<typeof flightRouteSchema>;

export const legSchema = z
  .object({
    id: z.uuid().describe('Changes when the trace window cuts the start of the leg; merge legs by time overlap'),
    icao24: z.string(),
    date: z.iso.date().describe('UTC date of the start of the leg'),
    callsign: z.string().nullable(),
    fromIcao: z.string().nullable(),
    toIcao: z.string().nullable(),
    offAt: timeSchema.nullable(),
    isOffAtEstimated: z.boolean(),
    onAt: timeSchema.nullable(),
    isOnAtEstimated: z.boolean(),
    firstSeenAt: timeSchema.describe('Time of the first airborne position'),
    lastSeenAt: timeSchema.describe('Time of the last airborne position'),
    state: z.enum(['inFlight', 'landed', 'probablyLanded', 'lost']).meta({ id: 'LegState' }),
    isStartTruncated: z.boolean().describe('The trace does not show the takeoff'),
    phases: z.array(z.object({ phase: flightPhaseSchema, at: timeSchema }).meta({ id: 'PhaseChange' })),
    distanceNm: z.int().describe('Length of the received track'),
    track: z.array(trackPointSchema).describe('At most 24 points that keep the shape and the altitude profile'),
  })
  .meta({ id: 'Leg' });
export type Leg = z.infer<typeof legSchema>;

export const aircraftDetailSchema = z
  .object({
    position: aircraftPositionSchema.describe('Last known position, whatever its age'),
    phase: flightPhaseSchema,
    typeName: z.string().nullable(),
    airlineName: z.string().nullable(),
    flightNumber: z.string().nullable(),
    route: flightRouteSchema.nullable().describe('Null unless the position and track agree with the route table'),
    offAt: timeSchema.nullable(),
    isOffAtEstimated: z.boolean(),
    onAt: timeSchema.nullable(),
    isOnAtEstimated: z.boolean(),
    boardFlight: slotFlightSchema.nullable().describe('The Schiphol board row of the current leg'),
    trail: z.array(trackPointSchema).describe('Track of the current leg, oldest first'),
  })
  .meta({ id: 'AircraftDetail' });
export type AircraftDetail = z.infer<typeof aircraftDetailSchema>;

export const trafficSourceInfoSchema = z
  .object({
    name: z.string(),
    credit: z.string().describe('Attribution line that the licence requires'),
    url: z.string(),
    licenceName: z.string(),
    licenceUrl: z.string(),
    historyDays: z.int().describe('Number of UTC days before today that `date` can request; 0 for a 24-hour trace'),
  })
  .meta({ id: 'TrafficSourceInfo' });
export type TrafficSourceInfo = z.infer<typeof trafficSourceInfoSchema>;

const runwayEvidenceSchema = z
  .object({
    runways: z.array(z.string()).describe('One designator, or the parallels that the positions cannot separate'),
    aircraftCount: z.int(),
  })
  .meta({ id: 'RunwayEvidence' });
export type RunwayEvidence = z.infer<typeof runwayEvidenceSchema>;

export const runwayUseSchema = z
  .object({
    arrivals: z.array(runwayEvidenceSchema).describe('Most aircraft first; empty without evidence'),
    departures: z.array(runwayEvidenceSchema).describe('Most aircraft first; empty without evidence'),
    observedAt: timeSchema.nullable().describe('Time of the newest position used'),
  })
  .meta({ id: 'RunwayUse' });
export type RunwayUse = z.infer<typeof runwayUseSchema>;
