import { describe, expect, it } from 'vitest';
import { buildBoardFlight, buildCdmPage } from '../schiphol.fixture.js';
import { parseCdmPage } from './cdm-page.js';

const flight = buildBoardFlight();

describe('parseCdmPage', () => {
  it('reads TOBT and TSAT as UTC, with the stand and the runway', () => {
    expect(parseCdmPage(buildCdmPage(), flight)).toEqual({
      tobt: '2027-01-10T13:11:00.000Z',
      tsat: '2027-01-10T13:18:00.000Z',
      stand: 'D24',
      runway: '24',
    });
  });

  it.each([
    ['2027-01-10T23:55Z', '00:05', '2027-01-11T00:05:00.000Z'],
    ['2027-01-11T00:05Z', '23:58', '2027-01-10T23:58:00.000Z'],
  ])('dates the TOBT of a flight at %s across midnight', (scheduled, tobt, expectedTobt) => {
    const nightFlight = buildBoardFlight({ scheduledMs: Date.parse(scheduled) });

    expect(parseCdmPage(buildCdmPage({ tobt }), nightFlight)?.tobt).toBe(expectedTobt);
  });

  it.each(['', '--:--', '24:10', '13:61', '13:11 LT', '1311'])('reads the value "%s" as no TOBT', (tobt) => {
    expect(parseCdmPage(buildCdmPage({ tobt }), flight)?.tobt).toBeNull();
  });

  it.each(['09:00', '21:00'])('rejects a TOBT of %s for a flight at 13:05', (tobt) => {
    expect(parseCdmPage(buildCdmPage({ tobt }), flight)?.tobt).toBeNull();
  });

  it('does not trust a time marked as unset', () => {
    expect(parseCdmPage(buildCdmPage({ tobtClass: 'unset' }), flight)?.tobt).toBeNull();
  });

  it("rejects another flight's page", () => {
    expect(parseCdmPage(buildCdmPage({ name: 'KL101' }), flight)).toBeNull();
  });
});
