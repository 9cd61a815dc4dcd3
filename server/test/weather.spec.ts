import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildRawAtis, buildRawMetar, buildRawTaf } from '../src/weather/weather.fixture.js';
import { WeatherService } from '../src/weather/weather.service.js';
import { NOW, setCurrentTime } from './support/clock.js';
import { startWeatherApp } from './support/weather-providers.js';

const EHAM_URL = '/airport/EHAM/weather';
const NEWER_METAR = buildRawMetar({ raw: 'METAR EHAM 101230Z 27005KT CAVOK 09/07 Q1003', observedAt: NOW });

describe('GET /airport/{icao}/weather', () => {
  it('returns the decoded ATIS, METAR and TAF', async () => {
    const { getWeather } = await startWeatherApp({
      metar: [buildRawMetar()],
      taf: [buildRawTaf()],
      atisOpenCopy: [buildRawAtis()],
    });

    expect(await getWeather('EHAM')).toMatchObject({
      atis: { letter: 'A', activeRunways: ['24'], issuedAt: '2027-01-10T12:25:00.000Z', fetchedAt: NOW },
      departureAtis: null,
      atisStatus: 'available',
      metar: { windDirTrueDeg: 210, windKt: 18, category: 'VFR' },
      taf: { periods: [{ windDirTrueDeg: 220, windKt: 15 }] },
    });
  });

  it.each(['eham', '%20EHAM%20'])('accepts the code as %s', async (code) => {
    const { getWeather } = await startWeatherApp({ metar: [buildRawMetar()] });

    expect((await getWeather(code)).metar?.icao).toBe('EHAM');
  });

  it('returns nulls for an airport without reports', async () => {
    const { getWeather } = await startWeatherApp({ metar: [buildRawMetar()] });

    const weather = await getWeather('EHRD');

    expect(weather).toEqual({ atis: null, departureAtis: null, atisStatus: 'none', metar: null, taf: null });
  });

  it('returns an unreadable METAR raw, with an unknown category', async () => {
    const { getWeather } = await startWeatherApp({ metar: [buildRawMetar({ raw: 'SENSOR FAULT' })] });

    expect((await getWeather('EHAM')).metar).toMatchObject({ raw: 'SENSOR FAULT', category: null, windKt: null });
  });

  it('answers 404 naming a code outside the airport table', async () => {
    const { app } = await startWeatherApp({});

    const response = await app.inject('/airport/qqqq/weather');

    expect(response.json()).toEqual({
      statusCode: 404,
      error: 'Not Found',
      message: 'icao: no airport has the code QQQQ',
      parameter: 'icao',
    });
  });

  it.each([
    ['short', 'AMS'],
    ['blank', '%20'],
    ['punctuated', 'EH-M'],
    ['huge', 'A'.repeat(5000)],
  ])('answers 400 naming the parameter for a %s code', async (_description, code) => {
    const { app } = await startWeatherApp({});

    const response = await app.inject(`/airport/${code}/weather`);

    expect(response.json()).toMatchObject({ statusCode: 400, parameter: 'icao' });
  });

  it('makes no upstream request for a client', async () => {
    const { getWeather, providers } = await startWeatherApp({ metar: [buildRawMetar()] });

    await Promise.all(['EHAM', 'KJFK', 'VHHH', 'CYYZ', 'EGLL', 'KSEA'].map(getWeather));

    expect(Object.values(providers).map(({ requests }) => requests.length)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('sends gzip to a client that accepts it', async () => {
    const { app, getWeather } = await startWeatherApp({ metar: [buildRawMetar()] });

    const response = await app.inject({ url: EHAM_URL, headers: { 'accept-encoding': 'gzip, deflate' } });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(await getWeather('EHAM'));
  });

  it('sends plain JSON to a client that refuses gzip', async () => {
    const { app } = await startWeatherApp({ metar: [buildRawMetar()] });

    const response = await app.inject({ url: EHAM_URL, headers: { 'accept-encoding': 'gzip;q=0, identity' } });

    expect(response.json().metar.icao).toBe('EHAM');
  });

  it('answers 304 without a body after polls that changed nothing', async () => {
    const { app, pollFeed } = await startWeatherApp({ metar: [buildRawMetar()], atisOpenCopy: [buildRawAtis()] });
    const { etag } = (await app.inject(EHAM_URL)).headers;
    setCurrentTime('2027-01-10T12:35:00Z');
    await Promise.all([pollFeed('metar'), pollFeed('atisOpenCopy')]);

    const response = await app.inject({ url: EHAM_URL, headers: { 'if-none-match': String(etag) } });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  it('answers 200 to an old ETag once a report has changed', async () => {
    const { app, published, pollFeed } = await startWeatherApp({ metar: [buildRawMetar()] });
    const { etag } = (await app.inject(EHAM_URL)).headers;
    published.metar = [NEWER_METAR];
    await pollFeed('metar');

    const response = await app.inject({ url: EHAM_URL, headers: { 'if-none-match': String(etag) } });

    expect(response.json().metar.windDirTrueDeg).toBe(270);
  });
});

describe('GET /weather/stations', () => {
  it('lists the airports of the table with a METAR of the last 90 minutes', async () => {
    const { app } = await startWeatherApp({
      metar: [
        buildRawMetar({ icao: 'KJFK', observedAt: '2027-01-10T11:00:00Z' }),
        buildRawMetar({ icao: 'EGLL', observedAt: '2027-01-10T10:59:00Z' }),
        buildRawMetar({ icao: 'QQQQ' }),
        buildRawMetar({ icao: 'EHAM' }),
      ],
    });

    const response = await app.inject('/weather/stations');

    expect(response.json()).toEqual({ icaos: ['EHAM', 'KJFK'] });
  });
});

describe('WeatherService.findQnhHpa', () => {
  it.each([
    ['2027-01-10T09:30:00Z', 1002],
    ['2027-01-10T09:29:00Z', null],
  ])('reads a METAR of %s as %s', async (observedAt, expected) => {
    const { app, getWeather } = await startWeatherApp({ metar: [buildRawMetar({ observedAt })] });
    await getWeather('EHAM');

    expect(app.get(WeatherService).findQnhHpa('eham')).toBe(expected);
  });
});
