import {
  createJsonReply,
  type RecordedRequest,
  startUpstreamServer,
  type UpstreamReply,
} from '../../../test/support/upstream-server.js';

const PAGE_SIZE = 20;

type FlightRow = Record<string, unknown>;

export function buildFlightRow(overrides: FlightRow = {}): FlightRow {
  const flightName = overrides.flightName ?? 'KL1017';
  return {
    id: `13813879466612${String(flightName).slice(-4)}`,
    flightName,
    mainFlight: flightName,
    flightDirection: 'D',
    scheduleDateTime: '2027-01-10T14:05:00.000+01:00',
    lastUpdatedAt: '2027-01-10T09:00:00.000+01:00',
    route: { destinations: ['LHR'] },
    publicFlightState: { flightStates: ['SCH'] },
    ...overrides,
  };
}

/** Starts a loopback server that follows the contract of the Public Flight API and its token endpoint. */
export async function startPublicFlightsServer(rows: FlightRow[]) {
  const state = { rows, validToken: '', tokenCount: 0, repliesByPage: new Map<number, UpstreamReply>() };

  function issueToken({ body }: RecordedRequest): UpstreamReply {
    const form = new URLSearchParams(body);
    const isValid =
      form.get('grant_type') === 'client_credentials' &&
      form.get('audience') === 'https://api.schiphol.nl/public' &&
      form.get('client_id') === 'client' &&
      form.get('client_secret') === 's&cret';
    if (!isValid) return createJsonReply({ error: 'access_denied' }, 401);
    state.tokenCount += 1;
    state.validToken = `token-${state.tokenCount}`;
    return createJsonReply({ access_token: state.validToken, expires_in: 1800 });
  }

  function listFlights({ url, headers }: RecordedRequest): UpstreamReply {
    if (headers.authorization !== `Bearer ${state.validToken}`) return { status: 401 };
    if (headers.resourceversion !== 'v4') return { status: 406 };
    const { searchDateTimeField = '', fromDateTime = '', toDateTime = '', page } = Object.fromEntries(url.searchParams);
    const matches = state.rows.filter((row) => {
      const localTime = String(row[searchDateTimeField]).slice(0, 19);
      return localTime >= fromDateTime && localTime <= toDateTime;
    });
    if (matches.length === 0) return { status: 204 };

    const pageIndex = Number(page);
    const flights = matches.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
    const links = [`<${url.origin}/flights?page=0>; rel="first"`];
    if ((pageIndex + 1) * PAGE_SIZE < matches.length)
      links.push(`<${url.origin}/flights?page=${pageIndex + 1}>; rel="next"`);
    return (
      state.repliesByPage.get(pageIndex) ?? { headers: { link: links.join(', ') }, body: JSON.stringify({ flights }) }
    );
  }

  const server = await startUpstreamServer((request) =>
    request.url.pathname === '/oauth/token' ? issueToken(request) : listFlights(request),
  );
  const settings = {
    baseUrl: server.url,
    tokenUrl: `${server.url}/oauth/token`,
    clientId: 'client',
    clientSecret: 's&cret',
  };
  return { server, state, settings };
}
