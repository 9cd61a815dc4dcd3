import { Board } from './board/board.js';
import type { SlotFlight } from './schiphol.schema.js';
import type { BoardRecord } from './schiphol.sources.js';

export function buildBoardRecord(overrides: Partial<BoardRecord> = {}): BoardRecord {
  return {
    sourceId: overrides.flightNo ?? 'KL1017',
    flightNo: 'KL1017',
    codeshares: [],
    direction: 'dep',
    airportIata: 'LHR',
    registration: 'PHBXC',
    scheduledMs: Date.parse('2027-01-10T13:05Z'),
    estimatedMs: null,
    actualMs: null,
    stateCodes: ['SCH'],
    gate: 'D24',
    belt: null,
    updatedAtMs: 0,
    ...overrides,
  };
}

export function buildBoard(records: BoardRecord[], now = '2027-01-10T13:00Z'): Board {
  return new Board(records, { findByIata: () => null }, Date.parse(now));
}

export function buildBoardFlight(overrides: Partial<BoardRecord> = {}): SlotFlight {
  const record = buildBoardRecord(overrides);
  return buildBoard([record]).findByNumber(record.flightNo)[0]!;
}

export function buildCdmPage({ name = 'KL1017', tobt = '13:11', tsat = '13:18', tobtClass = '' } = {}): string {
  return `
    <div class="flight-details">
      <h3 data-id="81" data-name="${name}">${name}</h3>
      <ul class="flight-timeline">
        <li><span>EOBT</span><span>13:05</span></li>
        <li class="${tobtClass}"><span>Tobt</span><span> ${tobt} </span></li>
        <li><span>TSAT</span><span>${tsat}</span></li>
      </ul>
      <ul class="positioning">
        <li><span>Runway</span><span>24</span></li>
        <li><span>Stand</span><span>D24</span></li>
      </ul>
    </div>`;
}
