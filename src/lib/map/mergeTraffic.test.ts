import { buildAircraftPosition } from '../../../test/builders/traffic';
import { mergeTraffic } from './mergeTraffic';

const SEEN_AT = '2027-01-10T12:00:00Z';
const getTimeAfterSeconds = (seconds: number) => Date.parse(SEEN_AT) + seconds * 1000;
const AREA = { lat: 52, lon: 4, nm: 60 };
const aircraft = buildAircraftPosition({ lat: 52, lon: 4, gsKt: 360, trackDeg: 0, seenAt: SEEN_AT });

describe('mergeTraffic', () => {
  it('replaces a position with the polled one', () => {
    const moved = { ...aircraft, lat: 52.1 };
    expect(mergeTraffic([aircraft], [moved], AREA, getTimeAfterSeconds(10))).toEqual([moved]);
  });

  it('keeps an aircraft through a reception gap', () => {
    expect(mergeTraffic([aircraft], [], AREA, getTimeAfterSeconds(300))).toEqual([aircraft]);
  });

  it('drops an aircraft after 300 s', () => {
    expect(mergeTraffic([aircraft], [], AREA, getTimeAfterSeconds(301))).toEqual([]);
  });

  it('drops an aircraft that has flown out of the area', () => {
    expect(mergeTraffic([{ ...aircraft, lat: 52.99 }], [], AREA, getTimeAfterSeconds(10))).toEqual([]);
  });
});
