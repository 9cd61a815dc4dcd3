import { describe, expect, it } from 'vitest';
import { buildRawMetar } from '../weather.fixture.js';
import type { RawMetar } from '../weather.sources.js';
import { METAR_FEED } from './feed-definitions.js';
import { mergeReports } from './report-snapshot.js';

const FIRST_POLL_MS = 1000;
const SECOND_POLL_MS = 2000;
const metar = buildRawMetar();
const newerMetar = buildRawMetar({ raw: 'SPECI EHAM 101240Z 27030KT', observedAt: '2027-01-10T12:40:00.000Z' });
const firstSnapshot = mergeReports(null, [metar], METAR_FEED.identity, FIRST_POLL_MS);

function mergeSecondPoll(reports: RawMetar[]) {
  return mergeReports(firstSnapshot, reports, METAR_FEED.identity, SECOND_POLL_MS);
}

describe('mergeReports', () => {
  it('replaces a report whose text has changed', () => {
    const stored = mergeSecondPoll([newerMetar]).reportsByKey.get('EHAM');

    expect(stored).toEqual({ report: newerMetar, firstSeenAtMs: SECOND_POLL_MS });
  });

  it('keeps the times of a report whose text is unchanged', () => {
    const stored = mergeSecondPoll([{ ...metar, observedAt: '2027-02-10T12:25:00.000Z' }]).reportsByKey.get('EHAM');

    expect(stored).toEqual({ report: metar, firstSeenAtMs: FIRST_POLL_MS });
  });

  it('takes the latest of several reports for one station', () => {
    expect(mergeSecondPoll([metar, newerMetar, metar]).reportsByKey.get('EHAM')?.report).toBe(newerMetar);
  });

  it('keeps a report that the poll lacks, and no longer lists it', () => {
    const { reportsByKey, listedKeys } = mergeSecondPoll([buildRawMetar({ icao: 'EGLL' })]);

    expect(reportsByKey.get('EHAM')?.report).toBe(metar);
    expect(listedKeys).toEqual(new Set(['EGLL']));
  });

  it('ignores an empty poll', () => {
    expect(mergeSecondPoll([])).toBe(firstSnapshot);
  });
});
