import { fakeNotifyKit } from '../../../test/fakeNotifyKit';
import { AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import { getAirportSubject } from '@/lib/follows/subjects';
import { useDeliveryStore } from '@/stores/follows/deliveryStore';
import { removeFollow } from '@/stores/follows/followActions';
import { startFollowScheduler } from '@/stores/follows/followScheduler';
import { findEntry } from '@/stores/follows/followStore';
import { syncFollows } from '@/stores/follows/followSync';
import { seedFollow } from '../../../test/builders/follows';
import { createFollowsServer } from '../../../test/createFollowsServer';
import { createForegroundServiceGateway } from './foregroundServiceGateway';

let server, services, stopScheduler;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(notifee, 'displayNotification');
  jest.spyOn(notifee, 'registerForegroundService');
  jest.spyOn(notifee, 'stopForegroundService').mockResolvedValue();
  AppState.currentState = 'active';
  ({ server, services } = createFollowsServer());
  services.pushGateway = createForegroundServiceGateway();
  stopScheduler = startFollowScheduler(services);
});

afterEach(() => {
  stopScheduler();
  fakeNotifyKit.reset();
  notifee.displayNotification.mockRestore();
  jest.clearAllMocks();
  jest.useRealTimers();
});

const listDisplayed = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);
const listServiceStarts = () => listDisplayed().filter(({ android }) => android.asForegroundService);

async function followAndLeaveApp(options, subject) {
  const id = seedFollow(options, subject);
  await jest.advanceTimersByTimeAsync(0);
  AppState.currentState = 'background';
  return id;
}

async function emitTimeout() {
  fakeNotifyKit.emit({ type: 9, detail: {} });
  await jest.advanceTimersByTimeAsync(0);
}

it('starts a data sync service for a bell alone', async () => {
  await followAndLeaveApp({ notifyDelay: true });
  expect([...fakeNotifyKit.displayed.values()]).toMatchObject([
    { title: 'Following 1 flight', android: { asForegroundService: true, foregroundServiceTypes: [1] } },
  ]);
});

it('notifies once of a delay while the app is closed', async () => {
  await followAndLeaveApp({ notifyDelay: true });
  server.event = {};
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(services.notifications.store.getState().deliveryCount).toBe(1);
});

it('registers nothing with the server', async () => {
  await followAndLeaveApp({ showCard: true });
  expect(server.registrations).toEqual([]);
});

it('needs no service for an airport', async () => {
  await followAndLeaveApp({}, getAirportSubject('EHAM'));
  expect(listServiceStarts()).toEqual([]);
  expect(useDeliveryStore.getState().mayBeLate).toBe(false);
});

it('ends the service and its task with the last follow', async () => {
  const id = await followAndLeaveApp({ notifyDelay: true });
  const serviceTask = notifee.registerForegroundService.mock.lastCall[0]();
  removeFollow(services, findEntry(id));
  await jest.advanceTimersByTimeAsync(0);
  await expect(serviceTask).resolves.toBeUndefined();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('reports late alerts when Android refuses the service', async () => {
  notifee.displayNotification.mockRejectedValue(new Error('ForegroundServiceStartNotAllowedException'));
  await followAndLeaveApp({ notifyDelay: true });
  expect(useDeliveryStore.getState().mayBeLate).toBe(true);
});

describe('after the service timeout', () => {
  it('marks the card, also while offline', async () => {
    await followAndLeaveApp({ showCard: true });
    server.goOffline();
    const updateCard = jest.spyOn(services.lockScreen, 'updateCard');
    await emitTimeout();
    expect(updateCard).toHaveBeenLastCalledWith(expect.objectContaining({ name: 'FlightCard' }), { mayBeLate: true });
  });

  it('tells the user of a bell alone', async () => {
    await followAndLeaveApp({ notifyDelay: true });
    await emitTimeout();
    expect(fakeNotifyKit.displayed.get('following-timeout').title).toBe('Alerts may be late');
  });

  it('does not start the service from the background', async () => {
    await followAndLeaveApp({ notifyDelay: true });
    await emitTimeout();
    await syncFollows(services);
    expect(listServiceStarts()).toHaveLength(1);
    expect(useDeliveryStore.getState().mayBeLate).toBe(true);
  });

  it('starts the service again when the app opens', async () => {
    await followAndLeaveApp({ notifyDelay: true });
    await emitTimeout();
    AppState.currentState = 'active';
    await syncFollows(services);
    expect(listServiceStarts()).toHaveLength(2);
    expect(useDeliveryStore.getState().mayBeLate).toBe(false);
  });
});
