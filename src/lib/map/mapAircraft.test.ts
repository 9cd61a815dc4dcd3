import { buildAircraftPosition } from '../../../test/builders/traffic';
import { combinePositions, createMapAircraft } from './mapAircraft';

const polled = buildAircraftPosition({ seenAt: '2027-01-10T13:00:00Z' });
const buildFollowed = (seenAt) =>
  createMapAircraft({ icao24: '484a12', registration: 'PH-BXA', lat: 53, lon: 5, seenAt });

it('keeps a full position over a bare one that is seconds newer', () => {
  expect(combinePositions([buildFollowed('2027-01-10T13:00:08Z'), polled])).toEqual(polled);
});

it('takes a bare position that is minutes newer, with the known callsign', () => {
  expect(combinePositions([polled, buildFollowed('2027-01-10T13:03:00Z')])).toMatchObject({
    lat: 53,
    callsign: 'KLM1002',
  });
});
