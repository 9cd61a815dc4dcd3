import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AirportCard } from '@/components/airports/AirportCard';
import { addPin, getPinnedAirports } from '@/stores/pinStore';
import { refreshAirportWeather, useWeatherCache } from '@/stores/weatherCache';
import {
  buildAirport,
  buildAtis,
  buildMetar,
  buildWeather,
  getIsoTimeBefore,
  NOW_MS,
} from '../../test/builders/weather';
import { createTestApi, TestResponse, type TestRoutes } from '../../test/createTestApi';
import { renderScreen } from '../../test/renderScreen';
import { AirportsScreen } from './AirportsScreen';

const EHAM = buildAirport();
const EHRD = buildAirport({ icao: 'EHRD', name: 'Rotterdam The Hague' });
const EHAM_ROUTE = 'GET /airport/EHAM/weather';
const EHRD_ROUTE = 'GET /airport/EHRD/weather';
const STRONG_WIND = buildWeather({ metar: buildMetar({ windKt: 30 }) });

const getCard = (icao: string) => screen.getByRole('button', { name: new RegExp(icao) });
const getPinnedCodes = () => getPinnedAirports().map(({ icao }) => icao);
const performAction = (icao: string, actionName: string) =>
  fireEvent(getCard(icao), 'accessibilityAction', { nativeEvent: { actionName } });

async function renderList(routes: TestRoutes, { airports = [EHAM], windowWidth = 390 } = {}) {
  airports.forEach((airport) => addPin(airport));
  const api = createTestApi(routes);
  const result = await renderScreen(<AirportsScreen />, { services: { api }, windowWidth });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
}

