import { View } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { createSimulatedLocation } from '../dev/location/simulatedLocation';
import { createTestApi } from './createTestApi';

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    api: createTestApi(),
    MapSurface: View as AppServices['MapSurface'],
    location: createSimulatedLocation('undetermined'),
    ...overrides,
  };
}
