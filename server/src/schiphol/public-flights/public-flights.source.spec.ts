import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { setFault, UPSTREAM_FAULTS } from '../../../test/support/upstream-faults.js';
import { buildFlightRow, startPublicFlightsServer } from './public-flights.fixture.js';
import { PublicFlightsSource } from './public-flights.source.js';

const createRange = (start: string, end: string) => ({ startMs: Date.parse(start), endMs: Date.parse(end) });
const AFTERNOON = createRange('2027-01-10T12:00Z', '2027-01-10T14:00Z');
const THREE_PAGES = range(45).map((index) => buildFlightRow({ flightName: `KL${1000 + index}` }));

async function startSource(rows = [buildFlightRow()], options = {}) {
  const api = await startPublicFlightsServer(rows);
  const source = new PublicFlightsSource({ ...api.settings, requestsPerMinute: Infinity, timeoutMs: 5000, ...options });
  return { ...api, source };
}

async function fetchRecords(rows: Record<string, unknown>[], timeRange = AFTERNOON) {
  return (await startSource(rows)).source.fetchScheduled(timeRange);
}

describe('rows', () => {
  it('maps a departure', async () => {
    const row = buildFlightRow({
      id: '138138794666126197',
      flightName: 'KL0887',
      aircraftRegistration: 'PHBVA',
      gate: 'F4',
      route: { destinations: ['BKK', 'HKG'] },
      publicEstimatedOffBlockTime: '2027-01-10T14:30:00.000+01:00',
      actualOffBlockTime: null,
    });

    expect(await fetchRecords([row])).toEqual([
      {
        sourceId: '138138794666126197',
        flightNo: 'KL887',
        codeshares: [],
        direction: 'dep',
        airportIata: 'HKG',
        registration: 'PHBVA',
        scheduledMs: Date.parse('2027-01-10T13:05Z'),
        estimatedMs: Date.parse('2027-01-10T13:30Z'),
        actualMs: null,
        stateCodes: ['SCH'],
        gate: 'F4',
        belt: null,
        updatedAtMs: Date.parse('2027-01-10T08:00Z'),
      },
    ]);
  });

  it('maps the origin, landing time and belts of an arrival', async () => {
    const row = buildFlightRow({
      flightDirection: 'A',
      route: { destinations: ['HKG', 'BKK'] },
      actualLandingTime: '2027-01-10T13:57:31.000+01:00',
      baggageClaim: { belts: ['15', '16'] },
    });

    expect(await fetchRecords([row])).toMatchObject([
      { direction: 'arr', airportIata: 'HKG', actualMs: Date.parse('2027-01-10T12:57:31Z'), belt: '15, 16' },
    ]);
  });

  it('merges codeshare rows into the operating flight', async () => {
    const codeshares = { codeshares: ['DL0057'] };
    const rows = [
      buildFlightRow({ codeshares }),
      buildFlightRow({ flightName: 'DL0057', mainFlight: 'KL1017', codeshares }),
    ];

    expect(await fetchRecords(rows)).toMatchObject([{ flightNo: 'KL1017', codeshares: ['DL57'] }]);
  });

  it('drops one bad row alone', async () => {
    const rows = [buildFlightRow({ flightName: 'KL1001', flightDirection: 7 }), buildFlightRow()];

    expect(await fetchRecords(rows)).toMatchObject([{ flightNo: 'KL1017' }]);
  });
});

describe('paging', () => {
  it('reads pages until the Link header has no next', async () => {
    expect(await fetchRecords(THREE_PAGES)).toHaveLength(45);
  });

  it('reads 204 as no flights', async () => {
    expect(await fetchRecords([])).toEqual([]);
  });

  it.each([500, 204])('rejects when a later page answers %i', async (status) => {
    const { source, state } = await startSource(THREE_PAGES);
    state.repliesByPage.set(1, { status });

    await expect(source.fetchScheduled(AFTERNOON)).rejects.toMatchObject({ name: 'UpstreamError' });
  });

  it('passes on the Retry-After of a 429', async () => {
    const { source, state } = await startSource();
    state.repliesByPage.set(0, { status: 429, headers: { 'retry-after': '90' } });

    await expect(source.fetchScheduled(AFTERNOON)).rejects.toMatchObject({ retryAfterMs: 90_000 });
  });

  it('selects updates by lastUpdatedAt', async () => {
    const updatedRow = buildFlightRow({ flightName: 'KL1001', lastUpdatedAt: '2027-01-10T13:30:00.000+01:00' });
    const { source } = await startSource([buildFlightRow(), updatedRow]);

    expect(await source.fetchUpdated(AFTERNOON)).toMatchObject([{ flightNo: 'KL1001' }]);
  });
});

describe('Amsterdam time', () => {
  it.each([
    ['after midnight', '2027-01-11T00:10:00.000+01:00', '2027-01-10T23:00Z', '2027-01-10T23:20Z'],
    ['in summer', '2027-07-10T14:05:00.000+02:00', '2027-07-10T12:00Z', '2027-07-10T12:10Z'],
    ['before the clocks go forward', '2027-03-28T01:55:00.000+01:00', '2027-03-28T00:50Z', '2027-03-28T01:10Z'],
    ['after the clocks go forward', '2027-03-28T03:05:00.000+02:00', '2027-03-28T00:50Z', '2027-03-28T01:10Z'],
    ['before the clocks go back', '2027-10-31T02:55:00.000+02:00', '2027-10-31T00:50Z', '2027-10-31T01:10Z'],
    ['after the clocks go back', '2027-10-31T02:05:00.000+01:00', '2027-10-31T00:50Z', '2027-10-31T01:10Z'],
  ])('finds a flight %s', async (_, scheduleDateTime, start, end) => {
    const records = await fetchRecords([buildFlightRow({ scheduleDateTime })], createRange(start, end));

    expect(records).toMatchObject([{ scheduledMs: Date.parse(scheduleDateTime) }]);
  });
});

describe('tokens', () => {
  it.each([
    [1730, 1],
    [1745, 2],
  ])('after %i of its 1,800 seconds has requested %i token(s)', async (elapsedSeconds, expectedCount) => {
    const { source, state } = await startSource(THREE_PAGES);
    const getNow = vi.spyOn(Date, 'now').mockReturnValue(0);
    await source.fetchScheduled(AFTERNOON);
    getNow.mockReturnValue(elapsedSeconds * 1000);

    await source.fetchScheduled(AFTERNOON);

    expect(state.tokenCount).toBe(expectedCount);
  });

  it('replaces a revoked token and repeats the request', async () => {
    const { source, state } = await startSource();
    await source.fetchScheduled(AFTERNOON);
    state.validToken = 'other';

    expect(await source.fetchScheduled(AFTERNOON)).toHaveLength(1);
  });

  it.each(UPSTREAM_FAULTS)('obtains a token again after $name from the token endpoint', async (fault) => {
    const { source, server } = await startSource();
    setFault(server, fault);
    await expect(source.fetchScheduled(AFTERNOON)).rejects.toMatchObject({ name: 'UpstreamError' });

    setFault(server, null);

    expect(await source.fetchScheduled(AFTERNOON)).toHaveLength(1);
  });

  it('rejects when the credentials are refused', async () => {
    const { source } = await startSource([], { clientSecret: 'wrong' });

    await expect(source.fetchScheduled(AFTERNOON)).rejects.toMatchObject({ status: 401 });
  });
});
