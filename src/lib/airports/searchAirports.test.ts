import { searchAirports } from './searchAirports';

const searchCodes = (query: string) => searchAirports(query).map(({ icao }) => icao);

describe('searchAirports', () => {
  it.each([
    ['KJFK', 'KJFK'],
    [' jfk ', 'KJFK'],
    ['J.F.K.', 'KJFK'],
    ['zurich', 'LSZH'],
    ['ZÜRICH', 'LSZH'],
    ['zuerich', 'LSZH'],
    ["o'hare", 'KORD'],
    ['O’Hare', 'KORD'],
    ['ohare', 'KORD'],
    ['o hare', 'KORD'],
    ['sao  paulo', 'SBGR'],
    ['saint louis', 'KSTL'],
    ['schiphol amsterdam', 'EHAM'],
    ['Hong Kong International Airport', 'VHHH'],
    ['heathrow airp', 'EGLL'],
    ['KPBI', 'KDJT'],
  ])('finds "%s" as %s', (query, expectedIcao) => {
    expect(searchCodes(query)[0]).toBe(expectedIcao);
  });

  it('ranks an exact IATA code above larger airports that match by name', () => {
    const codes = searchCodes('san');

    expect(codes[0]).toBe('KSAN');
    expect(codes).toContain('KSFO');
  });

  it('ranks larger airports first', () => {
    const codes = searchCodes('london');

    expect(codes.indexOf('EGLL')).toBeLessThan(codes.indexOf('EGLC'));
  });

  it('lists an airport once when both its code and its name match', () => {
    expect(searchCodes('ams').filter((icao) => icao === 'EHAM')).toHaveLength(1);
  });

  it('does not match the middle of a word', () => {
    expect(searchCodes('chiphol')).toEqual([]);
  });

  it.each(['', 'k', ' k ', '.*', '東京', 'x'.repeat(100_000)])('finds nothing for unusable query %#', (query) => {
    expect(searchAirports(query)).toEqual([]);
  });

  it('limits a broad query to 25 results', () => {
    expect(searchAirports('sa')).toHaveLength(25);
  });
});
