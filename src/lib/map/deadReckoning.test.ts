import { buildAircraftPosition } from '../../../test/builders/traffic';
import { getDisplayPosition } from './deadReckoning';

const SEEN_AT = '2027-01-10T12:00:00Z';
const getTimeAfterSeconds = (seconds: number) => Date.parse(SEEN_AT) + seconds * 1000;
const northbound = buildAircraftPosition({ lat: 52, lon: 4, gsKt: 360, trackDeg: 0, seenAt: SEEN_AT });

describe('getDisplayPosition', () => {
  it('moves an aircraft at 360 kt one minute of latitude in 10 s', () => {
    expect(getDisplayPosition(northbound, getTimeAfterSeconds(10)).lat).toBeCloseTo(52 + 1 / 60, 4);
  });

  it('crosses the antimeridian', () => {
    const eastbound = { ...northbound, lat: 0, lon: 179.99, trackDeg: 90 };
    expect(getDisplayPosition(eastbound, getTimeAfterSeconds(30)).lon).toBeCloseTo(-179.96, 3);
  });

  it('shows a stale position where it was reported', () => {
    expect(getDisplayPosition(northbound, getTimeAfterSeconds(61))).toEqual({ lat: 52, lon: 4 });
  });

  it.each([{ trackDeg: null }, { gsKt: null }, { onGround: true }])('does not move an aircraft with %j', (change) => {
    expect(getDisplayPosition({ ...northbound, ...change }, getTimeAfterSeconds(10))).toEqual({ lat: 52, lon: 4 });
  });
});
