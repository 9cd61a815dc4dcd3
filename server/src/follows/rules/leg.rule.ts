import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { AircraftPosition, FlightRoute, RouteAirport } from '../../traffic/traffic.schema.js';
import type { FollowEvent, LegState } from '../evaluation-state.js';
import type { FlightObservation } from '../observation/observation.js';
import { parseOptionalTime } from '../time.js';
import { getBoardStatus } from './board.rule.js';

export const SCHIPHOL_CODE = 'AMS';
const MIN_TURNAROUND_MS = minutesToMilliseconds(20);
/** After a longer gap since the last ground position, the first airborne position does not date the takeoff. */
const MAX_TAKEOFF_GAP_MS = minutesToMilliseconds(6);

const UNOBSERVED_LEG: LegState = {
  stage: 'unobserved',
  position: null,
  phase: null,
  route: null,
  offAtMs: null,
  onAtMs: null,
  landingAirport: null,
};

export function hasLanded(leg: LegState): boolean {
  return leg.stage === 'landed' || leg.stage === 'probablyLanded';
}

/** Moves a leg forward through waiting, airborne and landed. It never moves back. */
export function advanceLeg(previous: LegState | null, observation: FlightObservation, nowMs: number): LegState {
  const leg = previous ?? UNOBSERVED_LEG;
  if (hasLanded(leg)) return leg;

  const { position, boardFlight } = observation;
  const advancedLeg =
    position && getGapMs(leg, position) > 0
      ? applyPosition(leg, position, observation)
      : applySilence(leg, observation, nowMs);
  return boardFlight && getBoardStatus(boardFlight) === 'landed'
    ? applyBoardLanding(advancedLeg, boardFlight)
    : advancedLeg;
}

/** A flight that is airborne or down at its first observation has no event to report. */
export function findLegEvents(previous: LegState | null, leg: LegState, flightName: string): FollowEvent[] {
  if (!previous || previous.stage === 'unobserved' || previous.stage === leg.stage) return [];

  const atAirport = leg.landingAirport ? ` at ${leg.landingAirport}` : '';
  switch (leg.stage) {
    case 'airborne':
      return [buildTakeoffEvent(leg, flightName)];
    case 'landed':
      return [{ kind: 'landing', title: `${flightName} has landed`, sentence: `It is on the ground${atAirport}.` }];
    case 'probablyLanded':
      return [
        {
          kind: 'landing',
          title: `${flightName} has probably landed`,
          sentence: `Its signal was lost before touchdown${atAirport}.`,
        },
      ];
    default:
      return [];
  }
}

/** A flight that enters reception in cruise or descent can have taken off hours earlier. */
function buildTakeoffEvent({ offAtMs, phase, route }: LegState, flightName: string): FollowEvent {
  const isDeparting = offAtMs !== null || phase?.phase === 'climb';
  const fallbackSentence = isDeparting ? 'It is airborne.' : 'Its takeoff was not received.';
  return {
    kind: 'takeoff',
    title: isDeparting ? `${flightName} has taken off` : `${flightName} is in the air`,
    sentence: route ? `On its way to ${route.destination}.` : fallbackSentence,
  };
}

function getGapMs({ position: lastPosition }: LegState, position: AircraftPosition): number {
  return lastPosition ? Date.parse(position.seenAt) - Date.parse(lastPosition.seenAt) : Infinity;
}

function applyPosition(leg: LegState, position: AircraftPosition, observation: FlightObservation): LegState {
  if (isOnNextLeg(leg, position)) return { ...leg, stage: 'probablyLanded' };

  const phase = observation.phaseRules.advancePhase(leg.phase, position);
  const movedLeg = {
    ...leg,
    position,
    phase,
    route: observation.route ? summarizeRoute(observation.route) : leg.route,
  };
  if (leg.stage !== 'airborne') {
    if (phase.phase === 'ground' || phase.phase === 'landed') return { ...movedLeg, stage: 'waiting' };
    const isTakeoffSeen = getGapMs(leg, position) <= MAX_TAKEOFF_GAP_MS || phase.phase === 'takeoff';
    return { ...movedLeg, stage: 'airborne', offAtMs: isTakeoffSeen ? phase.sinceMs : null };
  }

  if (phase.phase !== 'landed') return movedLeg;
  return {
    ...movedLeg,
    route: leg.route,
    stage: 'landed',
    onAtMs: phase.sinceMs,
    landingAirport: observation.groundAirport,
  };
}

/** Another callsign after a long gap means that the landing and the turnaround were not received. */
function isOnNextLeg(leg: LegState, position: AircraftPosition): boolean {
  if (leg.stage !== 'airborne' || !leg.position?.callsign || !position.callsign) return false;
  return getGapMs(leg, position) >= MIN_TURNAROUND_MS && position.callsign !== leg.position.callsign;
}

function applySilence(leg: LegState, observation: FlightObservation, nowMs: number): LegState {
  if (!observation.hasProviderAnswered) return leg;
  if (leg.stage !== 'airborne' || !leg.position) return { ...leg, stage: 'waiting' };
  if (leg.position.onGround) {
    const isTransponderOff = observation.position === null;
    return isTransponderOff ? { ...leg, stage: 'landed', onAtMs: Date.parse(leg.position.seenAt) } : leg;
  }

  const landing = observation.phaseRules.findProbableLanding(leg.position, nowMs);
  if (!landing) return leg;
  return { ...leg, stage: 'probablyLanded', onAtMs: Math.round(landing.onAtMs), landingAirport: landing.icao };
}

function applyBoardLanding(leg: LegState, boardFlight: SlotFlight): LegState {
  return {
    ...leg,
    stage: 'landed',
    onAtMs: parseOptionalTime(boardFlight.actual) ?? leg.onAtMs,
    landingAirport: SCHIPHOL_CODE,
  };
}

function summarizeRoute({ origin, destination, progress, eta }: FlightRoute): LegState['route'] {
  return {
    origin: getAirportCode(origin),
    destination: getAirportCode(destination),
    progress,
    etaMs: parseOptionalTime(eta),
  };
}

export function getAirportCode({ iata, icao }: Pick<RouteAirport, 'iata' | 'icao'>): string {
  return iata ?? icao;
}
