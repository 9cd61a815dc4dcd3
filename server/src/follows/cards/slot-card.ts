import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { getExpectedTimeMs } from '../../schiphol/current-flight.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { BOARDS_LINK } from '../links.js';
import { getBoardStatus, isBoardFlightOver } from '../rules/board.rule.js';
import type { EvaluationContext } from '../rules/outcome.js';
import { formatAmsterdamTime, parseOptionalTime } from '../time.js';
import { getBeltLabel, getBoardStatusLabel } from './board-labels.js';
import type { SlotCardProps } from './card.schema.js';

const RED_WINDOW_MS = minutesToMilliseconds(5);
const START_UP_WINDOW_MS = minutesToMilliseconds(5);

export function buildSlotCard(
  followId: string,
  flight: SlotFlight,
  { nowMs, palette }: EvaluationContext,
): SlotCardProps {
  const status = getBoardStatus(flight);
  const tobtAtMs = parseOptionalTime(flight.tobt);
  const tsatAtMs = parseOptionalTime(flight.tsat);
  return {
    followId,
    palette,
    link: BOARDS_LINK,
    title: flight.flightNo,
    subtitle: flight.city,
    status: status === 'scheduled' || status === 'boarding' || status === 'delayed' ? 'waiting' : status,
    ...getBoardStatusLabel(flight),
    gate: flight.gate,
    ...getCountdown(isBoardFlightOver(flight) ? null : tobtAtMs, nowMs),
    tobtAtMs,
    timeLabel: formatAmsterdamTime(getExpectedTimeMs(flight)),
    tobtLabel: tobtAtMs === null ? null : formatAmsterdamTime(tobtAtMs),
    tsatLabel: tsatAtMs === null ? null : formatAmsterdamTime(tsatAtMs),
    detailLabel: getDetailLabel(flight, nowMs),
    updatedAtMs: nowMs,
  };
}

function getCountdown(tobtAtMs: number | null, nowMs: number): Pick<SlotCardProps, 'countdown' | 'staleAtMs'> {
  if (tobtAtMs === null) return { countdown: 'none', staleAtMs: null };
  if (nowMs >= tobtAtMs) return { countdown: 'late', staleAtMs: null };
  const redAtMs = tobtAtMs - RED_WINDOW_MS;
  return nowMs >= redAtMs ? { countdown: 'red', staleAtMs: tobtAtMs } : { countdown: 'normal', staleAtMs: redAtMs };
}

function getDetailLabel(flight: SlotFlight, nowMs: number): string | null {
  if (flight.direction === 'arr') return getBeltLabel(flight);
  if (isBoardFlightOver(flight)) return null;
  if (flight.tobt === null) return 'No TOBT yet';
  if (flight.tsat === null) return null;

  const untilTsatMs = Date.parse(flight.tsat) - nowMs;
  if (Math.abs(untilTsatMs) <= START_UP_WINDOW_MS) return 'Start-up window open';
  return untilTsatMs > 0 && nowMs >= Date.parse(flight.tobt) ? 'Waiting for TSAT' : null;
}
