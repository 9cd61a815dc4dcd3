import { act, fireEvent, screen } from '@testing-library/react-native';

import { findAirport } from '@/lib/airports/airportTable';
import { pinAirport } from '@/stores/pinActions';
import { updateSettings } from '@/stores/settingsStore';

import { buildTrafficSource } from '../../test/builders/history';
import { buildAircraftPosition, buildTraffic } from '../../test/builders/traffic';
import { buildMetar, buildWeather, getIsoTimeBefore, NOW_MS } from '../../test/builders/weather';
import { TestResponse } from '../../test/createTestApi';
import { advanceSeconds, renderMapScreen } from '../../test/renderMapScreen';

const AMSTERDAM = { lat: 52.37, lon: 4.9 };

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => void jest.useRealTimers());

describe('traffic', () => {
  it('polls every 10 s', async () => {
    const { listRequests } = await renderMapScreen({ routes: { 'GET /traffic': [] }, locationState: 'denied' });
    await advanceSeconds(25);
    expect(listRequests('/traffic')).toHaveLength(3);
  });

  it('stops polling while another screen covers the map', async () => {
    const { listRequests, navigation } = await renderMapScreen({
      routes: { 'GET /traffic': [] },
      locationState: 'denied',
    });
    await act(() => navigation.navigate('Boards'));
    await advanceSeconds(25);
    expect(listRequests('/traffic')).toHaveLength(1);
  });

  it('follows the viewport with a rounded centre, within the radius setting', async () => {
    updateSettings({ mapRadiusNm: 50 });
    const { getSurface, listRequests } = await renderMapScreen({ routes: { 'GET /traffic': [] } });
    await act(() => getSurface().onCameraChange!({ center: { lat: 40.71, lon: -73.78 }, zoom: 7 }));
    expect(listRequests('/traffic').at(-1)!.params).toEqual({ lat: 40.75, lon: -73.75, nm: 61 });
  });

  it.each([700, 7_000])('gives the surface at most 200 markers for %i aircraft', async (count) => {
    const { getSurface } = await renderMapScreen({ routes: { 'GET /traffic': buildTraffic(count, AMSTERDAM, 2) } });
    const markerCount = getSurface().aircraft!.length + getSurface().clusters!.length;
    expect(markerCount).toBeGreaterThan(20);
    expect(markerCount).toBeLessThan(200);
  });

  it('keeps the handlers of the markers across a poll', async () => {
    const { getSurface } = await renderMapScreen({ routes: { 'GET /traffic': () => [buildAircraftPosition()] } });
    const { onAircraftPress, onClusterPress, onAirportPress } = getSurface();
    await advanceSeconds(10);
    expect(getSurface()).toMatchObject({ onAircraftPress, onClusterPress, onAirportPress });
  });

  it('zooms in on a pressed cluster', async () => {
    const { getSurface } = await renderMapScreen({});
    await act(() => getSurface().onClusterPress!({ lat: 51, lon: 3 }));
    expect(getSurface().camera).toEqual({ center: { lat: 51, lon: 3 }, zoom: 9.5 });
  });

  it('says when there are no aircraft', async () => {
    await renderMapScreen({ routes: { 'GET /traffic': [] } });
    expect(screen.getByText(/No aircraft here/)).toBeOnTheScreen();
  });

  it('credits the provider', async () => {
    await renderMapScreen({ routes: { 'GET /traffic/source': buildTrafficSource() } });
    expect(screen.getByText('Flight data: Test ADS-B')).toBeOnTheScreen();
  });
});

