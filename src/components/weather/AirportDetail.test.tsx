import { fireEvent, screen } from '@testing-library/react-native';
import { getPinnedAirports } from '@/stores/pinStore';
import {
  buildAtis,
  buildMetar,
  buildTaf,
  buildWeather,
  getIsoTimeBefore,
  NOW_MS,
} from '../../../test/builders/weather';
import { createTestApi, TestResponse, type TestRoutes } from '../../../test/createTestApi';
import { getSection, pullToRefresh, renderAirportDetail } from '../../../test/renderAirportDetail';
import { renderScreen } from '../../../test/renderScreen';
import { AirportDetail } from './AirportDetail';

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));

describe('AirportDetail', () => {
  it('shows the sections in briefing order', async () => {
    await renderAirportDetail('EHAM', { atis: buildAtis(), taf: buildTaf() });

    const headings = screen.getAllByRole('heading').map((heading) => heading.children.join(''));
    expect(headings.slice(0, 6)).toEqual(['EHAM', 'ATIS', 'Worst wind', 'Runway condition', 'METAR', 'TAF']);
  });

  it('ends with the disclaimer', async () => {
    await renderAirportDetail('EHAM', {});

    expect(screen.getByText(/education and situational awareness only/)).toBeOnTheScreen();
  });

  it('opens the Schiphol boards from EHAM', async () => {
    const { navigation } = await renderAirportDetail('EHAM', {});

    await fireEvent.press(screen.getByRole('button', { name: 'Schiphol boards' }));

    expect(navigation.getCurrentRoute()?.name).toBe('Boards');
  });

  it('offers no boards at another airport', async () => {
    await renderAirportDetail('EGLL', {});

    expect(screen.queryByRole('button', { name: 'Schiphol boards' })).toBeNull();
  });

  it('shows the airport on the map', async () => {
    const { navigation } = await renderAirportDetail('EGLL', {});

    await fireEvent.press(screen.getByRole('button', { name: 'Show on map' }));

    expect(navigation.getCurrentRoute()?.params).toMatchObject({ screen: 'Map', params: { airport: 'EGLL' } });
  });

  it('pins an airport that a link opened', async () => {
    await renderAirportDetail('EGLL', {});

    await fireEvent.press(screen.getByRole('button', { name: 'Pin EGLL' }));

    expect(getPinnedAirports()).toMatchObject([{ icao: 'EGLL' }]);
  });

  it('names a code that is not in the airport table', async () => {
    await renderScreen(<AirportDetail icao="zzzz" />);

    expect(screen.getByText(/No airport has the code “ZZZZ”/)).toBeOnTheScreen();
  });

  it('keeps the reports under the offline banner when a refresh gets no response', async () => {
    const { routes } = await renderAirportDetail('EHAM', {});
    delete routes['GET /airport/EHAM/weather'];

    await pullToRefresh();

    expect(await screen.findByText('Offline – showing data from 13:07Z')).toBeOnTheScreen();
    expect(getSection('METAR').getByText(buildMetar().raw)).toBeOnTheScreen();
  });

  it('loads the weather on Retry after a refusal', async () => {
    const routes: TestRoutes = { 'GET /airport/EHAM/weather': new TestResponse(503) };
    await renderScreen(<AirportDetail icao="EHAM" />, { services: { api: createTestApi(routes) } });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    routes['GET /airport/EHAM/weather'] = buildWeather();

    await fireEvent.press(retryButton);

    expect(await screen.findByText(buildMetar().raw)).toBeOnTheScreen();
  });
});

describe('METAR and field facts', () => {
  it('marks an old METAR beside its category', async () => {
    await renderAirportDetail('EHAM', { metar: buildMetar({ observedAt: getIsoTimeBefore(135) }) });

    expect(screen.getByText('VFR · old')).toBeOnTheScreen();
    expect(getSection('METAR').getByText('10:52Z · Old · 2 h 15 min')).toBeOnTheScreen();
  });

  it('computes no density altitude from an old METAR', async () => {
    await renderAirportDetail('EHAM', { metar: buildMetar({ observedAt: getIsoTimeBefore(135) }) });

    expect(getSection('Field facts').getByText('No current METAR')).toBeOnTheScreen();
  });

  it('opens the nearest reporting airport when there is no METAR', async () => {
    const stations = { 'GET /weather/stations': { icaos: ['EHAM', 'EHRD'] } };
    const { navigation } = await renderAirportDetail('EHHV', { metar: null }, stations);

    await fireEvent.press(await screen.findByText('Amsterdam Schiphol · 16 NM away'));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AirportDetail', params: { icao: 'EHAM' } });
  });

  it('gives the time in the zone of the airport', async () => {
    await renderAirportDetail('KJFK', {});

    expect(getSection('Field facts').getByText('08:07')).toBeOnTheScreen();
  });

  it('names a polar night in place of sunrise and sunset', async () => {
    await renderAirportDetail('ENSB', {});

    expect(getSection('Field facts').getAllByText('Polar night')).toHaveLength(2);
  });

  it('does not present a missing runway condition as dry', async () => {
    await renderAirportDetail('EHAM', {});

    expect(getSection('Runway condition').getByText('No report')).toBeOnTheScreen();
  });

  it('reads out the condition codes of each runway', async () => {
    const runwayConditions = [{ runway: '18R', code: '5/5/3', contaminant: 'WET', source: 'atis' as const }];
    await renderAirportDetail('EHAM', { atis: buildAtis({ runwayConditions }) });

    expect(screen.getByLabelText('Runway 18R, condition codes 5, 5, 3. Wet · braking medium')).toBeOnTheScreen();
  });
});
