import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { flightIdSchema, slotFlightSchema } from '../schiphol/schiphol.schema.js';
import { phaseStateSchema } from '../traffic/phases/phase-state.js';
import { aircraftPositionSchema } from '../traffic/traffic.schema.js';
import { type FollowState, ICAO24_PATTERN, notificationKindSchema } from './follow.schema.js';

const eventSchema = z.object({ kind: notificationKindSchema, title: z.string(), sentence: z.string() });
/** One change to report. `title` heads the notification if this is its most important event. */
export type FollowEvent = z.infer<typeof eventSchema>;

const legStateSchema = z.object({
  stage: z.enum(['unobserved', 'waiting', 'airborne', 'landed', 'probablyLanded']),
  position: aircraftPositionSchema.extend({ icao24: z.string().regex(ICAO24_PATTERN) }).nullable(),
  phase: phaseStateSchema.nullable(),
  route: z
    .object({ origin: z.string(), destination: z.string(), progress: z.number(), etaMs: z.int().nullable() })
    .nullable(),
  offAtMs: z.int().nullable(),
  onAtMs: z.int().nullable(),
  landingAirport: z.string().nullable(),
});
/** What ADS-B has shown of the one leg that a flight follow is bound to. */
export type LegState = z.infer<typeof legStateSchema>;

const boardBaselineSchema = z.object({
  flightId: flightIdSchema,
  status: slotFlightSchema.shape.status,
  gate: z.string().nullable(),
  tobtMs: z.int().nullable(),
  tsatMs: z.int().nullable(),
});
/** The board values that the user last heard of. */
export type BoardBaseline = z.infer<typeof boardBaselineSchema>;

const atisBaselineSchema = z.object({
  issuedAtMs: z.int(),
  letter: z.string().nullable(),
  arrivalRunways: z.array(z.string()),
  departureRunways: z.array(z.string()),
});
export type AtisBaseline = z.infer<typeof atisBaselineSchema>;

const airportBaselineSchema = z.object({
  atis: atisBaselineSchema.nullable(),
  departureAtis: atisBaselineSchema.nullable(),
  metar: z.object({ observedAtMs: z.int(), category: z.string() }).nullable(),
});
/** The reports that the user last heard of. */
export type AirportBaseline = z.infer<typeof airportBaselineSchema>;

const evaluationStateSchema = z.object({
  isEnded: z.boolean(),
  delayNotifiedAtMs: z.int().nullable(),
  undeliveredEvents: z.array(eventSchema),
  leg: legStateSchema.nullable(),
  board: boardBaselineSchema.nullable(),
  airport: airportBaselineSchema.nullable(),
});
/** The content of `FollowState.value`. */
export type EvaluationState = z.infer<typeof evaluationStateSchema>;

const INITIAL_STATE: EvaluationState = {
  isEnded: false,
  delayNotifiedAtMs: null,
  undeliveredEvents: [],
  leg: null,
  board: null,
  airport: null,
};

/** An unreadable `state` restarts the follow, so that a state of another server version cannot block a device. */
export function decodeState(state: FollowState | null): EvaluationState {
  if (!state) return INITIAL_STATE;
  const [, value] = attempt((): unknown => JSON.parse(state.value));
  return evaluationStateSchema.safeParse(value).data ?? INITIAL_STATE;
}

/** Returns `previous` itself when nothing has changed; otherwise a state that is newer than `previous`. */
export function encodeState(state: EvaluationState, previous: FollowState | null, nowMs: number): FollowState {
  const value = JSON.stringify(state);
  if (previous?.value === value) return previous;
  const updatedAtMs = previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs;
  return { updatedAt: new Date(updatedAtMs).toISOString(), value };
}
