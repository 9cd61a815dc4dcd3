import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildAirport, buildAtis, buildWeather } from '../../test/builders/weather';
import { createTestApi, TestResponse } from '../../test/createTestApi';
import { addPin, removePin } from './pinStore';
import { getCachedWeather, loadCachedWeather, refreshAirportWeather, useWeatherCache } from './weatherCache';

const WEATHER = buildWeather();
const YESTERDAY = '2027-01-11T12:55:00.000Z';
const TODAY = '2027-01-12T12:55:00.000Z';

const refreshWithReply = (reply: unknown) =>
  refreshAirportWeather(createTestApi({ 'GET /airport/EHAM/weather': reply }), 'EHAM');
const clearMemory = () => useWeatherCache.setState({}, true);

describe('weather cache', () => {
  it.each([
    ['no response', undefined, 'offline'],
    ['an error status', new TestResponse(503), 'refused'],
    ['a body of the wrong shape', { metar: 'VFR' }, 'refused'],
  ])('keeps the last weather and its time after %s', async (_cause, reply, expectedFailure) => {
    const { fetchedAtMs } = await refreshWithReply(WEATHER);

    expect(await refreshWithReply(reply)).toEqual({ weather: WEATHER, fetchedAtMs, failure: expectedFailure });
  });

  it('clears the failure after a successful refresh', async () => {
    await refreshWithReply(undefined);

    expect((await refreshWithReply(WEATHER)).failure).toBeNull();
  });

  it('keeps the identity of unchanged weather', async () => {
    const { weather } = await refreshWithReply(WEATHER);

    expect((await refreshWithReply(buildWeather())).weather).toBe(weather);
  });

  it.each([
    ['an unchanged ATIS keeps its earlier time', 'INFO R 1255Z', YESTERDAY],
    ['a changed ATIS takes its new time', 'INFO S 1255Z', TODAY],
  ])('%s', async (_title, text, expectedIssuedAt) => {
    await refreshWithReply(buildWeather({ atis: buildAtis({ text: 'INFO R 1255Z', issuedAt: YESTERDAY }) }));

    const { weather } = await refreshWithReply(buildWeather({ atis: buildAtis({ text, issuedAt: TODAY }) }));

    expect(weather?.atis?.issuedAt).toBe(expectedIssuedAt);
  });

  it('publishes the stored weather before it sends a request', async () => {
    addPin(buildAirport());
    await refreshWithReply(WEATHER);
    clearMemory();
    let weatherAtRequest;

    await refreshWithReply(() => {
      weatherAtRequest = getCachedWeather('EHAM').weather;
      return WEATHER;
    });

    expect(weatherAtRequest).toEqual(WEATHER);
  });

  it('does not store an airport that is not pinned', async () => {
    await refreshWithReply(WEATHER);

    expect(await AsyncStorage.getItem('weather:EHAM')).toBeNull();
  });

  it('stores the weather in memory when its airport is pinned', async () => {
    await refreshWithReply(WEATHER);

    addPin(buildAirport());
    clearMemory();

    expect((await loadCachedWeather('EHAM')).weather).toEqual(WEATHER);
  });

  it('removes the stored weather with the pin', async () => {
    addPin(buildAirport());
    await refreshWithReply(WEATHER);

    removePin('EHAM');

    expect(await AsyncStorage.getItem('weather:EHAM')).toBeNull();
  });
});
