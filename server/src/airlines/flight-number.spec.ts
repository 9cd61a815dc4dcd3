import { describe, expect, it } from 'vitest';
import {
  describeCallsign,
  getCallsignCandidates,
  normalizeAirlineCallsign,
  normalizeFlightNumber,
} from './flight-number.js';

describe('normalizeFlightNumber', () => {
  it.each([
    ['kl 0643', 'KL643'],
    [' b6\u2013 12 ', 'B612'],
    ['ＫＬ１００１', 'KL1001'],
    ['5x 0007', '5X7'],
    ['klm0643', 'KLM643'],
    ['PH-BXA', null],
    ['12345', null],
    ['', null],
  ])('reads %j as %j', (text, expected) => {
    expect(normalizeFlightNumber(text)).toBe(expected);
  });
});

describe('normalizeAirlineCallsign', () => {
  it.each([
    ['EZY0001', 'EZY1'],
    ['KLM12AB', 'KLM12AB'],
    ['N123AB', null],
    ['PHABC', null],
  ])('reads %j as %j', (callsign, expected) => {
    expect(normalizeAirlineCallsign(callsign)).toBe(expected);
  });
});

describe('getCallsignCandidates', () => {
  it('includes the zero-padded forms', () => {
    expect(getCallsignCandidates('JQ38').own).toEqual(['JST38', 'JST038', 'JST0038']);
  });

  it('includes every ICAO prefix of an IATA code', () => {
    expect(getCallsignCandidates('LH8200').own).toEqual(['DLH8200', 'GEC8200']);
  });

  it('lists regional partners separately', () => {
    expect(getCallsignCandidates('DL5123').partners).toEqual(['EDV5123', 'RPA5123', 'SKW5123']);
  });
});

describe('describeCallsign', () => {
  it('derives the flight number from a numeric callsign', () => {
    expect(describeCallsign('BAW0117')).toEqual({ airlineName: 'British Airways', flightNumber: 'BA117' });
  });

  it('derives no flight number from an alphanumeric callsign', () => {
    expect(describeCallsign('KLM12A')).toEqual({ airlineName: 'KLM', flightNumber: null });
  });

  it('derives no flight number for a regional partner', () => {
    expect(describeCallsign('RPA4500').flightNumber).toBeNull();
  });
});
