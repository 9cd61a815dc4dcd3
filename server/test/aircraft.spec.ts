import { Global, Module } from '@nestjs/common';
import { describe, expect, it } from 'vitest';
import { buildBoardRecord } from '../src/schiphol/schiphol.fixture.js';
import { type BoardRecord, SchipholSources } from '../src/schiphol/schiphol.sources.js';
import { buildReadsbAircraft } from '../src/traffic/providers/readsb.fixture.js';
import { buildFlight, getAirport } from '../src/traffic/traffic.fixture.js';
import { advanceClock } from './support/clock.js';
import { buildTraceFile, startTrafficApp } from './support/traffic-upstream.js';

const TRACE_PATH = '/1/trace/full/484a12';
const FLY_ITALY_ENV = { ADSB_PROVIDER: 'flyitalyadsb', ADSB_API_KEY: 'test-key' };

/** Starts the application with PH-BXA inbound from London under an alphanumeric callsign. */
async function startWithBoard(record: Partial<BoardRecord>) {
  const records = [
    buildBoardRecord({ registration: 'PHBXA', scheduledMs: Date.parse('2027-01-10T10:20Z'), ...record }),
  ];
  const board = { fetchScheduled: async () => records, fetchUpdated: async () => [] };
  @Global()
  @Module({
    providers: [{ provide: SchipholSources, useValue: { board, slotTimes: null } }],
    exports: [SchipholSources],
  })
  class BoardModule {}

  const inbound = buildReadsbAircraft({ flight: 'KLM12A', lat: 52.1, lon: 3, alt_baro: 15_000, track: 75 });
  const { app } = await startTrafficApp({ aircraft: [inbound], sources: { schiphol: BoardModule } });
  await app.inject('/schiphol/boards?tab=focus');
  return app;
}

describe('GET /aircraft', () => {
  const aircraft = [
    buildReadsbAircraft({ flight: 'KLM643  ' }),
    buildReadsbAircraft({ hex: '7c0001', flight: 'JST038  ', r: 'VH-VFA' }),
    buildReadsbAircraft({ hex: 'a00001', flight: 'DAL4500 ', r: 'N101DA' }),
    buildReadsbAircraft({ hex: 'a00002', flight: 'RPA4500 ', r: 'N202JQ' }),
  ];

  it.each([
    ['ph bxa', ['484a12']],
    ['PH\u2013BXA', ['484a12']],
    ['n101da', ['a00001']],
    ['klm 643', ['484a12']],
    ['kl0643', ['484a12']],
    ['JQ 38', ['7c0001']],
    ['DL4500', ['a00001', 'a00002']],
    ['ZZ-ZZZ', []],
  ])('finds %j', async (query, expected) => {
    const { app } = await startTrafficApp({ aircraft });
    const matches = (await app.inject({ url: '/aircraft', query: { query } })).json();
    expect(matches.map(({ icao24 }: { icao24: string }) => icao24)).toEqual(expected);
  });

  it('sends the provider no text that cannot be an identifier', async () => {
    const { app, upstream } = await startTrafficApp({ aircraft });
    expect((await app.inject({ url: '/aircraft', query: { query: '../mil?a,b' } })).json()).toEqual([]);
    expect(upstream.requests).toEqual([]);
  });

  it("resolves a Schiphol codeshare through the board's registration", async () => {
    const app = await startWithBoard({ flightNo: 'KL1002', codeshares: ['DL9402'], direction: 'arr' });
    expect((await app.inject('/aircraft?query=DL9402')).json()).toMatchObject([{ icao24: '484a12' }]);
  });

  it('does not offer an airframe that is still on its previous leg', async () => {
    const app = await startWithBoard({ flightNo: 'KL1017', direction: 'dep' });
    expect((await app.inject('/aircraft?query=KL1017')).json()).toEqual([]);
  });
});

