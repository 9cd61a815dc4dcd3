import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '@/stores/settingsStore';

import { buildSlotFlight } from '../../test/builders/boards';
import { buildAircraftDetail, buildAircraftPosition, buildFlightRoute } from '../../test/builders/traffic';
import { TestResponse } from '../../test/createTestApi';
import { advanceSeconds, renderMapScreen, searchFor } from '../../test/renderMapScreen';

const NOW = '2027-01-12T13:07:00Z';
const OVER_LONDON = { lat: 51.5, lon: -0.2 };

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

beforeEach(() => void jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => void jest.useRealTimers());

describe('search', () => {
  const renderWithResult = (result: unknown) =>
    renderMapScreen({ routes: { 'GET /aircraft': result, 'GET /traffic': [] } });

  it('centres on a hit', async () => {
    const { getSurface } = await renderWithResult([buildAircraftPosition(OVER_LONDON)]);
    await searchFor('ph bxa');
    expect(getSurface().camera.center).toEqual(OVER_LONDON);
  });

  it('opens the sheet of a hit', async () => {
    await renderWithResult([buildAircraftPosition()]);
    await searchFor('KL 1002');
    expect(queryHeading('KLM1002')).toBeOnTheScreen();
  });

  it('opens the chosen one of several hits', async () => {
    await renderWithResult([buildAircraftPosition(), buildAircraftPosition({ icao24: '484b00', callsign: 'KLC1002' })]);
    await searchFor('KL1002');
    await fireEvent.press(screen.getByRole('button', { name: /KLC1002/ }));
    expect(queryHeading('KLC1002')).toBeOnTheScreen();
  });

  it('reports a miss', async () => {
    await renderWithResult([]);
    await searchFor('PH-ZZZ');
    expect(screen.getByText('Not currently visible')).toBeOnTheScreen();
  });

  it('does not report a failure as a miss', async () => {
    await renderWithResult(new TestResponse(503));
    await searchFor('PH-BXA');
    expect(screen.getByText('Search isn’t working right now')).toBeOnTheScreen();
    expect(screen.queryByText('Not currently visible')).not.toBeOnTheScreen();
  });

  it('explains what to type when the server rejects the text', async () => {
    await renderWithResult(new TestResponse(400));
    await searchFor('?');
    expect(screen.getByText(/Type a registration or flight number/)).toBeOnTheScreen();
  });

  it('sends nothing for blank text', async () => {
    const { listRequests } = await renderWithResult([]);
    await searchFor('  ');
    expect(listRequests('/aircraft')).toEqual([]);
  });
});