/** Leaves the weather of EHAM in storage only, as a previous launch does. */
async function storeWeather() {
  addPin(EHAM);
  await refreshAirportWeather(createTestApi({ [EHAM_ROUTE]: buildWeather() }), 'EHAM');
  useWeatherCache.setState({}, true);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('AirportsScreen', () => {
  it('opens the search from the empty state', async () => {
    const { navigation } = await renderList({}, { airports: [] });
    expect(screen.getByText('Pin an airport to begin')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Search airports' }));

    expect(navigation.getCurrentRoute()?.name).toBe('AirportSearch');
  });

  it('opens the detail screen on a phone', async () => {
    const { navigation } = await renderList({ [EHAM_ROUTE]: buildWeather() });

    await userEvent.press(getCard('EHAM'));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AirportDetail', params: { icao: 'EHAM' } });
  });

  it('shows the tapped airport beside the list on a tablet', async () => {
    const rotterdamWeather = buildWeather({ metar: buildMetar({ raw: 'EHRD 121255Z 27012KT' }) });
    const routes = { [EHAM_ROUTE]: buildWeather(), [EHRD_ROUTE]: rotterdamWeather };
    const { navigation } = await renderList(routes, { airports: [EHAM, EHRD], windowWidth: 1024 });

    await userEvent.press(getCard('EHRD'));

    expect(await screen.findByText('EHRD 121255Z 27012KT')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('ScreenUnderTest');
  });

  it('reorders through an accessibility action', async () => {
    await renderList({}, { airports: [EHAM, EHRD] });

    await performAction('EHAM', 'moveDown');

    expect(getPinnedCodes()).toEqual(['EHRD', 'EHAM']);
  });

  it('offers Undo after a removal through an accessibility action', async () => {
    await renderList({}, { airports: [EHAM, EHRD] });
    await performAction('EHAM', 'remove');
    expect(getPinnedCodes()).toEqual(['EHRD']);

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(getPinnedCodes()).toEqual(['EHAM', 'EHRD']);
  });
});

describe('an airport card', () => {
  it('shows the name, category, letter, source, age and wind', async () => {
    await renderList({ [EHAM_ROUTE]: buildWeather({ atis: buildAtis() }) });

    for (const text of ['Amsterdam Schiphol', 'VFR', 'R', 'Open copy', '12 min ago', '270°T 12 kt']) {
      expect(within(getCard('EHAM')).getByText(text)).toBeOnTheScreen();
    }
  });

  it('reads the wind in words', async () => {
    await renderList({ [EHAM_ROUTE]: buildWeather() });

    expect(screen.getByLabelText('Wind 270 degrees true, 12 knots')).toBeOnTheScreen();
  });

  it('says when there is no digital ATIS', async () => {
    await renderList({ [EHAM_ROUTE]: buildWeather() });

    expect(screen.getByText('No digital ATIS')).toBeOnTheScreen();
  });

  it('gives the age of the older of two ATIS reports', async () => {
    const atis = buildAtis({ type: 'arrival' });
    const departureAtis = buildAtis({ type: 'departure', issuedAt: getIsoTimeBefore(77) });
    await renderList({ [EHAM_ROUTE]: buildWeather({ atis, departureAtis }) });

    expect(screen.getByText('Old · 1 h 17 min')).toBeOnTheScreen();
  });

  it('marks an old METAR beside a current ATIS', async () => {
    const metar = buildMetar({ observedAt: getIsoTimeBefore(135) });
    await renderList({ [EHAM_ROUTE]: buildWeather({ atis: buildAtis(), metar }) });

    expect(screen.getByText('METAR · Old · 2 h 15 min')).toBeOnTheScreen();
  });

  it('does not render again when another airport refreshes', async () => {
    const api = createTestApi({ [EHAM_ROUTE]: buildWeather(), [EHRD_ROUTE]: STRONG_WIND });
    const onRender = jest.fn();
    await renderScreen(
      <Profiler id="EHAM" onRender={onRender}>
        <AirportCard airport={EHAM} isSelected={false} onOpen={jest.fn()} />
      </Profiler>,
      { services: { api } },
    );
    await act(() => jest.advanceTimersByTimeAsync(100));
    onRender.mockClear();

    await act(() => refreshAirportWeather(api, 'EHRD'));

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('refreshing the Airports screen', () => {
  it('shows a skeleton until the first response', async () => {
    await renderList({ [EHAM_ROUTE]: () => new Promise(() => {}) });

    expect(screen.getByLabelText('Loading weather')).toBeOnTheScreen();
  });

  it('shows stored weather while the request is unanswered', async () => {
    await storeWeather();

    await renderList({ [EHAM_ROUTE]: () => new Promise(() => {}) });

    expect(screen.getByText('270°T 12 kt')).toBeOnTheScreen();
  });

  it('names the time of the stored weather when offline', async () => {
    await storeWeather();
    jest.setSystemTime(NOW_MS + 20 * 60_000);

    await renderList({});

    expect(screen.getByText('Offline – showing data from 13:07Z')).toBeOnTheScreen();
  });

  it("adds the age when the stored weather could pass for today's", async () => {
    await storeWeather();
    jest.setSystemTime(NOW_MS + 24 * 3_600_000);

    await renderList({});

    expect(screen.getByText('Offline – showing data from 13:07Z, 24 h ago')).toBeOnTheScreen();
  });

  it('clears the offline banner within 30 seconds of reconnecting', async () => {
    const routes: TestRoutes = {};
    await renderList(routes);
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    routes[EHAM_ROUTE] = buildWeather();

    await act(() => jest.advanceTimersByTimeAsync(30_100));

    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });

  it('loads the weather through Retry after a refusal', async () => {
    const routes: TestRoutes = { [EHAM_ROUTE]: new TestResponse(503) };
    await renderList(routes);
    routes[EHAM_ROUTE] = buildWeather();

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('270°T 12 kt')).toBeOnTheScreen();
  });

  it('refreshes after five minutes and not before', async () => {
    const routes: TestRoutes = { [EHAM_ROUTE]: buildWeather() };
    await renderList(routes);
    routes[EHAM_ROUTE] = STRONG_WIND;

    await act(() => jest.advanceTimersByTimeAsync(299_000));
    expect(screen.getByText('270°T 12 kt')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(2_000));

    expect(screen.getByText('270°T 30 kt')).toBeOnTheScreen();
  });

  it('refreshes when the app returns to the foreground', async () => {
    const routes: TestRoutes = { [EHAM_ROUTE]: buildWeather() };
    await renderList(routes);
    await act(() => focusManager.setFocused(false));
    routes[EHAM_ROUTE] = STRONG_WIND;

    await act(() => focusManager.setFocused(true));

    await waitFor(() => expect(screen.getByText('270°T 30 kt')).toBeOnTheScreen());
  });
});
