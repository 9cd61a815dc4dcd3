import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Airframe } from '@/lib/history/airframe';
import { useAirframeStore } from '@/stores/history/airframeStore';
import {
  buildAirframe,
  buildAirframes,
  buildLeg,
  buildTrafficSource,
  HISTORY_NOW_MS,
} from '../../test/builders/history';
import { createTestApi, type TestRoutes } from '../../test/createTestApi';
import { renderScreen } from '../../test/renderScreen';
import { HistoryScreen } from './HistoryScreen';

const ROUTES: TestRoutes = { 'GET /traffic/source': buildTrafficSource(), 'GET /aircraft/484a12/legs': [buildLeg()] };

const getCard = () => screen.getByRole('button', { name: /PH-BXA/ });

async function renderHistory(airframes: Airframe[], { routes = ROUTES, windowWidth = 390 } = {}) {
  useAirframeStore.setState({ airframes });
  const result = await renderScreen(<HistoryScreen />, { services: { api: createTestApi(routes) }, windowWidth });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return result;
}

beforeEach(() => jest.useFakeTimers({ now: HISTORY_NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('HistoryScreen', () => {
  it('opens the map from the empty state', async () => {
    const { navigation } = await renderHistory([]);
    await userEvent.press(screen.getByRole('button', { name: 'Find an aircraft' }));
    expect(navigation.getCurrentRoute()).toMatchObject({ params: { screen: 'Map' } });
  });

  it('shows an airframe with its latest leg', async () => {
    await renderHistory([buildAirframe()]);
    expect(getCard()).toHaveTextContent(/Boeing 737-800 · KLMEGLLEHAMKLM1002Landed 2 h 15 min ago/);
  });

  it('opens an airframe on a phone', async () => {
    const { navigation } = await renderHistory([buildAirframe()]);
    await userEvent.press(getCard());
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Airframe', params: { icao24: '484a12' } });
  });

  it('shows the legs beside the list on a tablet', async () => {
    await renderHistory([buildAirframe()], { windowWidth: 1024 });
    expect(getCard()).toBeOnTheScreen();
    expect(await screen.findByText('Off 10:00')).toBeOnTheScreen();
  });

  it('deletes an airframe by its accessibility action', async () => {
    await renderHistory([buildAirframe()]);
    await fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    expect(screen.getByText('Track an aircraft’s day')).toBeOnTheScreen();
  });

  it('restores a deleted airframe on Undo', async () => {
    await renderHistory([buildAirframe()]);
    await fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    expect(await screen.findByText('PH-BXA')).toBeOnTheScreen();
  });

  it('says when History is full', async () => {
    await renderHistory(buildAirframes(100).map((airframe) => ({ ...airframe, refreshedAtMs: HISTORY_NOW_MS })));
    expect(screen.getByText('History is full at 100 aircraft. Delete one to add another.')).toBeOnTheScreen();
  });

  it('offers Retry after a failed update', async () => {
    const routes = {};
    await renderHistory([buildAirframe()], { routes });
    Object.assign(routes, ROUTES);
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('KLM1002')).toBeOnTheScreen();
  });
});
