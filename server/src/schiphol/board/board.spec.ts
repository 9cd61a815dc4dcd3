import { describe, expect, it } from 'vitest';
import type { SlotFlight } from '../schiphol.schema.js';
import { buildBoard, buildBoardFlight, buildBoardRecord } from '../schiphol.fixture.js';

const parseTime = (time: string) => Date.parse(`2027-01-10T${time}Z`);
const getNumbers = (flights: SlotFlight[]) => flights.map(({ flightNo }) => flightNo);

describe('Board', () => {
  it.each([
    ['2027-01-10T22:59Z', '2027-01-10-dep-KL1017'],
    ['2027-01-10T23:00Z', '2027-01-11-dep-KL1017'],
    ['2027-07-10T22:00Z', '2027-07-11-dep-KL1017'],
  ])('identifies a flight at %s by its Amsterdam date', (scheduled, expectedId) => {
    expect(buildBoardFlight({ scheduledMs: Date.parse(scheduled) }).id).toBe(expectedId);
  });

  it('keeps the arrival and the departure of one flight number apart', () => {
    const board = buildBoard([buildBoardRecord({ direction: 'arr' }), buildBoardRecord({ direction: 'dep' })]);

    expect(board.findByNumber('KL1017')).toHaveLength(2);
  });

  it('keeps the later updated of two records of one flight', () => {
    const board = buildBoard([
      buildBoardRecord({ sourceId: '1', gate: 'D1', updatedAtMs: 1 }),
      buildBoardRecord({ sourceId: '2', gate: 'D2', updatedAtMs: 2 }),
    ]);

    expect(board.listTab('focus').map(({ gate }) => gate)).toEqual(['D2']);
  });

  it.each(['KL1017', 'kl 1017', 'DL57', 'dl-0057'])('finds a flight by the number %s', (typedNumber) => {
    const board = buildBoard([buildBoardRecord({ codeshares: ['DL57'] })]);

    expect(getNumbers(board.findByNumber(typedNumber))).toEqual(['KL1017']);
  });

  it('finds a flight by a registration with a hyphen', () => {
    expect(getNumbers(buildBoard([buildBoardRecord()]).findByRegistration('ph-bxc'))).toEqual(['KL1017']);
  });

  it('lists upcoming departures and arrivals in scheduled order', () => {
    const board = buildBoard([
      buildBoardRecord({ flightNo: 'KL2', scheduledMs: parseTime('15:00') }),
      buildBoardRecord({ flightNo: 'KL1', scheduledMs: parseTime('14:00'), direction: 'arr' }),
      buildBoardRecord({ flightNo: 'KL3', actualMs: parseTime('12:58') }),
    ]);

    expect(getNumbers(board.listTab('focus'))).toEqual(['KL1', 'KL2']);
  });

  it('lists departed flights by actual time, latest first', () => {
    const board = buildBoard([
      buildBoardRecord({ flightNo: 'KL1', scheduledMs: parseTime('11:00'), actualMs: parseTime('12:50') }),
      buildBoardRecord({ flightNo: 'KL2', scheduledMs: parseTime('12:00'), actualMs: parseTime('12:00') }),
      buildBoardRecord({ flightNo: 'KL3', direction: 'arr', actualMs: parseTime('12:00') }),
    ]);

    expect(getNumbers(board.listTab('departed'))).toEqual(['KL1', 'KL2']);
  });

  it.each([
    ['13:34', 'focus'],
    ['13:35', 'departed'],
  ] as const)('at %s lists a cancelled 13:05 departure under %s', (time, tab) => {
    const board = buildBoard([buildBoardRecord({ stateCodes: ['CNX'] })], `2027-01-10T${time}Z`);

    expect(getNumbers(board.listTab(tab))).toEqual(['KL1017']);
  });
});
