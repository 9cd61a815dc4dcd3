import type { InjectOptions } from 'fastify';

export const SAMPLE_TOKEN = 'e7'.repeat(32);
const FOLLOW_ID = '5d1f7a52-93c4-4b0e-8a67-2c9e4f10b3d8';

export interface SampleRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  /** As in the OpenAPI file. */
  route: string;
  path?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Record<string, unknown>;
}

function buildAirportFollow(icao: string) {
  return { kind: 'airport', id: FOLLOW_ID, key: icao, startedAt: new Date().toISOString() };
}

export const SAMPLE_REGISTRATION: SampleRequest = {
  method: 'PUT',
  route: '/follows',
  body: { token: SAMPLE_TOKEN, environment: 'production', palette: 'dim', follows: [buildAirportFollow('LSZH')] },
};

/** One valid request for each route, with its required parameters. Only the follow of LSZH may be stored. */
export const SAMPLE_REQUESTS: SampleRequest[] = [
  { method: 'GET', route: '/health' },
  { method: 'GET', route: '/airport/{icao}/weather', path: { icao: 'KSEA' } },
  { method: 'GET', route: '/airport/{icao}/runway-use', path: { icao: 'KSEA' } },
  { method: 'GET', route: '/weather/stations' },
  { method: 'GET', route: '/traffic', query: { lat: '52.2537', lon: '4.7519', nm: '50' } },
  { method: 'GET', route: '/traffic/source' },
  { method: 'GET', route: '/aircraft', query: { query: 'PH-BXA' } },
  { method: 'GET', route: '/aircraft/{icao24}', path: { icao24: '484a12' } },
  { method: 'GET', route: '/aircraft/{icao24}/legs', path: { icao24: '484a12' } },
  { method: 'GET', route: '/schiphol/boards', query: { tab: 'focus' } },
  { method: 'DELETE', route: '/follows/{id}', path: { id: FOLLOW_ID }, headers: { 'x-push-token': SAMPLE_TOKEN } },
  SAMPLE_REGISTRATION,
  { method: 'POST', route: '/follows/status', body: { palette: 'dim', follows: [buildAirportFollow('KSEA')] } },
];

export function createInjectOptions({ method, route, path = {}, query, headers, body }: SampleRequest): InjectOptions {
  const url = route.replace(/\{(\w+)\}/g, (_placeholder, name) => encodeURIComponent(path[name] ?? ''));
  return { method, url, query, headers, body };
}
