import { buildSlotFlight } from '../../../test/builders/boards';
import { findMatchingCodeshare, searchFlights } from './searchFlights';

const toNewYork = buildSlotFlight({
  flightNo: 'KL643',
  city: 'New York',
  airportIata: 'JFK',
  registration: 'PHBVA',
  codeshares: ['DL57'],
});
const toSaoPaulo = buildSlotFlight({ flightNo: 'KL791', city: 'São Paulo', airportIata: 'GRU', registration: null });
const flights = [toNewYork, toSaoPaulo];

describe('searchFlights', () => {
  it.each(['KL643', ' kl 643 ', 'kl0643', '643', '0643', 'DL 0057', 'new york', 'York', 'jfk', 'ph–bva', 'PH BV'])(
    'finds a flight by "%s"',
    (query) => {
      expect(searchFlights(flights, query)).toEqual([toNewYork]);
    },
  );

  it('ignores accents', () => {
    expect(searchFlights(flights, 'sao paulo')).toEqual([toSaoPaulo]);
  });

  it.each(['ork', '.*', '東京'])('finds nothing for "%s"', (query) => {
    expect(searchFlights(flights, query)).toEqual([]);
  });

  it('returns every flight for a blank query', () => {
    expect(searchFlights(flights, ' ')).toEqual(flights);
  });
});

describe('findMatchingCodeshare', () => {
  it.each([
    ['dl 57', 'DL57'],
    ['kl 643', null],
    ['', null],
  ])('for "%s" returns %s', (query, expectedCodeshare) => {
    expect(findMatchingCodeshare(toNewYork, query)).toBe(expectedCodeshare);
  });
});
