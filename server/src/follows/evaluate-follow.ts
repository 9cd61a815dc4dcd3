import type { FollowCard } from './cards/card.schema.js';
import { decodeState, encodeState, type EvaluationState } from './evaluation-state.js';
import type { Follow, FollowNotification, FollowState } from './follow.schema.js';
import type { FollowStatus } from './follows-api.schema.js';
import type { Observation } from './observation/observation.js';
import { getSubjectKey } from './observation/subject.js';
import { evaluateAirport } from './rules/evaluate-airport.js';
import { evaluateFlight } from './rules/evaluate-flight.js';
import { evaluateSlot } from './rules/evaluate-slot.js';
import { getExpiryMs } from './rules/expiry.rule.js';
import { buildNotification, mergeEvents } from './rules/notification.rule.js';
import type { EvaluationContext, Outcome } from './rules/outcome.js';

export interface Evaluation {
  card: FollowCard | null;
  notification: FollowNotification | null;
  /** The state to keep until `notification` is delivered: evaluating it yields the notification again. */
  pendingState: FollowState;
  /** The state to keep once `notification` is delivered. */
  state: FollowState;
  isEnded: boolean;
  aircraft: FollowStatus['aircraft'];
  /** What to observe for the next evaluation. */
  subjectKey: string;
  nextCheckAtMs: number;
}

/** Returns the card, at most one notification and the next state of `follow`. It does no I/O. */
export function evaluateFollow(follow: Follow, observation: Observation, context: EvaluationContext): Evaluation {
  const { nowMs } = context;
  const previous = decodeState(follow.state);
  const outcome = applyRules(follow, previous, observation, context);

  const wasEnded = previous.isEnded || nowMs >= getExpiryMs(follow, nowMs);
  const next = wasEnded ? { ...previous, isEnded: true } : outcome.state;
  const events = mergeEvents(wasEnded ? [] : outcome.events, previous.undeliveredEvents, next.isEnded);
  const pendingState = encodeState({ ...next, undeliveredEvents: events }, follow.state, nowMs);
  const position = next.leg?.position;
  const boardFlightId = observation.kind === 'airport' ? null : (observation.boardFlight?.id ?? null);

  return {
    card: outcome.card,
    notification: buildNotification(events, { followId: follow.id, boardFlightId, link: outcome.link }),
    pendingState,
    state: events.length > 0 ? encodeState({ ...next, undeliveredEvents: [] }, pendingState, nowMs) : pendingState,
    isEnded: next.isEnded,
    aircraft: position ? { icao24: position.icao24, registration: position.registration, type: position.type } : null,
    subjectKey: getSubjectKey(follow, next),
    nextCheckAtMs: outcome.nextCheckAtMs,
  };
}

function applyRules(
  follow: Follow,
  state: EvaluationState,
  observation: Observation,
  context: EvaluationContext,
): Outcome {
  if (follow.kind === 'flight' && observation.kind === 'flight')
    return evaluateFlight(follow, state, observation, context);
  if (follow.kind === 'slot' && observation.kind === 'slot') return evaluateSlot(follow, state, observation, context);
  if (follow.kind === 'airport' && observation.kind === 'airport')
    return evaluateAirport(follow, state, observation, context);
  throw new Error(`observation.kind is ${observation.kind}, but follow.kind is ${follow.kind}`);
}
