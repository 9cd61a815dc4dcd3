import { MINUTE_MS, SECOND_MS } from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';
import { isCompleted, isDisrupted } from './flightStatus';

const URGENT_SECONDS = 5 * 60;
/** Start-up may be requested from this long before TSAT until this long after it. */
const START_UP_MARGIN_MS = 5 * MINUTE_MS;

interface Countdown {
  /** "00:03:48" until TOBT, then "+02:10 late". */
  text: string;
  /** `urgent` and `late` are shown in red. */
  state: 'normal' | 'urgent' | 'late';
  /** Where the start-up window stands; only while late. */
  note: string | null;
}

/** False without a TOBT, and after off-block or cancellation. */
export function hasCountdown(flight: SlotFlight): flight is SlotFlight & { tobt: string } {
  return flight.tobt !== null && !isCompleted(flight) && !isDisrupted(flight);
}

export function getCountdown({ tobt, tsat }: { tobt: string; tsat: string | null }, nowMs: number): Countdown {
  const remainingSeconds = Math.floor((Date.parse(tobt) - nowMs) / SECOND_MS);
  if (remainingSeconds < 0) {
    const text = `+${formatClock([-remainingSeconds / 60, -remainingSeconds % 60])} late`;
    return { text, state: 'late', note: tsat === null ? null : describeStartUp(tsat, nowMs) };
  }
  const text = formatClock([remainingSeconds / 3600, (remainingSeconds / 60) % 60, remainingSeconds % 60]);
  return { text, state: remainingSeconds < URGENT_SECONDS ? 'urgent' : 'normal', note: null };
}

export function getStartUpWindow(tsat: string): { startMs: number; endMs: number } {
  return { startMs: Date.parse(tsat) - START_UP_MARGIN_MS, endMs: Date.parse(tsat) + START_UP_MARGIN_MS };
}

function describeStartUp(tsat: string, nowMs: number): string {
  const { startMs, endMs } = getStartUpWindow(tsat);
  if (nowMs < startMs) return 'Waiting for TSAT';
  return nowMs <= endMs ? 'Start-up window open' : 'Start-up window passed';
}

function formatClock(parts: number[]): string {
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}