describe('the aircraft sheet', () => {
  async function renderSelected(detail = buildAircraftDetail(), windowWidth?: number) {
    const routes = { 'GET /traffic': [detail.position], 'GET /aircraft/484a12': detail };
    const map = await renderMapScreen({ routes, windowWidth });
    await act(() => map.getSurface().onAircraftPress!('484a12'));
    await advanceSeconds(0);
    return map;
  }

  it.each(['PH-BXA · Boeing 737-800', 'Descent', '7,400 ft', '268 kt', '−1,200 fpm', 'last seen 0 s ago'])(
    'shows "%s"',
    async (text) => {
      await renderSelected();
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('uses metric units when they are set', async () => {
    updateSettings({ altUnit: 'm', speedUnit: 'kmh' });
    await renderSelected();
    expect(screen.getAllByText(/^(2,256 m|496 km\/h|−6\.1 m\/s)$/)).toHaveLength(3);
  });

  it('turns "last seen" amber after 60 s', async () => {
    updateSettings({ theme: 'dim' });
    await renderSelected();
    await advanceSeconds(61);
    expect(screen.getByText('last seen 61 s ago')).toHaveStyle({ color: '#FBBF24' });
  });

  it('shows the progress along the route', async () => {
    await renderSelected(buildAircraftDetail({ route: buildFlightRoute({ progress: 0.85 }) }));
    expect(screen.getByRole('progressbar', { value: { now: 85 } })).toBeOnTheScreen();
  });

  it('marks the arrival time as an estimate', async () => {
    await renderSelected(buildAircraftDetail({ route: buildFlightRoute({ eta: '2027-01-12T13:19:00Z' }) }));
    expect(screen.getByText(/^Lands about \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('names the time zone of the route times', async () => {
    await renderSelected(buildAircraftDetail({ route: buildFlightRoute({ eta: '2027-01-12T13:19:00Z' }) }));
    expect(screen.getByText('Times in your time zone')).toBeOnTheScreen();
  });

  it('shows no arrival time once the signal is lost', async () => {
    await renderSelected(buildAircraftDetail({ route: buildFlightRoute({ eta: '2027-01-12T13:19:00Z' }) }));
    await advanceSeconds(301);
    expect(screen.queryByText(/^Lands/)).not.toBeOnTheScreen();
  });

  it('shows the times of the Schiphol board in Amsterdam time', async () => {
    const times = { scheduled: '2027-01-12T13:05:00Z', estimated: '2027-01-12T13:30:00Z', actual: null };
    await renderSelected(buildAircraftDetail({ boardFlight: buildSlotFlight({ direction: 'arr', ...times }) }));
    expect(screen.getByText('Scheduled 14:05 · Expected 14:30')).toBeOnTheScreen();
  });

  it('moves the selected aircraft between polls', async () => {
    const position = buildAircraftPosition({ lat: 52.3, gsKt: 360, trackDeg: 0 });
    const { getSurface } = await renderSelected(buildAircraftDetail({ position }));
    await advanceSeconds(6.2);
    // 6.2 s at 360 kt is 0.62 NM.
    expect(getSurface().selectedAircraft!.lat).toBeCloseTo(52.3 + 0.62 / 60, 3);
  });

  it('draws the trail dashed across a gap', async () => {
    const trail = [4.4, 4.5, 4.6].map((lon) => ({ lat: 52.3, lon, altFt: 8000, at: NOW, isAfterGap: lon === 4.6 }));
    const { getSurface } = await renderSelected(buildAircraftDetail({ trail }));
    const styles = getSurface().lines!.map(({ style }) => style);
    expect(styles.filter((style) => style !== 'guide')).toEqual(['track', 'gap', 'track']);
  });

  it('closes on Close', async () => {
    await renderSelected();
    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(queryHeading('KLM1002')).not.toBeOnTheScreen();
  });

  it('closes on a press on the map', async () => {
    const { getSurface } = await renderSelected();
    await act(() => getSurface().onBackgroundPress!());
    expect(queryHeading('KLM1002')).not.toBeOnTheScreen();
  });

  it('pads the map by the width of the side panel on a tablet', async () => {
    const { getSurface } = await renderSelected(buildAircraftDetail(), 1024);
    expect(getSurface().padding.left).toBe(386);
  });
});

describe('a link to an aircraft', () => {
  const LINK = { icao24: '484a12', lat: '51.5', lon: '-0.2', seenAt: '2027-01-12T12:55:00Z' };

  it('shows the last known position offline, hollow and with its age', async () => {
    const { getSurface } = await renderMapScreen({ params: LINK });
    expect(getSurface()).toMatchObject({
      camera: { center: OVER_LONDON },
      selectedAircraft: { ...OVER_LONDON, symbol: 'selectedExpired' },
      labels: [{ status: '12 min ago' }],
    });
  });

  it('moves on to the newer position that the server has', async () => {
    const { getSurface } = await renderMapScreen({
      params: LINK,
      routes: { 'GET /aircraft/484a12': buildAircraftDetail() },
    });
    expect(getSurface().camera.center).toEqual({ lat: 52.3, lon: 4.7 });
  });

  it('takes the callsign from an older position on the server', async () => {
    const detail = buildAircraftDetail({ position: buildAircraftPosition({ seenAt: '2027-01-12T12:00:00Z' }) });
    const { getSurface } = await renderMapScreen({ params: LINK, routes: { 'GET /aircraft/484a12': detail } });
    expect(getSurface().selectedAircraft).toMatchObject({ ...OVER_LONDON, name: 'KLM1002' });
  });

  it('opens while the map is showing', async () => {
    const { getSurface, openLink } = await renderMapScreen({});
    await openLink(LINK);
    expect(getSurface().camera.center).toEqual(OVER_LONDON);
  });

  it('says so when the aircraft has never been seen', async () => {
    await renderMapScreen({ params: { icao24: '484a12' }, routes: { 'GET /aircraft/484a12': new TestResponse(404) } });
    expect(screen.getByText(/Not currently visible/)).toBeOnTheScreen();
  });
});
