import { parseMapTarget } from './mapTarget';

const LINK = { icao24: '484A12', lat: '52.3', lon: '-4.7', seenAt: '2027-01-10T12:00:00Z' };

describe('parseMapTarget', () => {
  it('reads an aircraft and its position from the strings of a link', () => {
    expect(parseMapTarget(LINK)).toMatchObject({
      icao24: '484a12',
      lastKnown: { lat: 52.3, lon: -4.7, seenAt: '2027-01-10T12:00:00Z' },
    });
  });

  it.each([{ lat: '' }, { lat: 'north' }, { lat: '91' }, { lon: undefined }])(
    'ignores the position with %j',
    (change) => {
      expect(parseMapTarget({ ...LINK, ...change })).toEqual({ kind: 'aircraft', icao24: '484a12', lastKnown: null });
    },
  );

  it('keeps a position whose time is unreadable', () => {
    expect(parseMapTarget({ ...LINK, seenAt: 'noon' })).toMatchObject({ lastKnown: { lat: 52.3, seenAt: null } });
  });

  it('reads an airport code in any case', () => {
    expect(parseMapTarget({ airport: 'eham' })).toMatchObject({ kind: 'airport', airport: { icao: 'EHAM' } });
  });

  it.each([undefined, {}, { icao24: 'PH-BXA' }, { airport: 'Schiphol' }])('finds no target in %j', (params) => {
    expect(parseMapTarget(params)).toBeNull();
  });
});