describe('a failing traffic poll', () => {
  async function renderThenFail(reply: unknown = new TestResponse(503)) {
    const routes: Record<string, unknown> = { 'GET /traffic': [buildAircraftPosition()] };
    const map = await renderMapScreen({ routes });
    routes['GET /traffic'] = reply;
    await advanceSeconds(10);
    return { ...map, routes };
  }

  it('keeps the aircraft', async () => {
    const { getSurface } = await renderThenFail();
    expect(getSurface().aircraft).toMatchObject([{ name: 'KLM1002', symbol: 'medium' }]);
  });

  it('turns them amber after 60 s', async () => {
    const { getSurface } = await renderThenFail();
    await advanceSeconds(55);
    expect(getSurface().aircraft).toMatchObject([{ symbol: 'stale' }]);
  });

  it('drops them after 300 s', async () => {
    const { getSurface } = await renderThenFail();
    await advanceSeconds(295);
    expect(getSurface().aircraft).toEqual([]);
  });

  it('treats a reply of the wrong shape as a failure', async () => {
    await renderThenFail({ aircraft: 'none' });
    expect(screen.getByText('Couldn’t update traffic')).toBeOnTheScreen();
  });

  it('recovers on Retry', async () => {
    const { routes } = await renderThenFail();
    routes['GET /traffic'] = [buildAircraftPosition()];
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceSeconds(0);
    expect(screen.queryByText('Couldn’t update traffic')).not.toBeOnTheScreen();
  });
});

describe('location', () => {
  it('asks once and centres on the user', async () => {
    const { getSurface } = await renderMapScreen({ locationState: 'undetermined' });
    expect(getSurface()).toMatchObject({ camera: { center: AMSTERDAM }, userPosition: AMSTERDAM });
  });

  it.each(['denied', 'unavailable'] as const)('centres on the first pin when %s', async (locationState) => {
    pinAirport(findAirport('KJFK')!);
    pinAirport(findAirport('EHAM')!);
    const { getSurface } = await renderMapScreen({ locationState });
    expect(getSurface().camera.center.lon).toBeCloseTo(-73.78, 1);
  });

  it('shows 0,0 at zoom 2 when denied without pins', async () => {
    const { getSurface } = await renderMapScreen({ locationState: 'denied' });
    expect(getSurface().camera).toEqual({ center: { lat: 0, lon: 0 }, zoom: 2 });
  });

  it('returns to the user on the locate button', async () => {
    const { getSurface } = await renderMapScreen({ params: { airport: 'KJFK' } });
    await fireEvent.press(screen.getByRole('button', { name: 'Centre on my location' }));
    expect(getSurface().camera.center).toEqual(AMSTERDAM);
  });

  it.each([
    ['denied', /Location is off/],
    ['unavailable', /Can’t find your location/],
  ] as const)('explains the locate button when %s', async (locationState, message) => {
    await renderMapScreen({ locationState });
    await fireEvent.press(screen.getByRole('button', { name: 'Centre on my location' }));
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('does not ask when a link opens the map', async () => {
    const { location } = await renderMapScreen({ locationState: 'undetermined', params: { airport: 'KJFK' } });
    expect(location.getState()).toBe('undetermined');
  });
});

describe('airport labels', () => {
  function renderSchiphol(metarAgeMin: number) {
    pinAirport(findAirport('EHAM')!);
    const wind = { windDirTrueDeg: 210, windKt: 18, gustKt: null };
    const metar = buildMetar({ ...wind, category: 'MVFR', temperatureC: 9, observedAt: getIsoTimeBefore(metarAgeMin) });
    return renderMapScreen({ routes: { 'GET /airport/EHAM/weather': buildWeather({ metar, atis: null }) } });
  }

  it('show the category, temperature and wind of a pin', async () => {
    const { getSurface } = await renderSchiphol(12);
    expect(getSurface().labels).toMatchObject([{ title: 'EHAM', status: 'MVFR', detail: '9° · 210°T 18 kt' }]);
  });

  it('show no value of an old METAR', async () => {
    const { getSurface } = await renderSchiphol(91);
    expect(getSurface().labels).toMatchObject([{ status: 'Old METAR', category: null, detail: null }]);
  });

  it('open the airport', async () => {
    const { getSurface, navigation } = await renderSchiphol(12);
    await act(() => getSurface().onAirportPress!('EHAM'));
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AirportDetail', params: { icao: 'EHAM' } });
  });

  it('include a linked airport that is not pinned', async () => {
    const { getSurface, openLink } = await renderMapScreen({});
    await openLink({ airport: 'vhhh' });
    expect(getSurface().labels).toMatchObject([{ title: 'VHHH' }]);
  });
});
