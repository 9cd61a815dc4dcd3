import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { EvaluationState, FollowEvent } from '../evaluation-state.js';
import type { FlightFollow, SlotFollow } from '../follow.schema.js';
import { findBoardChange } from './board.rule.js';
import { type Delay, findDelayEvents } from './delay.rule.js';

/** The estimate and the slot times come from two sources, which report the same delay up to this long apart. */
const SOURCE_LAG_MS = minutesToMilliseconds(3);
const TOBT_TOLERANCE_MS = minutesToMilliseconds(10);

interface ScheduleInput {
  follow: FlightFollow | SlotFollow;
  state: EvaluationState;
  flightName: string;
  boardFlight: SlotFlight | null;
  delay: Delay | null;
}

interface ScheduleChange extends Pick<EvaluationState, 'board' | 'delayNotifiedAtMs'> {
  events: FollowEvent[];
}

/** Applies the delay and board rules so that a delay that also moves TOBT is one message, whichever arrives first. */
export function findScheduleChange(input: ScheduleInput, nowMs: number): ScheduleChange {
  const { follow, state, flightName, boardFlight, delay } = input;
  const { delayNotifiedAtMs } = state;
  const delayEvents = findDelayEvents({ follow, flightName, delay, delayNotifiedAtMs }, nowMs);
  const boardChange = boardFlight && findBoardChange(state.board, boardFlight);

  const isTobtDelayed = (boardChange?.tobtMoveMin ?? 0) >= follow.delayThresholdMin;
  const isDelayJustReported = delayNotifiedAtMs !== null && nowMs - delayNotifiedAtMs <= SOURCE_LAG_MS;
  const isSlotMoveReported = isTobtDelayed && isDelayJustReported && isTobtWithinEstimate(boardFlight);
  const boardEvents = (boardChange?.events ?? []).filter(({ kind }) => kind !== 'slot' || !isSlotMoveReported);

  return {
    board: boardChange?.baseline ?? state.board,
    delayNotifiedAtMs: delayEvents.length > 0 || isTobtDelayed ? nowMs : delayNotifiedAtMs,
    events: [...delayEvents, ...boardEvents],
  };
}

/** A TOBT well past the public estimate is a further delay, which the earlier message did not cover. */
function isTobtWithinEstimate(flight: SlotFlight | null): boolean {
  if (!flight?.tobt || !flight.estimated) return false;
  return Date.parse(flight.tobt) - Date.parse(flight.estimated) <= TOBT_TOLERANCE_MS;
}
