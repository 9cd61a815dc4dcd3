import { describe, expect, it } from 'vitest';
import { buildRawAtis } from '../weather.fixture.js';
import type { RawAtis } from '../weather.sources.js';
import { type AtisCandidate, selectAtis } from './atis-selection.js';

const NOW_MS = Date.parse('2027-01-10T12:30:00Z');

function buildCandidate(type: RawAtis['type'], time: string, overrides: Partial<AtisCandidate> = {}): AtisCandidate {
  const report = buildRawAtis({ type, issuedAt: `2027-01-10T${time}:00.000Z` });
  return { report, provider: 'faa', isListed: true, firstSeenAtMs: NOW_MS, ...overrides };
}

describe('selectAtis', () => {
  const arrival = buildCandidate('arrival', '12:00');
  const departure = buildCandidate('departure', '12:10');
  const openCopy = buildCandidate('combined', '12:20', { provider: 'airframes' });

  it('returns the departure report beside an arrival report', () => {
    expect(selectAtis([departure, arrival], NOW_MS)).toEqual({ atis: arrival, departureAtis: departure });
  });

  it('returns a lone departure report as the ATIS', () => {
    expect(selectAtis([departure], NOW_MS)).toEqual({ atis: departure, departureAtis: null });
  });

  it('returns a newer combined report alone', () => {
    const combined = buildCandidate('combined', '12:05');

    expect(selectAtis([arrival, departure, combined], NOW_MS)).toEqual({ atis: combined, departureAtis: null });
  });

  it('prefers a newer arrival report to a combined one', () => {
    expect(selectAtis([buildCandidate('combined', '11:00'), arrival], NOW_MS).atis).toBe(arrival);
  });

  it('prefers the report that arrived later when two have the same time', () => {
    const earlierCombined = buildCandidate('combined', '12:00', { firstSeenAtMs: NOW_MS - 60_000 });

    expect(selectAtis([earlierCombined, arrival], NOW_MS).atis).toBe(arrival);
  });

  it('prefers an official report to a newer open copy', () => {
    expect(selectAtis([openCopy, arrival], NOW_MS).atis).toBe(arrival);
  });

  it('prefers a newer open copy to a report that the official feed no longer lists', () => {
    expect(selectAtis([{ ...arrival, isListed: false }, openCopy], NOW_MS).atis).toBe(openCopy);
  });

  it('does not pair reports of different providers', () => {
    expect(selectAtis([arrival, { ...departure, provider: 'airframes' }], NOW_MS).departureAtis).toBeNull();
  });

  it('returns an official report whatever its age', () => {
    expect(selectAtis([arrival], Date.parse('2027-03-01T00:00:00Z')).atis).toBe(arrival);
  });
});