describe('GET /aircraft/{icao24}', () => {
  const outbound = buildReadsbAircraft({ lat: 52, lon: 2.5, alt_baro: 20_000, track: 255, gs: 180 });

  it('combines the position, the trace and the route', async () => {
    const files = {
      [TRACE_PATH]: buildTraceFile(buildFlight({ offAtMs: Date.parse('2027-01-10T09:32Z') }).slice(0, 190)),
      '/routes/KL/KLM1001.json': { _airports: ['EHAM', 'EGLL'].map(getAirport) },
    };
    const { app } = await startTrafficApp({ aircraft: [outbound], files });
    expect((await app.inject('/aircraft/484A12')).json()).toMatchObject({
      phase: 'cruise',
      typeName: 'Boeing 737-800',
      airlineName: 'KLM',
      flightNumber: 'KL1001',
      offAt: '2027-01-10T09:32:00Z',
      route: { origin: { iata: 'AMS' }, destination: { iata: 'LHR' } },
    });
  });

  it("has the board's times for a Schiphol flight", async () => {
    const app = await startWithBoard({ flightNo: 'KL1002', direction: 'arr' });
    expect((await app.inject('/aircraft/484a12')).json()).toMatchObject({
      flightNumber: 'KL1002',
      boardFlight: { scheduled: expect.stringContaining('2027-01-10T10:20') },
    });
  });

  it('takes the last position from the trace when the aircraft is not transmitting', async () => {
    const { app } = await startTrafficApp({ files: { [TRACE_PATH]: buildTraceFile(buildFlight().slice(0, 31)) } });
    expect((await app.inject('/aircraft/484a12')).json().position).toMatchObject({
      registration: 'PH-BXA',
      seenAt: '2027-01-10T08:00:00Z',
    });
  });

  it('reuses the position of a map request', async () => {
    const { app, upstream } = await startTrafficApp({ aircraft: [outbound] });
    await app.inject('/traffic?lat=52&lon=2.5&nm=50');
    advanceClock(3);
    await app.inject('/aircraft/484a12');
    expect(upstream.requests.map(({ url }) => url.pathname)).not.toContain('/v2/hex/484a12');
  });

  it('is a 404 for an unknown address', async () => {
    const { app } = await startTrafficApp();
    expect((await app.inject('/aircraft/484a12')).json()).toMatchObject({ statusCode: 404, parameter: 'icao24' });
  });
});

describe('GET /aircraft/{icao24}/legs', () => {
  it('returns the legs of the current trace', async () => {
    const { app } = await startTrafficApp({ files: { [TRACE_PATH]: buildTraceFile(buildFlight()) } });
    expect((await app.inject('/aircraft/484a12/legs')).json()).toMatchObject([{ fromIcao: 'EHAM', toIcao: 'EGLL' }]);
  });

  it('is empty without a trace', async () => {
    const { app } = await startTrafficApp();
    expect((await app.inject('/aircraft/484a12/legs')).json()).toEqual([]);
  });

  it.each([
    ['adsb.lol', {}, '2027-01-09'],
    ['FlyItalyADSB', FLY_ITALY_ENV, '2027-01-02'],
  ])('is a 410 for a day that %s no longer has', async (_name, env, date) => {
    const { app } = await startTrafficApp({ env });
    expect((await app.inject(`/aircraft/484a12/legs?date=${date}`)).json()).toMatchObject({
      statusCode: 410,
      parameter: 'date',
    });
  });

  it('joins a leg that crosses midnight from two daily traces', async () => {
    const samples = buildFlight({ offAtMs: Date.parse('2027-01-07T23:30Z') });
    const midnightIndex = samples.findIndex(({ timeMs }) => timeMs >= Date.parse('2027-01-08'));
    const files = {
      '/v2/history/484a12/2027-01-07': buildTraceFile(samples.slice(0, midnightIndex)),
      '/v2/history/484a12/2027-01-08': buildTraceFile(samples.slice(midnightIndex)),
    };
    const { app } = await startTrafficApp({ env: FLY_ITALY_ENV, files });
    const legs = (await app.inject('/aircraft/484a12/legs?date=2027-01-07')).json();
    expect(legs).toMatchObject([{ date: '2027-01-07', fromIcao: 'EHAM', toIcao: 'EGLL', state: 'landed' }]);
  });

  it('sends the key in a header', async () => {
    const { app, upstream } = await startTrafficApp({ env: FLY_ITALY_ENV });
    await app.inject('/aircraft/484a12/legs');
    expect(upstream.requests[0]?.headers['x-api-key']).toBe('test-key');
  });
});
