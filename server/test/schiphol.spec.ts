import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { BoardService } from '../src/schiphol/board/board.service.js';
import { buildFlightRow, startPublicFlightsServer } from '../src/schiphol/public-flights/public-flights.fixture.js';
import { buildCdmPage } from '../src/schiphol/schiphol.fixture.js';
import { setCurrentTime } from './support/clock.js';
import { startApp } from './support/start-app.js';
import { SERVER_ERROR, setFault, UPSTREAM_FAULTS } from './support/upstream-faults.js';
import { startUpstreamServer } from './support/upstream-server.js';

const START_TIME = '2027-01-10T13:00:00.000Z';
const FOCUS_URL = '/schiphol/boards?tab=focus&flightIds=2027-01-10-dep-KL1017';

async function startSchiphol(rows = [buildFlightRow()], env: Record<string, string> = {}) {
  const api = await startPublicFlightsServer(rows);
  const cdm = await startUpstreamServer(() => ({ body: buildCdmPage() }));
  const { app } = await startApp({
    env: {
      SCHIPHOL_BASE_URL: api.settings.baseUrl,
      SCHIPHOL_TOKEN_URL: api.settings.tokenUrl,
      SCHIPHOL_CLIENT_ID: api.settings.clientId,
      SCHIPHOL_CLIENT_SECRET: api.settings.clientSecret,
      SCHIPHOL_REQUESTS_PER_MINUTE: '600000',
      SCHIPHOL_CDM_URL: cdm.url,
      ...env,
    },
  });
  const boards = app.get(BoardService);
  await boards.waitForFirstPoll();
  const getFlights = async (url = FOCUS_URL) => (await app.inject(url)).json();
  return { app, api, cdm, boards, getFlights };
}

beforeEach(() => setCurrentTime(START_TIME));

describe('GET /schiphol/boards', () => {
  it('lists the named flights first, with their city and slot times', async () => {
    const earlierRow = buildFlightRow({ flightName: 'KL1001', scheduleDateTime: '2027-01-10T14:00:00.000+01:00' });
    const { getFlights } = await startSchiphol([earlierRow, buildFlightRow()]);

    expect(await getFlights()).toMatchObject([
      { flightNo: 'KL1017', city: 'London', focus: true, tobt: '2027-01-10T13:11:00.000Z' },
      { flightNo: 'KL1001', focus: false, tobt: null },
    ]);
  });

  it('queries slot times only for the named flights', async () => {
    const { getFlights, cdm } = await startSchiphol();

    await getFlights('/schiphol/boards?tab=focus');

    expect(cdm.requests).toEqual([]);
  });

  it('does not query slot times for a flight that is over four hours away', async () => {
    const { getFlights, cdm } = await startSchiphol([
      buildFlightRow({ scheduleDateTime: '2027-01-10T18:05:00.000+01:00' }),
    ]);

    await getFlights();

    expect(cdm.requests).toEqual([]);
  });

  it('never reports the public estimate as TOBT', async () => {
    const row = buildFlightRow({ publicEstimatedOffBlockTime: '2027-01-10T14:30:00.000+01:00' });
    const { getFlights } = await startSchiphol([row], { SCHIPHOL_CDM_URL: '' });

    expect(await getFlights()).toMatchObject([{ estimated: '2027-01-10T13:30:00.000Z', tobt: null }]);
  });

  it('serves 200 clients from one board and one slot lookup', async () => {
    const { getFlights, api, cdm } = await startSchiphol();
    api.server.requests.length = 0;

    await Promise.all(range(200).map(() => getFlights()));

    expect([api.server.requests.length, cdm.requests.length]).toEqual([0, 1]);
  });

  it('answers 501 without credentials', async () => {
    const { app } = await startApp();

    expect((await app.inject('/schiphol/boards?tab=departed')).statusCode).toBe(501);
  });

  it('answers 503 while the board has never loaded', async () => {
    const { app } = await startSchiphol([], { SCHIPHOL_CLIENT_SECRET: 'wrong' });

    expect((await app.inject('/schiphol/boards?tab=departed')).statusCode).toBe(503);
  });

  it.each([
    ['no tab', '', /^tab/],
    ['an unknown tab', 'tab=gates', /^tab/],
    ['empty flightIds', 'tab=focus&flightIds=', /^flightIds/],
    ['a flight number as an id', 'tab=focus&flightIds=KL1017', /^flightIds/],
    ['21 ids', `tab=focus&flightIds=${range(21).map((index) => `2027-01-10-dep-KL1${index}`)}`, /^flightIds/],
  ])('answers 400 naming the parameter for %s', async (_, query, expectedParameter) => {
    const { app } = await startApp();

    const response = await app.inject(`/schiphol/boards?${query}`);

    expect(response.json()).toMatchObject({ statusCode: 400, parameter: expect.stringMatching(expectedParameter) });
  });
});

describe('a failing board feed', () => {
  it.each(UPSTREAM_FAULTS)('keeps the last board with its true age after $name', async (fault) => {
    const { api, boards, getFlights } = await startSchiphol();
    setFault(api.server, fault);
    setCurrentTime('2027-01-10T13:01Z');

    await boards.reload();

    expect(await getFlights()).toMatchObject([{ flightNo: 'KL1017', fetchedAt: START_TIME, isStale: true }]);
  });

  it('is no longer stale after the next successful poll', async () => {
    const { api, boards, getFlights } = await startSchiphol();
    api.state.repliesByPage.set(0, { status: 500 });
    await boards.reload();
    api.state.repliesByPage.clear();

    await boards.reload();

    expect(await getFlights()).toMatchObject([{ isStale: false }]);
  });
});

describe('a failing slot time source', () => {
  it.each(UPSTREAM_FAULTS)('keeps the last slot times with their true age after $name', async (fault) => {
    const { cdm, getFlights } = await startSchiphol();
    await getFlights();
    setFault(cdm, fault);
    setCurrentTime('2027-01-10T13:01Z');

    expect(await getFlights()).toMatchObject([{ tobt: '2027-01-10T13:11:00.000Z', slotFetchedAt: START_TIME }]);
  });

  it('drops slot times that are five minutes old', async () => {
    const { cdm, getFlights } = await startSchiphol();
    await getFlights();
    cdm.fault = UPSTREAM_FAULTS.find(({ name }) => name === 'an HTML error page')!;
    setCurrentTime('2027-01-10T13:05Z');

    expect(await getFlights()).toMatchObject([{ flightNo: 'KL1017', tobt: null }]);
  });

  it('is queried again after its backoff', async () => {
    const { cdm, getFlights } = await startSchiphol();
    cdm.fault = SERVER_ERROR;
    await getFlights();
    cdm.fault = null;
    setCurrentTime('2027-01-10T13:01Z');

    expect(await getFlights()).toMatchObject([{ tobt: '2027-01-10T13:11:00.000Z' }]);
  });
});
