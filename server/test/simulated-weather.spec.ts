import { describe, expect, it } from 'vitest';
import { SIMULATED_SOURCES } from '../dev/simulated-sources.js';
import { getRunwaysInUse } from '../dev/weather/simulated-conditions.js';
import { AirportsService } from '../src/airports/airports.service.js';
import type { AirportWeather } from '../src/weather/weather.schema.js';
import { WeatherService } from '../src/weather/weather.service.js';
import { setCurrentTime } from './support/clock.js';
import { startApp } from './support/start-app.js';

async function startSimulation() {
  setCurrentTime('2027-01-31T23:50:00Z');
  const { app } = await startApp({ sources: { weather: SIMULATED_SOURCES.weather } });
  const getWeather = async (icao: string) => (await app.inject(`/airport/${icao}/weather`)).json<AirportWeather>();
  const sendScenario = (method: 'PUT' | 'POST', path: string, body?: object) =>
    app.inject({ method, url: `/dev/scenario/${path}`, body });
  return { app, getWeather, sendScenario };
}

describe('simulated weather', () => {
  it('shows every flight category among the major airports', async () => {
    const { getWeather } = await startSimulation();

    const weathers = await Promise.all(['KJFK', 'EHAM', 'KSEA', 'EGLL'].map(getWeather));

    expect(weathers.map(({ metar }) => metar?.category)).toEqual(['VFR', 'MVFR', 'IFR', 'LIFR']);
  });

  it('names in each ATIS the runways that the simulated traffic uses', async () => {
    expect.hasAssertions();
    const { app } = await startSimulation();
    const largeAirports = app.get(AirportsService).listAll().slice(0, 300);

    for (const airport of largeAirports) {
      const { atis } = await app.get(WeatherService).getWeather(airport.icao);
      if (atis?.type !== 'combined') continue;
      const { arrival, departure } = getRunwaysInUse(airport);
      expect(new Set(atis.activeRunways)).toEqual(new Set([...arrival, ...departure]));
    }
  });
});

describe('the weather scenario routes', () => {
  it('set a METAR and its age', async () => {
    const { getWeather, sendScenario } = await startSimulation();

    await sendScenario('PUT', 'weather/KJFK', { metar: { raw: 'KJFK {time} VRB03KT 10SM CLR', ageMinutes: 100 } });

    expect((await getWeather('KJFK')).metar).toMatchObject({
      raw: 'KJFK 312210Z VRB03KT 10SM CLR',
      observedAt: '2027-01-31T22:10:00.000Z',
    });
  });

  it('fill in the hours of a TAF', async () => {
    const { getWeather, sendScenario } = await startSimulation();

    await sendScenario('PUT', 'weather/KJFK', { taf: { raw: 'TAF KJFK {time} {+0}/{+24} 27010KT P6SM SKC' } });

    expect((await getWeather('KJFK')).taf?.raw).toBe('TAF KJFK 312345Z 3123/0123 27010KT P6SM SKC');
  });

  it('advance the ATIS letter', async () => {
    const { getWeather, sendScenario } = await startSimulation();

    await sendScenario('POST', 'weather/KJFK/next-letter');

    expect((await getWeather('KJFK')).atis?.letter).toBe('L');
  });

  it('fail a feed', async () => {
    const { getWeather, sendScenario } = await startSimulation();

    await sendScenario('PUT', 'feeds/atisOpenCopy', { isFailing: true });

    expect((await getWeather('EHRD')).atisStatus).toBe('unreachable');
  });

  it('are undone by a reset', async () => {
    const { getWeather, sendScenario } = await startSimulation();
    const initialWeather = await getWeather('EHRD');
    await sendScenario('PUT', 'weather/EHRD', { metar: null, atis: [{ text: 'EHRD ATIS A {time}' }] });
    await sendScenario('PUT', 'feeds/atisOpenCopy', { isFailing: true });

    await sendScenario('POST', 'reset');

    expect(await getWeather('EHRD')).toEqual(initialWeather);
  });

  it('do not exist with the live sources', async () => {
    const { app } = await startApp();

    expect((await app.inject({ method: 'POST', url: '/dev/scenario/reset' })).statusCode).toBe(404);
  });
});
