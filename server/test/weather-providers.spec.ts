import { beforeEach, describe, expect, it } from 'vitest';
import { UpstreamClient } from '../src/upstream/upstream-client.js';
import { AirframesAtisSource } from '../src/weather/providers/airframes-atis.source.js';
import { FaaAtisSource } from '../src/weather/providers/faa-atis.source.js';
import { HongKongAtisSource } from '../src/weather/providers/hong-kong-atis.source.js';
import { MetarSource } from '../src/weather/providers/metar.source.js';
import { NavCanadaAtisSource } from '../src/weather/providers/nav-canada-atis.source.js';
import { TafSource } from '../src/weather/providers/taf.source.js';
import { buildRawAtis, buildRawMetar, buildRawTaf } from '../src/weather/weather.fixture.js';
import { setCurrentTime } from './support/clock.js';
import { createJsonReply, startUpstreamServer, type UpstreamReply } from './support/upstream-server.js';
import {
  createHongKongReply,
  createMetarReply,
  createTafReply,
  formatAirframesRecord,
  formatFaaRecord,
  formatMetarRow,
  formatNavCanadaRecord,
  formatTafElement,
} from './support/weather-providers.js';

const client = new UpstreamClient({ timeoutMs: 10_000, maxBytes: 1_000_000 });
const serveReply = async (reply: UpstreamReply) => (await startUpstreamServer(() => reply)).url;

beforeEach(() => setCurrentTime());

describe('MetarSource', () => {
  const fetchRows = async (rows: string[]) =>
    new MetarSource(client, await serveReply(createMetarReply(rows))).fetchReports();

  it.each([
    ['an unreadable time', formatMetarRow(buildRawMetar({ icao: 'EGLL', observedAt: 'yesterday' }))],
    ['missing columns', '"METAR EGLL"'],
    ['a NIL report', formatMetarRow(buildRawMetar({ icao: 'EGLL', raw: 'METAR EGLL 101220Z NIL' }))],
  ])('drops a row with %s alone', async (_description, badRow) => {
    expect(await fetchRows([badRow, formatMetarRow(buildRawMetar())])).toEqual([buildRawMetar()]);
  });

  it('never gives a station the text of a preceding row with an unclosed quote', async () => {
    const goodRows = ['EHAM', 'KJFK'].map((icao) => formatMetarRow(buildRawMetar({ icao })));

    const reports = await fetchRows(['"METAR EGLL 101220Z 09045KT,EGLL', ...goodRows]);

    expect(reports.filter(({ raw }) => raw.includes('09045KT'))).toEqual([]);
    expect(reports).toContainEqual(buildRawMetar({ icao: 'KJFK' }));
  });

  it('reads a file of many chunks', async () => {
    const metars = Array.from({ length: 1000 }, (_, index) => buildRawMetar({ icao: String(1000 + index) }));

    expect(await fetchRows(metars.map(formatMetarRow))).toEqual(metars);
  });
});

describe('TafSource', () => {
  const fetchElements = async (elements: string[]) =>
    new TafSource(client, await serveReply(createTafReply(elements))).fetchReports();

  it.each([
    ['no validity', '<TAF><raw_text>TAF EGLL</raw_text><station_id>EGLL</station_id></TAF>'],
    ['an unclosed element', '<TAF><raw_text>TAF EGLL</TAF>'],
  ])('drops a forecast with %s alone', async (_description, badElement) => {
    expect(await fetchElements([formatTafElement(buildRawTaf()), badElement])).toEqual([buildRawTaf()]);
  });

  it('reads a file of many chunks', async () => {
    const tafs = Array.from({ length: 500 }, (_, index) => buildRawTaf({ icao: String(1000 + index) }));

    expect(await fetchElements(tafs.map(formatTafElement))).toEqual(tafs);
  });
});

describe('FaaAtisSource', () => {
  const report = buildRawAtis({ icao: 'KJFK', type: 'arrival' });
  const fetchReply = async (reply: UpstreamReply) => new FaaAtisSource(client, await serveReply(reply)).fetchReports();

  it('drops a bad record alone', async () => {
    expect(await fetchReply(createJsonReply([{ airport: 7 }, null, formatFaaRecord(report)]))).toEqual([report]);
  });

  it('fails when no record is readable', async () => {
    await expect(fetchReply(createJsonReply([{ station: 'KJFK' }]))).rejects.toThrow('no record has the expected');
  });

  it.each([{ status: 404 }, createJsonReply({ error: 'No results found' })])(
    'reads %j as no reports',
    async (reply) => {
      expect(await fetchReply(reply)).toEqual([]);
    },
  );

  it('dates a report by the last update of a relay that has stopped', async () => {
    const record = { ...formatFaaRecord(report), updatedAt: '2027-01-07T13:00:00Z' };

    expect(await fetchReply(createJsonReply([record]))).toMatchObject([{ issuedAt: '2027-01-07T12:25:00.000Z' }]);
  });
});

