import type { EvaluationState } from '../evaluation-state.js';
import type { AirportFollow } from '../follow.schema.js';
import { buildAirportLink } from '../links.js';
import type { AirportObservation } from '../observation/observation.js';
import { advanceAirport, findAirportEvents } from './airport.rule.js';
import type { EvaluationContext, Outcome } from './outcome.js';
import { DISTANT_EVENT_INTERVAL_MS } from './polling.rule.js';

export function evaluateAirport(
  follow: AirportFollow,
  state: EvaluationState,
  observation: AirportObservation,
  { nowMs }: EvaluationContext,
): Outcome {
  const airport = advanceAirport(state.airport, observation, nowMs);
  return {
    state: { ...state, airport },
    events: findAirportEvents(follow, state.airport, airport),
    card: null,
    link: buildAirportLink(follow.key),
    nextCheckAtMs: nowMs + DISTANT_EVENT_INTERVAL_MS,
  };
}
