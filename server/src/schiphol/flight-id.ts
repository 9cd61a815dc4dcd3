import { formatAmsterdamDate } from './amsterdam-time.js';
import type { BoardRecord } from './schiphol.sources.js';

export function buildFlightId(flight: Pick<BoardRecord, 'scheduledMs' | 'direction' | 'flightNo'>): string {
  return `${formatAmsterdamDate(flight.scheduledMs)}-${flight.direction}-${flight.flightNo}`;
}
