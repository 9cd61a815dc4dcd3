import { randomUUID } from 'node:crypto';
import * as ExpoNotifications from 'expo-notifications';
import { buildNotification } from '../../../test/builders/follows';
import { phoneNotifications } from './phoneNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notification = buildNotification(randomUUID());
const wrapData = (data) => ({ request: { content: { data } } });

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true, status: 'granted' }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await phoneNotifications.getPermission()).toBe(expected);
});

it('shows a notification under its id, so that a repeat replaces it', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await phoneNotifications.show(notification);
  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: notification.id,
    content: { title: 'KL1002 is delayed 20 min', data: { notification } },
  });
});

it('shows nothing without the permission', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await phoneNotifications.show(notification);
  expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('lists only alerts as delivered', async () => {
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([wrapData({}), wrapData({ notification })]);
  expect(await phoneNotifications.listDelivered()).toEqual([{ notification }]);
});

it('consumes the link of the tap that launched the app', async () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({ notification: wrapData({ notification }) });
  expect(await phoneNotifications.getInitialLink()).toBe('rampside://boards');
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
