import { AppState } from 'react-native';
import { findAirport } from '@/lib/airports/airportTable';
import { buildSlotFlight } from '../../test/builders/boards';
import { buildFollowState, buildNotification, seedFollow } from '../../test/builders/follows';
import { createFollowsServer } from '../../test/createFollowsServer';
import { startAppTasks } from './appTasks';
import { addFocusFlight, refreshFocusBoard, removeFocusFlight } from './focusStore';
import { findEntry, getEntries } from './follows/followStore';
import { addToHistory } from './history/historyActions';
import { addPin } from './pinStore';
import { updateSettings } from './settingsStore';

let server, services, stopAppTasks;

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  ({ server, services } = createFollowsServer());
  stopAppTasks = await startAppTasks(services);
});

afterEach(() => {
  stopAppTasks();
  jest.useRealTimers();
});

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function countChecksWithin(seconds) {
  seedFollow({ notifyDelay: true });
  await advanceSeconds(0);
  const previousCount = server.statusRequests.length;
  await advanceSeconds(seconds);
  return server.statusRequests.length - previousCount;
}

it('checks every minute in the foreground', async () => {
  server.checkIntervalMs = 300_000;
  expect(await countChecksWithin(600)).toBe(10);
});

it('checks as rarely as the server allows in the background', async () => {
  AppState.currentState = 'background';
  server.checkIntervalMs = 300_000;
  expect(await countChecksWithin(600)).toBe(2);
});

it('retries a refused registration', async () => {
  server.pushMode = 'refused';
  seedFollow({ notifyDelay: true });
  await advanceSeconds(0);
  server.pushMode = 'enabled';
  await advanceSeconds(60);
  expect(server.registrations).toHaveLength(1);
});

it('adopts the state of a push', async () => {
  const id = seedFollow({ notifyDelay: true });
  await services.pushGateway.emitMessage({
    type: 'alert',
    notification: buildNotification(id),
    state: buildFollowState(2),
  });
  expect(findEntry(id).follow.state.value).toBe('2');
});

it('redraws a card in a new theme while offline', async () => {
  seedFollow({ showCard: true });
  await advanceSeconds(0);
  server.goOffline();
  updateSettings({ theme: 'dim' });
  await advanceSeconds(0);
  expect(services.lockScreen.store.getState().activities[0].card.props.palette).toBe('dim');
});

describe('a focus flight', () => {
  const flight = buildSlotFlight();

  it('gets a card', async () => {
    addFocusFlight(flight);
    await advanceSeconds(0);
    expect(await services.lockScreen.listCardFollowIds()).toHaveLength(1);
  });

  it('has its card updated as soon as the board shows a new TOBT', async () => {
    jest.setSystemTime(Date.parse(flight.fetchedAt));
    addFocusFlight(flight);
    await advanceSeconds(0);
    const previousCount = server.statusRequests.length;
    server.routes['GET /schiphol/boards'] = [{ ...flight, focus: true, tobt: '2027-01-10T13:20:00Z' }];
    await refreshFocusBoard(services.api);
    await advanceSeconds(0);
    expect(server.statusRequests).toHaveLength(previousCount + 1);
  });

  it('gets no card when it has departed', async () => {
    addFocusFlight(buildSlotFlight({ status: 'departed' }));
    await advanceSeconds(0);
    expect(getEntries()).toEqual([]);
  });

  it('loses its card and keeps its bell when it is unpinned', async () => {
    seedFollow({ notifyDelay: true }, { kind: 'slot', key: flight.id, title: 'KL1017', aircraft: null });
    addFocusFlight(flight);
    await advanceSeconds(0);
    removeFocusFlight(flight.id);
    await advanceSeconds(0);
    expect(await services.lockScreen.listCardFollowIds()).toEqual([]);
    expect(getEntries()).toMatchObject([{ follow: { notifyDelay: true, showCard: false } }]);
  });
});

describe('background refresh', () => {
  it('requests the weather, the follows and the history', async () => {
    addPin(findAirport('EHAM'));
    seedFollow({ notifyDelay: true });
    await addToHistory(services.api, { icao24: '484a12' });
    await advanceSeconds(0);
    services.api.requests.length = 0;
    await services.backgroundRefresh.runTask();
    expect(services.api.requests.map(({ url }) => url)).toEqual(
      expect.arrayContaining(['/airport/EHAM/weather', '/follows/status', '/traffic/source']),
    );
  });

  it('updates the widgets when the weather request fails', async () => {
    addPin(findAirport('EHAM'));
    await services.backgroundRefresh.runTask();
    expect(services.lockScreen.store.getState().widget.timelines).toHaveLength(1);
  });
});
