import { getAirportSubject, parseFlightNumberSubject } from '@/lib/follows/subjects';
import { buildFollowState, buildNotification, seedFollow } from '../../../test/builders/follows';
import { createFollowsServer } from '../../../test/createFollowsServer';
import { TEST_PUSH_TOKEN } from '../../../test/createTestServices';
import { getAirframes } from '../history/airframeStore';
import { useDeliveryStore } from './deliveryStore';
import { adoptState, findEntry, getEntries, removeEntry, updateEntry, useFollowStore } from './followStore';
import { eraseFollows, syncFollows } from './followSync';

let server, services;

beforeEach(() => {
  ({ server, services } = createFollowsServer());
});

async function startFollow(options = { showCard: true, notifyDelay: true }) {
  const id = seedFollow(options);
  await syncFollows(services);
  return id;
}

const getDeliveryCount = () => services.notifications.store.getState().deliveryCount;

describe('a new follow', () => {
  it('is registered with its baseline state', async () => {
    await startFollow();
    expect(server.registrations[0]).toMatchObject({ token: TEST_PUSH_TOKEN, follows: [{ state: { value: '1' } }] });
  });

  it('is registered with the token of its Live Activity', async () => {
    const id = await startFollow();
    expect(server.registrations[0].activities).toMatchObject([{ followId: id }]);
  });

  it('has no card when it is a bell alone', async () => {
    await startFollow({ notifyDelay: true });
    expect(await services.lockScreen.listCardFollowIds()).toEqual([]);
  });

  it('notifies at once of an existing delay, also when push is enabled', async () => {
    server.event = {};
    await startFollow();
    expect(getDeliveryCount()).toBe(1);
  });

  it('enters History when the aircraft of its flight number is found', async () => {
    seedFollow({ showCard: true }, parseFlightNumberSubject('KL1002'));
    await syncFollows(services);
    expect(getAirframes()).toMatchObject([{ icao24: '484a12', registration: 'PH-BXA' }]);
  });
});

describe('while the server notifies', () => {
  it('discards the notification and the state of a status', async () => {
    const id = await startFollow();
    server.event = {};
    await syncFollows(services);
    expect(getDeliveryCount()).toBe(0);
    expect(findEntry(id).follow.state.value).toBe('1');
  });

  it('keeps an ended follow whose last push is still due', async () => {
    await startFollow();
    Object.assign(server, { event: { kind: 'landing' }, isEnded: true });
    await syncFollows(services);
    expect(getEntries()).toHaveLength(1);
  });

  it('removes an ended follow after its last push', async () => {
    await startFollow();
    Object.assign(server, { event: { kind: 'landing' }, isEnded: true, storedState: buildFollowState(2) });
    await syncFollows(services);
    expect(getEntries()).toEqual([]);
  });
});

describe('while the app notifies', () => {
  it.each(['refused', 'disabled'])('notifies once over two syncs when push is %s', async (pushMode) => {
    await startFollow();
    Object.assign(server, { pushMode, event: {} });
    await syncFollows(services);
    await syncFollows(services);
    expect(getDeliveryCount()).toBe(1);
  });

  it('notifies once when two syncs overlap', async () => {
    await startFollow();
    Object.assign(server, { pushMode: 'refused', event: {} });
    const firstSync = syncFollows(services);
    await new Promise(setImmediate);
    await Promise.all([firstSync, syncFollows(services)]);
    expect(getDeliveryCount()).toBe(1);
  });

  it('does not repeat a push that arrived while the app was closed', async () => {
    const id = await startFollow();
    services.notifications.deliver({ notification: buildNotification(id), state: buildFollowState(2) });
    Object.assign(server, { pushMode: 'refused', event: {} });
    await syncFollows(services);
    expect(getDeliveryCount()).toBe(1);
  });

  it('repeats a notification that the system failed to show', async () => {
    await startFollow();
    Object.assign(server, { pushMode: 'refused', event: {} });
    jest.spyOn(services.notifications, 'show').mockRejectedValueOnce(new Error('Scheduling failed'));
    await syncFollows(services);
    await syncFollows(services);
    expect(getDeliveryCount()).toBe(1);
  });

  it('removes an ended follow and leaves its final card', async () => {
    await startFollow();
    Object.assign(server, { pushMode: 'refused', event: { kind: 'landing' }, isEnded: true });
    await syncFollows(services);
    expect(getEntries()).toEqual([]);
    expect(services.lockScreen.store.getState().activities).toMatchObject([{ dismissesAtMs: expect.any(Number) }]);
  });
});

