import { getExpectedTimeMs } from '../../schiphol/current-flight.js';
import { buildSlotCard } from '../cards/slot-card.js';
import type { EvaluationState } from '../evaluation-state.js';
import type { SlotFollow } from '../follow.schema.js';
import { BOARDS_LINK } from '../links.js';
import type { SlotObservation } from '../observation/observation.js';
import { isBoardFlightOver } from './board.rule.js';
import { getBoardDelay } from './delay.rule.js';
import type { EvaluationContext, Outcome } from './outcome.js';
import { getNextCheckMs } from './polling.rule.js';
import { findScheduleChange } from './schedule.rule.js';

export function evaluateSlot(
  follow: SlotFollow,
  state: EvaluationState,
  { boardFlight }: SlotObservation,
  context: EvaluationContext,
): Outcome {
  const { nowMs } = context;
  if (!boardFlight)
    return { state, events: [], card: null, link: BOARDS_LINK, nextCheckAtMs: getNextCheckMs(null, nowMs) };

  const { events, ...schedule } = findScheduleChange(
    { follow, state, flightName: boardFlight.flightNo, boardFlight, delay: getBoardDelay(boardFlight) },
    nowMs,
  );
  const props = buildSlotCard(follow.id, boardFlight, context);
  const eventAtMs = props.tobtAtMs ?? getExpectedTimeMs(boardFlight);
  return {
    state: { ...state, ...schedule, isEnded: isBoardFlightOver(boardFlight) },
    events,
    card: { name: 'SlotCard', props },
    link: BOARDS_LINK,
    nextCheckAtMs: Math.min(getNextCheckMs(eventAtMs, nowMs), props.staleAtMs ?? Infinity),
  };
}
