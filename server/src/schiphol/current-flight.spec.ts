import { describe, expect, it } from 'vitest';
import { selectCurrentFlight } from './current-flight.js';
import { buildBoardFlight } from './schiphol.fixture.js';

const MORNING_MS = Date.parse('2027-01-10T08:00Z');
const NEXT_MORNING_MS = Date.parse('2027-01-11T08:00Z');
const landedArrival = buildBoardFlight({ direction: 'arr', scheduledMs: MORNING_MS, actualMs: MORNING_MS });
const nextArrival = buildBoardFlight({ direction: 'arr', scheduledMs: NEXT_MORNING_MS });

describe('selectCurrentFlight', () => {
  it('selects an arrival that has just landed', () => {
    expect(selectCurrentFlight([landedArrival, nextArrival], Date.parse('2027-01-10T08:10Z'))).toBe(landedArrival);
  });

  it("selects tomorrow's arrival hours after today's has landed", () => {
    expect(selectCurrentFlight([landedArrival, nextArrival], Date.parse('2027-01-10T12:00Z'))).toBe(nextArrival);
  });

  it('selects a departure that may still be airborne', () => {
    const departed = buildBoardFlight({ scheduledMs: MORNING_MS, actualMs: MORNING_MS });
    const nextDeparture = buildBoardFlight({ scheduledMs: NEXT_MORNING_MS });

    expect(selectCurrentFlight([departed, nextDeparture], Date.parse('2027-01-10T12:00Z'))).toBe(departed);
  });

  it('falls back to a finished flight', () => {
    expect(selectCurrentFlight([landedArrival], Date.parse('2027-01-10T12:00Z'))).toBe(landedArrival);
  });
});
