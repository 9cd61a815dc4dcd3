import { randomUUID } from 'node:crypto';
import { SimulatedFlightsModule } from '../../dev/flights/simulated-flights.module.js';
import type { SourceModules } from '../../src/app.module.js';
import { FollowWorker } from '../../src/follows/worker/follow.worker.js';
import { type ApnsServer, startApnsServer } from '../support/apns-server.js';
import { advanceClock, setCurrentTime } from '../support/clock.js';
import { startApp } from '../support/start-app.js';
import { createTestDatabase } from '../support/test-database.js';
import { createJsonReply, startUpstreamServer } from '../support/upstream-server.js';

export const TOKEN = 'a1'.repeat(32);
export const OTHER_TOKEN = 'b2'.repeat(32);
export const ACTIVITY_TOKEN = 'c3'.repeat(80);
export const START_TOKEN = 'd4'.repeat(80);
export const SIMULATED_FLIGHTS = { traffic: SimulatedFlightsModule, schiphol: SimulatedFlightsModule };

/** Long enough that only `runCycle` starts a cycle. */
const MANUAL_CYCLE_INTERVAL_MS = '86400000';

export function buildFollow(options: object) {
  return { id: randomUUID(), startedAt: new Date().toISOString(), notifyDelay: true, ...options };
}

/** An aircraft of `startTrafficUpstream` that is over an hour late, and so notifies at its first evaluation. */
export function buildLateFollow(key = '484a12') {
  const referenceArrivalAt = new Date(Date.now() - 3_600_000).toISOString();
  return buildFollow({ kind: 'flight', keyType: 'icao24', key, referenceArrivalAt });
}

export function buildRegistration(follows: object[], overrides: object = {}) {
  return { token: TOKEN, environment: 'production', palette: 'dim', follows, ...overrides };
}

/** Stops `Date` at noon UTC; timers keep running. Returns a function that moves it forward. */
export function freezeClock() {
  setCurrentTime('2027-01-10T12:00:00Z');
  return (minutes: number) => advanceClock(minutes * 60);
}

export function listAlertTitles({ accepted }: ApnsServer) {
  const alerts = accepted.filter(({ headers }) => headers['apns-push-type'] === 'alert');
  return alerts.map(({ payload }) => (payload.aps.alert as { title: string }).title);
}

/** Serves every requested address as KLM1002 over the North Sea, and its route from London to Amsterdam. */
export async function startTrafficUpstream() {
  const upstream = await startUpstreamServer(({ url }) => {
    if (url.pathname.startsWith('/routes/')) {
      const heathrow = { icao: 'EGLL', iata: 'LHR', name: 'Heathrow', lat: 51.47, lon: -0.46 };
      const schiphol = { icao: 'EHAM', iata: 'AMS', name: 'Schiphol', lat: 52.31, lon: 4.76 };
      return createJsonReply({ _airports: [heathrow, schiphol] });
    }
    const motion = { lat: 51.95, lon: 2.3, alt_baro: 24_000, gs: 400, track: 75, baro_rate: 0, seen_pos: 0 };
    const addresses = decodeURIComponent(url.pathname).replace('/v2/hex/', '').split(',');
    return createJsonReply({ now: Date.now(), ac: addresses.map((hex) => ({ hex, flight: 'KLM1002 ', ...motion })) });
  });
  return { upstream, env: { ADSB_BASE_URL: upstream.url, ROUTES_BASE_URL: upstream.url } };
}

export async function startReplica(env: Record<string, string>, sources: Partial<SourceModules> = {}) {
  const replica = await startApp({ env: { FOLLOW_CYCLE_INTERVAL_MS: MANUAL_CYCLE_INTERVAL_MS, ...env }, sources });
  const { app } = replica;
  return {
    ...replica,
    register: (follows: object[], overrides: object = {}) =>
      app.inject({ method: 'PUT', url: '/follows', payload: buildRegistration(follows, overrides) }),
    unregister: (id: string, token: string) =>
      app.inject({ method: 'DELETE', url: `/follows/${id}`, headers: { 'x-push-token': token } }),
    getStatus: async (follow: object) => {
      const payload = { palette: 'dim', follows: [follow] };
      return (await app.inject({ method: 'POST', url: '/follows/status', payload })).json().follows[0];
    },
    runCycle: () => app.get(FollowWorker).runCycle(),
    changeScenario: async (path: string, payload: object = {}, method: 'POST' | 'PUT' = 'POST') => {
      const response = await app.inject({ method, url: `/dev/scenario/${path}`, payload });
      return response.body ? response.json() : null;
    },
  };
}

/** Starts a database, an APNs mock and a traffic upstream, and returns the environment that names them. */
export async function startBackends() {
  const [databaseUrl, apns, traffic] = await Promise.all([
    createTestDatabase(),
    startApnsServer(),
    startTrafficUpstream(),
  ]);
  const env = { DATABASE_URL: databaseUrl, ...apns.env, ...traffic.env };
  return { databaseUrl, apns, upstream: traffic.upstream, env };
}

export async function startServer(sources: Partial<SourceModules> = {}) {
  const backends = await startBackends();
  return { ...backends, ...(await startReplica(backends.env, sources)) };
}
