import { View } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { createSimulatedBackgroundRefresh } from '../dev/background/simulatedBackgroundRefresh';
import { createSimulatedLocation } from '../dev/location/simulatedLocation';
import { createSimulatedLockScreen } from '../dev/lockScreen/simulatedLockScreen';
import { createSimulatedNotifications } from '../dev/notifications/simulatedNotifications';
import { createFakePushGateway } from '../dev/push/fakePushGateway';
import { createTestApi } from './createTestApi';

export const TEST_PUSH_TOKEN = 'ab'.repeat(32);

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  const api = overrides.api ?? createTestApi();
  return {
    api,
    MapSurface: View as AppServices['MapSurface'],
    location: createSimulatedLocation('undetermined'),
    lockScreen: createSimulatedLockScreen(),
    notifications: createSimulatedNotifications(),
    pushGateway: createFakePushGateway(api, TEST_PUSH_TOKEN),
    backgroundRefresh: createSimulatedBackgroundRefresh(),
    ...overrides,
  };
}
