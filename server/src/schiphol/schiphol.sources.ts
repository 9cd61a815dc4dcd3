import type { FlightDirection, SlotFlight } from './schiphol.schema.js';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** An operating flight as a board source reports it. Flight numbers have no leading zeros. */
export interface BoardRecord {
  /** The source's own id, which survives a change of schedule. */
  sourceId: string;
  flightNo: string;
  codeshares: string[];
  direction: FlightDirection;
  airportIata: string | null;
  registration: string | null;
  scheduledMs: number;
  estimatedMs: number | null;
  actualMs: number | null;
  /** Schiphol's public state codes, such as `BRD` or `CNX`, in any order. */
  stateCodes: string[];
  gate: string | null;
  belt: string | null;
  updatedAtMs: number;
}

/** Both calls resolve with every record of `range` or reject; neither returns a part. */
export interface BoardSource {
  fetchScheduled(range: TimeRange): Promise<BoardRecord[]>;
  fetchUpdated(range: TimeRange): Promise<BoardRecord[]>;
}

export type SlotTimes = Pick<SlotFlight, 'tobt' | 'tsat' | 'stand' | 'runway'>;

export interface SlotTimeSource {
  readonly lookupsPerMinute: number;
  /** Resolves with null when the source has no page for `flight`; rejects when the source fails. */
  fetchSlotTimes(flight: SlotFlight): Promise<SlotTimes | null>;
}

/** A source is null when it is not configured. */
export abstract class SchipholSources {
  abstract readonly board: BoardSource | null;
  abstract readonly slotTimes: SlotTimeSource | null;
}
