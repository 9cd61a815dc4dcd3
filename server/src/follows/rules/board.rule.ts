import { compact } from 'es-toolkit';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { BoardBaseline, FollowEvent } from '../evaluation-state.js';
import { formatAmsterdamTime, getMinutesBetween, parseOptionalTime } from '../time.js';

const MIN_SLOT_MOVE_MIN = 5;
const FINAL_STATUSES: SlotFlight['status'][] = ['departed', 'landed', 'cancelled', 'diverted'];

interface BoardChange {
  baseline: BoardBaseline;
  events: FollowEvent[];
  /** Minutes by which a reported TOBT move is later; 0 without one. */
  tobtMoveMin: number;
}

export function isBoardFlightOver(flight: SlotFlight): boolean {
  return flight.actual !== null || FINAL_STATUSES.includes(flight.status);
}

/** Returns the status, with an actual time counting as departed or landed before the board says so. */
export function getBoardStatus(flight: SlotFlight): SlotFlight['status'] {
  if (flight.actual === null || FINAL_STATUSES.includes(flight.status)) return flight.status;
  return flight.direction === 'dep' ? 'departed' : 'landed';
}

/** Compares `flight` with `previous`. A first value, and a value that disappears, are not changes. */
export function findBoardChange(previous: BoardBaseline | null, flight: SlotFlight): BoardChange {
  const tobt = compareSlotTime('TOBT', previous?.tobtMs ?? null, flight.tobt);
  const tsat = compareSlotTime('TSAT', previous?.tsatMs ?? null, flight.tsat);
  const baseline: BoardBaseline = {
    flightId: flight.id,
    status: getBoardStatus(flight),
    gate: flight.gate ?? previous?.gate ?? null,
    tobtMs: tobt.baselineMs,
    tsatMs: tsat.baselineMs,
  };
  if (!previous) return { baseline, events: [], tobtMoveMin: 0 };

  const statusEvent = baseline.status === previous.status ? null : buildStatusEvent(flight);
  const events = isBoardFlightOver(flight)
    ? [statusEvent]
    : [buildGateEvent(previous.gate, flight), buildSlotEvent(flight, compact([tobt.clause, tsat.clause]))];
  return { baseline, events: compact(events), tobtMoveMin: tobt.moveMin };
}

interface SlotTimeChange {
  baselineMs: number | null;
  moveMin: number;
  clause: string | null;
}

/** The baseline stays until a move is reported, so that small moves add up. */
function compareSlotTime(name: string, baselineMs: number | null, time: string | null): SlotTimeChange {
  const timeMs = parseOptionalTime(time);
  if (baselineMs === null || timeMs === null) return { baselineMs: baselineMs ?? timeMs, moveMin: 0, clause: null };

  const moveMin = getMinutesBetween(baselineMs, timeMs);
  if (Math.abs(moveMin) < MIN_SLOT_MOVE_MIN) return { baselineMs, moveMin: 0, clause: null };
  const clause = `${name} moved from ${formatAmsterdamTime(baselineMs)} to ${formatAmsterdamTime(timeMs)}`;
  return { baselineMs: timeMs, moveMin, clause };
}

function buildSlotEvent(flight: SlotFlight, clauses: string[]): FollowEvent | null {
  if (clauses.length === 0) return null;
  return {
    kind: 'slot',
    title: `${flight.flightNo} has a new slot time`,
    sentence: `${clauses.join(' and ')} Amsterdam time.`,
  };
}

function buildGateEvent(previousGate: string | null, { flightNo, gate }: SlotFlight): FollowEvent | null {
  if (previousGate === null || gate === null || gate === previousGate) return null;
  return {
    kind: 'gate',
    title: `${flightNo} moved to gate ${gate}`,
    sentence: `The gate changed from ${previousGate} to ${gate}.`,
  };
}

function buildStatusEvent(flight: SlotFlight): FollowEvent | null {
  const { flightNo, actual, belt } = flight;
  const atActualTime = actual ? ` at ${formatAmsterdamTime(Date.parse(actual))} Amsterdam time` : '';
  switch (getBoardStatus(flight)) {
    case 'cancelled':
      return {
        kind: 'cancellation',
        title: `${flightNo} is cancelled`,
        sentence: 'Check with the airline for other flights.',
      };
    case 'diverted':
      return {
        kind: 'diversion',
        title: `${flightNo} is diverted`,
        sentence: 'Schiphol lists this flight as diverted.',
      };
    case 'departed':
      return { kind: 'offBlock', title: `${flightNo} has departed`, sentence: `Left the gate${atActualTime}.` };
    case 'landed':
      return {
        kind: 'landing',
        title: `${flightNo} has landed`,
        sentence: `Landed at Schiphol${atActualTime}.${belt ? ` Baggage belt ${belt}.` : ''}`,
      };
    default:
      return null;
  }
}
