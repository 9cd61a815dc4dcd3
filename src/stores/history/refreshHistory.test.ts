import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, MINUTE_MS } from '@/lib/format/time';
import { summarizeLeg } from '@/lib/history/airframe';
import { createEmptyDay } from '@/lib/history/legDay';
import { writeLegDay } from '@/services/storage/legDayStorage';
import {
  buildAirframe,
  buildAirframes,
  buildLeg,
  buildLegInFlight,
  buildTrafficSource,
  HISTORY_NOW_MS,
} from '../../../test/builders/history';
import { createTestApi, TestResponse, type TestRoutes } from '../../../test/createTestApi';
import { getAirframes, useAirframeStore } from './airframeStore';
import { refreshEarlierDays, refreshHistory } from './refreshHistory';

function createApi(routes: TestRoutes = {}, historyDays = 0) {
  const legRoutes = getAirframes().map(({ icao24 }) => [`GET /aircraft/${icao24}/legs`, []]);
  const api = createTestApi({
    'GET /traffic/source': buildTrafficSource(historyDays),
    ...Object.fromEntries(legRoutes),
    ...routes,
  });
  const listLegRequests = () => api.requests.filter(({ url }) => url?.endsWith('/legs'));
  return {
    api,
    listAddresses: () => listLegRequests().map(({ url }) => url?.split('/')[2]),
    listDates: () => listLegRequests().flatMap(({ params }) => params?.date ?? []),
  };
}

beforeEach(() => jest.useFakeTimers({ now: HISTORY_NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('refreshHistory', () => {
  it('sends no request for an empty History', async () => {
    const { api } = createApi();
    await refreshHistory(api);
    expect(api.requests).toEqual([]);
  });

  it('refreshes 10 of 100 airframes, and 10 others the next time', async () => {
    useAirframeStore.setState({ airframes: buildAirframes(100) });
    const { api, listAddresses } = createApi();
    await refreshHistory(api);
    await refreshHistory(api);
    expect([listAddresses().length, new Set(listAddresses()).size]).toEqual([20, 20]);
  });

  it('refreshes only the airframe in flight after five minutes', async () => {
    const refreshedAtMs = HISTORY_NOW_MS - 5 * MINUTE_MS;
    const latestLeg = summarizeLeg(buildLegInFlight('12:00', '12:55'));
    useAirframeStore.setState({
      airframes: [buildAirframe({ icao24: '000001', refreshedAtMs }), buildAirframe({ refreshedAtMs, latestLeg })],
    });
    const { api, listAddresses } = createApi();
    await refreshHistory(api);
    expect(listAddresses()).toEqual(['484a12']);
  });

  it('stops when the provider is out of budget', async () => {
    useAirframeStore.setState({ airframes: buildAirframes(3) });
    const { api, listAddresses } = createApi({ 'GET /aircraft/000000/legs': new TestResponse(503) });
    expect(await refreshHistory(api)).toBe(false);
    expect(listAddresses()).toEqual(['000000']);
  });

  it('continues after one reply of the wrong shape', async () => {
    useAirframeStore.setState({ airframes: buildAirframes(2) });
    await refreshHistory(createApi({ 'GET /aircraft/000000/legs': { legs: 1 } }).api);
    expect(getAirframes().map(({ refreshedAtMs }) => refreshedAtMs)).toEqual([null, HISTORY_NOW_MS]);
  });

  it('fetches the days since the last refresh that the provider still has', async () => {
    useAirframeStore.setState({ airframes: [buildAirframe({ refreshedAtMs: HISTORY_NOW_MS - 5 * DAY_MS })] });
    const { api, listDates } = createApi({}, 3);
    await refreshHistory(api);
    expect(listDates()).toEqual(['2027-01-07', '2027-01-08', '2027-01-09']);
  });

  it('purges the days that are more than 90 days old', async () => {
    useAirframeStore.setState({ airframes: [buildAirframe({ refreshedAtMs: HISTORY_NOW_MS })] });
    await writeLegDay('484a12', createEmptyDay('2026-10-11'));
    await writeLegDay('484a12', createEmptyDay('2026-10-12'));
    await refreshHistory(createApi().api);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('legs:'))).toEqual([
      'legs:484a12:2026-10-12',
    ]);
  });

  it('purges nothing offline, when the date on the phone cannot be checked', async () => {
    useAirframeStore.setState({ airframes: [buildAirframe()] });
    await writeLegDay('484a12', { ...createEmptyDay('2027-01-10'), legs: [buildLeg()] });
    jest.setSystemTime(HISTORY_NOW_MS + 365 * DAY_MS);
    await refreshHistory(createTestApi());
    expect(await AsyncStorage.getAllKeys()).toContain('legs:484a12:2027-01-10');
  });
});

describe('refreshEarlierDays', () => {
  beforeEach(() => useAirframeStore.setState({ airframes: [buildAirframe()] }));

  it('fetches the newest seven days first', async () => {
    const { api, listDates } = createApi();
    await refreshEarlierDays(api, '484a12', 30);
    expect(listDates()).toEqual([9, 8, 7, 6, 5, 4, 3].map((day) => `2027-01-0${day}`));
  });

  it('fetches a complete day only once', async () => {
    const { api, listDates } = createApi();
    await refreshEarlierDays(api, '484a12', 2);
    await refreshEarlierDays(api, '484a12', 2);
    expect(listDates()).toEqual(['2027-01-09', '2027-01-08']);
  });

  it('treats a day that has just expired as missing and not as a failure', async () => {
    const { api } = createApi({ 'GET /aircraft/484a12/legs': new TestResponse(410) });
    await expect(refreshEarlierDays(api, '484a12', 1)).resolves.toBeUndefined();
  });
});
