import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { FollowEvent, LegState } from '../evaluation-state.js';
import type { FlightFollow, SlotFollow } from '../follow.schema.js';
import { formatAmsterdamTime, formatDuration, getMinutesBetween } from '../time.js';
import { isBoardFlightOver } from './board.rule.js';

const REPEAT_INTERVAL_MS = minutesToMilliseconds(30);
/** An estimate further in the past comes from a feed that has stopped, or from an aircraft that is out of reception. */
const MAX_OVERDUE_MS = minutesToMilliseconds(30);

export interface Delay {
  /** Negative when early. */
  delayMin: number;
  expectedAtMs: number;
  basis: 'boardDeparture' | 'boardArrival' | 'confirmedArrival';
  /** `expectedAtMs` is an actual time, or the flight no longer operates. */
  isFinal: boolean;
}

export function getBoardDelay(flight: SlotFlight): Delay | null {
  const expectedAt = flight.actual ?? flight.estimated;
  if (expectedAt === null) return null;
  const expectedAtMs = Date.parse(expectedAt);
  return {
    delayMin: getMinutesBetween(Date.parse(flight.scheduled), expectedAtMs),
    expectedAtMs,
    basis: flight.direction === 'dep' ? 'boardDeparture' : 'boardArrival',
    isFinal: isBoardFlightOver(flight),
  };
}

/** The board's times apply until a departure has left Schiphol; otherwise the arrival time that the user confirmed. */
export function getFlightDelay(follow: FlightFollow, leg: LegState, boardFlight: SlotFlight | null): Delay | null {
  const hasLeftSchiphol = boardFlight?.direction === 'dep' && (boardFlight.actual !== null || leg.stage === 'airborne');
  if (boardFlight && !hasLeftSchiphol) return getBoardDelay(boardFlight);

  const expectedAtMs = leg.onAtMs ?? leg.route?.etaMs ?? null;
  if (follow.referenceArrivalAt === null || expectedAtMs === null) return null;
  return {
    delayMin: getMinutesBetween(Date.parse(follow.referenceArrivalAt), expectedAtMs),
    expectedAtMs,
    basis: 'confirmedArrival',
    isFinal: leg.onAtMs !== null,
  };
}

interface DelayInput {
  follow: FlightFollow | SlotFollow;
  flightName: string;
  delay: Delay | null;
  delayNotifiedAtMs: number | null;
}

export function findDelayEvents(
  { follow, flightName, delay, delayNotifiedAtMs }: DelayInput,
  nowMs: number,
): FollowEvent[] {
  if (!follow.notifyDelay || !delay || delay.isFinal || delay.delayMin < follow.delayThresholdMin) return [];
  if (nowMs - delay.expectedAtMs > MAX_OVERDUE_MS) return [];
  if (delayNotifiedAtMs !== null && nowMs - delayNotifiedAtMs < REPEAT_INTERVAL_MS) return [];
  return [
    {
      kind: 'delay',
      title: `${flightName} is delayed ${formatDuration(delay.delayMin)}`,
      sentence: describeDelay(delay),
    },
  ];
}

function describeDelay({ basis, delayMin, expectedAtMs }: Delay): string {
  if (basis === 'confirmedArrival') {
    return `Now expected to land about ${formatDuration(delayMin)} after the time you confirmed.`;
  }
  const verb = basis === 'boardDeparture' ? 'leave' : 'land';
  return `Now expected to ${verb} at ${formatAmsterdamTime(expectedAtMs)} Amsterdam time.`;
}