describe('while the server is unreachable', () => {
  it.each([
    ['keeps a flight follow', 35, parseFlightNumberSubject('KL1002'), 1],
    ['removes a flight follow', 37, parseFlightNumberSubject('KL1002'), 0],
    ['keeps an airport follow', 37, getAirportSubject('EHAM'), 1],
  ])('%s that is %i hours old', async (_, ageHours, subject, expectedCount) => {
    const id = seedFollow({ notifyDelay: true }, subject);
    const startedAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
    updateEntry(id, { follow: { ...findEntry(id).follow, startedAt } });
    server.goOffline();
    await syncFollows(services);
    expect(getEntries()).toHaveLength(expectedCount);
  });
});

describe('registration', () => {
  it('makes no request without a follow', async () => {
    await syncFollows(services);
    expect(services.api.requests).toEqual([]);
  });

  it('reports late alerts until it succeeds again', async () => {
    server.pushMode = 'refused';
    await startFollow();
    expect(useDeliveryStore.getState().mayBeLate).toBe(true);
    server.pushMode = 'enabled';
    await syncFollows(services);
    expect(useDeliveryStore.getState().mayBeLate).toBe(false);
  });

  it('sends the previous token after a rotation', async () => {
    await startFollow();
    services.pushGateway.getToken = async () => ({ value: 'cd'.repeat(32), environment: 'production' });
    await syncFollows(services);
    expect(server.registrations[1]).toMatchObject({ token: 'cd'.repeat(32), previousToken: TEST_PUSH_TOKEN });
  });

  it('erases the token after the last follow', async () => {
    removeEntry(await startFollow());
    await syncFollows(services);
    expect(server.registrations[1].follows).toEqual([]);
    expect(useFollowStore.getState().registeredToken).toBeNull();
  });

  it('keeps the later of two states', async () => {
    const id = await startFollow();
    adoptState(id, buildFollowState(3));
    server.storedState = buildFollowState(2);
    await syncFollows(services);
    expect(findEntry(id).follow.state.value).toBe('3');
  });
});

describe('a card that is not running', () => {
  it('stays away when the user dismissed it', async () => {
    await services.lockScreen.removeCard(await startFollow());
    await syncFollows(services);
    expect(await services.lockScreen.listCardFollowIds()).toEqual([]);
  });

  it('starts again when the system ended it after 8 hours', async () => {
    const id = await startFollow();
    await services.lockScreen.removeCard(id);
    updateEntry(id, { cardStartedAtMs: Date.now() - 8 * 3_600_000 });
    await syncFollows(services);
    expect(await services.lockScreen.listCardFollowIds()).toEqual([id]);
  });

  it('starts at the next sync when the system refused it', async () => {
    jest.spyOn(services.lockScreen, 'showCard').mockResolvedValueOnce(false);
    const id = await startFollow();
    await syncFollows(services);
    expect(await services.lockScreen.listCardFollowIds()).toEqual([id]);
  });
});

describe('erasing', () => {
  it('removes the follows from the server and the Lock Screen', async () => {
    await startFollow();
    await eraseFollows(services);
    expect(server.registrations.at(-1)).toMatchObject({ token: TEST_PUSH_TOKEN, follows: [] });
    expect(services.lockScreen.store.getState().activities).toEqual([]);
  });

  it('keeps the follows when the server cannot be reached', async () => {
    await startFollow();
    server.goOffline();
    await expect(eraseFollows(services)).rejects.toThrow('/follows received no response');
    expect(getEntries()).toHaveLength(1);
  });

  it('needs no connection when nothing is registered', async () => {
    server.goOffline();
    await expect(eraseFollows(services)).resolves.toBeUndefined();
  });
});