describe('HongKongAtisSource', () => {
  const fetchPage = async (arrivalHtml: string, departureHtml: string) =>
    new HongKongAtisSource(client, await serveReply(createHongKongReply(arrivalHtml, departureHtml))).fetchReports();

  it('reads the arrival and departure reports with their own times', async () => {
    const reports = await fetchPage('\n VHHH ARR ATIS B 1204Z.<br>TS &amp; RA.<br/>', 'VHHH DEP ATIS M 2350Z.');

    expect(reports).toMatchObject([
      { type: 'arrival', text: 'VHHH ARR ATIS B 1204Z.\nTS & RA.', issuedAt: '2027-01-10T12:04:00.000Z' },
      { type: 'departure', text: 'VHHH DEP ATIS M 2350Z.', issuedAt: '2027-01-09T23:50:00.000Z' },
    ]);
  });

  it('joins a report that spans several elements', async () => {
    const [report] = await fetchPage('VHHH ARR ATIS B 1204Z.</div><div class="data_name_arr">RWY 25C.', '');

    expect(report?.text).toBe('VHHH ARR ATIS B 1204Z.\nRWY 25C.');
  });

  it('drops a section that holds no report alone', async () => {
    expect(await fetchPage('Service suspended', 'VHHH DEP ATIS M 1205Z.')).toMatchObject([{ type: 'departure' }]);
  });
});

describe('NavCanadaAtisSource', () => {
  const report = buildRawAtis({ icao: 'CYYZ' });

  async function fetchWithVancouverReply(vancouverReply: UpstreamReply) {
    const { url } = await startUpstreamServer((request) =>
      request.url.searchParams.get('siteId') === 'CYYZ'
        ? createJsonReply(formatNavCanadaRecord(report))
        : vancouverReply,
    );
    return new NavCanadaAtisSource(client, url, ['CYYZ', 'CYVR']).fetchReports();
  }

  it('drops the bad reply of one airport alone', async () => {
    expect(await fetchWithVancouverReply(createJsonReply({ letter: 'A' }))).toEqual([report]);
  });

  it('reads fields nested under data', async () => {
    const reports = await fetchWithVancouverReply(createJsonReply({ data: formatNavCanadaRecord(report) }));

    expect(reports.map(({ icao }) => icao)).toEqual(['CYYZ', 'CYVR']);
  });

  it('passes on the Retry-After of any airport', async () => {
    const reports = fetchWithVancouverReply({ status: 429, headers: { 'retry-after': '120' } });

    await expect(reports).rejects.toMatchObject({ retryAfterMs: 120_000 });
  });
});

describe('AirframesAtisSource', () => {
  const record = formatAirframesRecord(buildRawAtis());

  async function fetchRecords(data: unknown[]) {
    const { url, requests } = await startUpstreamServer(() => createJsonReply({ data }));
    return { requests, reports: await new AirframesAtisSource(client, url, 'test-key').fetchReports() };
  }

  it('sends its key in a header and names no airport', async () => {
    const { requests } = await fetchRecords([]);

    expect(requests).toMatchObject([
      { url: { pathname: '/v1/atis/latest', search: '' }, headers: { 'x-api-key': 'test-key' } },
    ]);
  });

  it.each([{ text: null }, { available: false }, { crcOk: false }, { type: 'enroute' }])(
    'drops a record with %j alone',
    async (fields) => {
      const { reports } = await fetchRecords([{ ...record, airport: 'EGLL', ...fields }, record]);

      expect(reports).toEqual([buildRawAtis()]);
    },
  );

  it('takes a missing type from the text', async () => {
    const { reports } = await fetchRecords([{ ...record, type: null, text: 'EHAM DEP ATIS T 1225Z' }]);

    expect(reports).toMatchObject([{ type: 'departure' }]);
  });

  it('dates a report from before midnight on the day before its reception', async () => {
    const times = { issuedAt: '2027-01-10T23:50:00Z', firstReceivedAt: '2027-01-10T00:05:00Z' };

    const { reports } = await fetchRecords([{ ...record, ...times }]);

    expect(reports).toMatchObject([{ issuedAt: '2027-01-09T23:50:00.000Z' }]);
  });
});
