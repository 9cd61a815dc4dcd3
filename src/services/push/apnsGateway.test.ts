import { randomUUID } from 'node:crypto';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { addNotificationReceivedListener, addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { buildFollowState, buildNotification } from '../../../test/builders/follows';
import { createTestApi, TestResponse } from '../../../test/createTestApi';
import { createApnsGateway } from './apnsGateway';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

const TOKEN = { value: 'ab'.repeat(32), environment: 'sandbox' };
const FOLLOW_ID = randomUUID();

afterEach(() => jest.useRealTimers());

it.each([
  ['development', 'sandbox'],
  ['production', 'production'],
  [null, 'production'],
])('maps the profile environment %s to %s', async (profileEnvironment, environment) => {
  getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: TOKEN.value });
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(profileEnvironment);
  expect(await createApnsGateway(createTestApi()).getToken()).toEqual({ value: TOKEN.value, environment });
});

it('has no token when iOS does not answer within 10 seconds', async () => {
  jest.useFakeTimers();
  getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
  const token = createApnsGateway(createTestApi()).getToken();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await token).toBeNull();
});

it('leaves notifying to the app without a token', async () => {
  const result = await createApnsGateway(createTestApi()).register(null, [], { palette: 'dim' });
  expect(result).toMatchObject({ notifier: 'app', mayBeLate: true });
});

it('registers the token with its environment', async () => {
  const api = createTestApi({ 'PUT /follows': { pushEnabled: true, follows: [] } });
  await createApnsGateway(api).register(TOKEN, [], { palette: 'dim' });
  expect(JSON.parse(api.requests[0].data)).toEqual({
    token: TOKEN.value,
    environment: 'sandbox',
    palette: 'dim',
    follows: [],
  });
});

it('unregisters a follow with the token in a header', async () => {
  const api = createTestApi({ [`DELETE /follows/${FOLLOW_ID}`]: new TestResponse(204) });
  await createApnsGateway(api).unregister(FOLLOW_ID, TOKEN);
  expect(api.requests[0].headers.get('X-Push-Token')).toBe(TOKEN.value);
});

describe('messages', () => {
  const notification = buildNotification(FOLLOW_ID);
  const receiveNotification = (data) =>
    addNotificationReceivedListener.mock.lastCall[0]({ request: { content: { data } } });
  let handler;

  beforeEach(() => {
    handler = jest.fn();
    createApnsGateway(createTestApi()).onMessage(handler);
  });

  it('reports a push with its state', () => {
    receiveNotification({ notification, state: buildFollowState(2) });
    expect(handler).toHaveBeenCalledWith({ type: 'alert', notification, state: buildFollowState(2) });
  });

  it('ignores a notification that the app showed itself', () => {
    receiveNotification({ notification });
    expect(handler).not.toHaveBeenCalled();
  });

  it('reports a new token', () => {
    addPushTokenListener.mock.lastCall[0]({ type: 'ios', data: TOKEN.value });
    expect(handler).toHaveBeenCalledWith({ type: 'tokenChange' });
  });
});
