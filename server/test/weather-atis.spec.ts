import { describe, expect, it } from 'vitest';
import { buildRawAtis } from '../src/weather/weather.fixture.js';
import { setCurrentTime } from './support/clock.js';
import { SERVER_ERROR } from './support/upstream-faults.js';
import { startWeatherApp } from './support/weather-providers.js';

const TORONTO_REPORTS = {
  atisCanada: [buildRawAtis({ icao: 'CYYZ', letter: 'C' })],
  atisOpenCopy: [buildRawAtis({ icao: 'CYYZ', letter: 'B' })],
};

describe('the ATIS source', () => {
  it('is official for CYYZ when NAV CANADA is configured', async () => {
    const { getWeather } = await startWeatherApp(TORONTO_REPORTS);

    expect((await getWeather('CYYZ')).atis).toMatchObject({ letter: 'C', source: 'official', provider: 'navCanada' });
  });

  it('is the open copy for CYYZ when NAV CANADA is not configured', async () => {
    const { getWeather } = await startWeatherApp(TORONTO_REPORTS, { NAV_CANADA_ATIS_URL: '' });

    expect((await getWeather('CYYZ')).atis).toMatchObject({ letter: 'B', source: 'open', provider: 'airframes' });
  });

  it.each(['KJFK', 'PANC', 'TJSJ'])('is the FAA for %s', async (icao) => {
    const { getWeather } = await startWeatherApp({ atisFaa: [buildRawAtis({ icao })] });

    expect((await getWeather(icao)).atis).toMatchObject({ source: 'official', provider: 'faa' });
  });

  it('is the open copy for a US airport that the FAA does not list', async () => {
    const { getWeather } = await startWeatherApp({
      atisFaa: [buildRawAtis({ icao: 'KJFK' })],
      atisOpenCopy: [buildRawAtis({ icao: 'KTEB' })],
    });

    expect((await getWeather('KTEB')).atis?.source).toBe('open');
  });

  it('is reported as off in /health without its key', async () => {
    const { app } = await startWeatherApp({}, { AIRFRAMES_API_KEY: '' });

    expect((await app.inject('/health')).json().feeds.atisOpenCopy.state).toBe('off');
  });
});

describe('an ATIS', () => {
  it('keeps its time when a frozen feed repeats it a day later', async () => {
    const { getWeather, pollFeed } = await startWeatherApp({ atisFaa: [buildRawAtis({ icao: 'KJFK' })] });
    await getWeather('KJFK');

    setCurrentTime('2027-01-11T12:30:00Z');
    await pollFeed('atisFaa');

    expect((await getWeather('KJFK')).atis?.issuedAt).toBe('2027-01-10T12:25:00.000Z');
  });

  it('from the open copy expires after 12 hours', async () => {
    const { getWeather, pollFeed } = await startWeatherApp({ atisOpenCopy: [buildRawAtis()] });
    await getWeather('EHAM');

    setCurrentTime('2027-01-11T00:26:00Z');
    await pollFeed('atisOpenCopy');

    expect(await getWeather('EHAM')).toMatchObject({ atis: null, atisStatus: 'none' });
  });
});

describe('atisStatus without a report', () => {
  it.each([
    ['atisFaa', 'KJFK', 'unreachable'],
    ['atisFaa', 'EHAM', 'none'],
    ['atisOpenCopy', 'EHAM', 'unreachable'],
  ] as const)('while %s fails is, for %s, %s', async (feed, icao, expected) => {
    const { providers, getWeather, pollFeed } = await startWeatherApp({});
    await getWeather(icao);

    providers[feed].fault = SERVER_ERROR;
    await pollFeed(feed);

    expect((await getWeather(icao)).atisStatus).toBe(expected);
  });

  it('is unreachable for the one Canadian airport whose request fails', async () => {
    const { getWeather } = await startWeatherApp(TORONTO_REPORTS, { NAV_CANADA_AIRPORTS: 'cyyz, cyvr' });

    expect((await getWeather('CYVR')).atisStatus).toBe('unreachable');
  });
});
