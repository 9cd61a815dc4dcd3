import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { capitalize } from 'es-toolkit';
import { getExpectedTimeMs } from '../../schiphol/current-flight.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { LegState } from '../evaluation-state.js';
import type { FlightFollow } from '../follow.schema.js';
import type { Delay } from '../rules/delay.rule.js';
import { hasLanded, SCHIPHOL_CODE } from '../rules/leg.rule.js';
import type { EvaluationContext } from '../rules/outcome.js';
import { formatDuration, getMinutesBetween, parseOptionalTime } from '../time.js';
import { BOARD_STATUS_LABELS, getBeltLabel, getBoardStatusLabel, type StatusLabel } from './board-labels.js';
import type { FlightCardProps } from './card.schema.js';

const NO_SIGNAL_AGE_MS = minutesToMilliseconds(5);
const CARD_LIFETIME_MS = minutesToMilliseconds(10);
const ON_TIME_TOLERANCE_MIN = 5;

type FlightStatus = FlightCardProps['status'];

interface FlightCardInput {
  follow: FlightFollow;
  leg: LegState;
  boardFlight: SlotFlight | null;
  boardStatus: SlotFlight['status'] | null;
  delay: Delay | null;
  flightName: string;
  link: string;
  isEnded: boolean;
}

export function buildFlightCard(input: FlightCardInput, { nowMs, palette }: EvaluationContext): FlightCardProps {
  const { follow, leg, boardFlight, isEnded } = input;
  const lastSeenAtMs = parseOptionalTime(leg.position?.seenAt ?? null);
  const status = getStatus(input, lastSeenAtMs === null ? 0 : nowMs - lastSeenAtMs);
  const isOperating = status !== 'cancelled' && status !== 'diverted';
  const arrivalAtMs = isOperating ? getArrivalMs(leg, boardFlight) : leg.onAtMs;
  const boardDepartureAtMs = isOperating && boardFlight?.direction === 'dep' ? getExpectedTimeMs(boardFlight) : null;
  const { origin, destination } = getPlannedEndpoints(leg, boardFlight);
  const hasLandedElsewhere =
    leg.stage === 'landed' && leg.landingAirport !== null && leg.landingAirport !== destination;
  return {
    followId: follow.id,
    palette,
    link: input.link,
    title: input.flightName,
    subtitle: leg.position?.registration ?? null,
    status,
    ...getStatusLabel(status, input),
    gate: boardFlight?.direction === 'dep' && status !== 'waiting' ? null : (boardFlight?.gate ?? null),
    origin,
    destination: hasLandedElsewhere ? leg.landingAirport : destination,
    departureAtMs: leg.offAtMs ?? parseOptionalTime(follow.offAt) ?? boardDepartureAtMs,
    arrivalAtMs,
    isArrivalEstimated: leg.stage !== 'landed',
    progress: getProgress(leg),
    detailLabel: getDetailLabel(status, input, arrivalAtMs === null ? null : getMinutesBetween(nowMs, arrivalAtMs)),
    ...getDelayLabel(isOperating && !hasLandedElsewhere ? input.delay : null),
    lastSeenAtMs,
    updatedAtMs: nowMs,
    staleAtMs: isEnded ? null : nowMs + CARD_LIFETIME_MS,
  };
}

function getStatus({ leg, boardStatus }: FlightCardInput, positionAgeMs: number): FlightStatus {
  if (boardStatus === 'diverted') return 'diverted';
  if (hasLanded(leg)) return 'landed';
  if (leg.stage === 'airborne') return positionAgeMs > NO_SIGNAL_AGE_MS ? 'no-signal' : 'airborne';
  return boardStatus === 'cancelled' ? 'cancelled' : 'waiting';
}

function getStatusLabel(status: FlightStatus, { leg, boardFlight }: FlightCardInput): StatusLabel {
  switch (status) {
    case 'waiting':
      if (boardFlight) return getBoardStatusLabel(boardFlight);
      return { statusLabel: leg.position ? 'On the ground' : 'Waiting', statusTone: 'neutral' };
    case 'airborne':
      return { statusLabel: capitalize(leg.phase?.phase ?? 'airborne'), statusTone: 'accent' };
    case 'no-signal':
      return { statusLabel: 'No signal', statusTone: 'warning' };
    default:
      if (status === 'landed' && leg.stage === 'probablyLanded')
        return { statusLabel: 'Probably landed', statusTone: 'warning' };
      return BOARD_STATUS_LABELS[status];
  }
}

function getDetailLabel(
  status: FlightStatus,
  { leg, boardFlight }: FlightCardInput,
  remainingMin: number | null,
): string {
  if (hasLanded(leg)) {
    const arrivalLabel = leg.landingAirport ? `Arrived at ${leg.landingAirport}` : 'Flight ended';
    if (leg.stage === 'probablyLanded') return 'Signal lost before touchdown';
    return (status === 'landed' && getBeltLabel(boardFlight)) || arrivalLabel;
  }
  if (status === 'cancelled' || status === 'diverted') return 'Check with the airline';
  if (status === 'waiting') return leg.position ? 'Waiting for takeoff' : 'Not transmitting yet';
  if (remainingMin === null) return 'Arrival time not known';
  if (remainingMin > 0) return `Lands in about ${formatDuration(remainingMin)}`;
  return status === 'airborne' ? 'Landing soon' : 'Landing not confirmed';
}

function getPlannedEndpoints(
  { route }: LegState,
  boardFlight: SlotFlight | null,
): Pick<FlightCardProps, 'origin' | 'destination'> {
  const origin = route?.origin ?? null;
  const destination = route?.destination ?? null;
  if (!boardFlight) return { origin, destination };
  return boardFlight.direction === 'dep'
    ? { origin: SCHIPHOL_CODE, destination: boardFlight.airportIata ?? destination }
    : { origin: boardFlight.airportIata ?? origin, destination: SCHIPHOL_CODE };
}

function getArrivalMs(leg: LegState, boardFlight: SlotFlight | null): number | null {
  if (hasLanded(leg)) return leg.onAtMs;
  return boardFlight?.direction === 'arr' ? getExpectedTimeMs(boardFlight) : (leg.route?.etaMs ?? null);
}

function getProgress(leg: LegState): number | null {
  if (hasLanded(leg)) return 1;
  return leg.stage === 'airborne' ? (leg.route?.progress ?? null) : 0;
}

function getDelayLabel(delay: Delay | null): Pick<FlightCardProps, 'delayMin' | 'delayLabel' | 'delayTone'> {
  if (!delay) return { delayMin: null, delayLabel: null, delayTone: 'neutral' };
  const { delayMin } = delay;
  if (Math.abs(delayMin) < ON_TIME_TOLERANCE_MIN) return { delayMin, delayLabel: 'On time', delayTone: 'good' };
  return delayMin > 0
    ? { delayMin, delayLabel: `${formatDuration(delayMin)} late`, delayTone: 'warning' }
    : { delayMin, delayLabel: `${formatDuration(-delayMin)} early`, delayTone: 'good' };
}
