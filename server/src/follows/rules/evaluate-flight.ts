import { describeCallsign } from '../../airlines/flight-number.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { buildFlightCard } from '../cards/flight-card.js';
import type { EvaluationState, LegState } from '../evaluation-state.js';
import type { FlightFollow } from '../follow.schema.js';
import { BOARDS_LINK, buildMapLink } from '../links.js';
import type { FlightObservation } from '../observation/observation.js';
import { getFlightDelay } from './delay.rule.js';
import { advanceLeg, findLegEvents, hasLanded } from './leg.rule.js';
import type { EvaluationContext, Outcome } from './outcome.js';
import { getNextCheckMs } from './polling.rule.js';
import { findScheduleChange } from './schedule.rule.js';

export function evaluateFlight(
  follow: FlightFollow,
  state: EvaluationState,
  observation: FlightObservation,
  context: EvaluationContext,
): Outcome {
  const { nowMs } = context;
  const { boardFlight } = observation;
  const leg = state.isEnded && state.leg ? state.leg : advanceLeg(state.leg, observation, nowMs);
  const flightName = getFlightName(follow, leg, boardFlight);
  const link = getFlightLink(follow, leg, boardFlight);
  const delay = getFlightDelay(follow, leg, boardFlight);
  const { events: scheduleEvents, ...schedule } = findScheduleChange(
    { follow, state, flightName, boardFlight, delay },
    nowMs,
  );

  // An airborne flight that is diverted is followed to its landing.
  const boardStatus = schedule.board?.status ?? null;
  const isCalledOff = (boardStatus === 'cancelled' || boardStatus === 'diverted') && leg.stage !== 'airborne';
  const isEnded = hasLanded(leg) || isCalledOff;

  const props = buildFlightCard({ follow, leg, boardFlight, boardStatus, delay, flightName, link, isEnded }, context);
  const eventAtMs = leg.stage === 'airborne' ? props.arrivalAtMs : (props.departureAtMs ?? props.arrivalAtMs);
  return {
    state: { ...state, ...schedule, leg, isEnded },
    // The takeoff stands for the off-block. The board's landing event comes first, because it names the belt.
    events: [...scheduleEvents.filter(({ kind }) => kind !== 'offBlock'), ...findLegEvents(state.leg, leg, flightName)],
    card: { name: 'FlightCard', props },
    link,
    nextCheckAtMs: getNextCheckMs(eventAtMs, nowMs),
  };
}

function getFlightName(follow: FlightFollow, { position }: LegState, boardFlight: SlotFlight | null): string {
  if (follow.keyType === 'flightNumber') return follow.key;
  const callsign = position?.callsign ?? null;
  return (
    boardFlight?.flightNo ??
    describeCallsign(callsign).flightNumber ??
    callsign ??
    position?.registration ??
    'Your flight'
  );
}

function getFlightLink(follow: FlightFollow, { position }: LegState, boardFlight: SlotFlight | null): string {
  const icao24 = follow.keyType === 'icao24' ? follow.key : null;
  return !position && !icao24 && boardFlight ? BOARDS_LINK : buildMapLink(icao24, position);
}
