import * as Location from 'expo-location';

import { phoneLocation } from './phoneLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const nativeLocation = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const FIX = { coords: { latitude: 47.45, longitude: -122.31 } };
const GRANTED_RESULT = { status: 'granted', position: { lat: 47.45, lon: -122.31 } };

beforeEach(() => {
  jest.resetAllMocks();
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

describe('phoneLocation.getPosition', () => {
  it('returns a recent fix', async () => {
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);
    expect(await phoneLocation.getPosition()).toEqual(GRANTED_RESULT);
  });

  it('takes a new fix when there is no recent one', async () => {
    nativeLocation.getCurrentPositionAsync.mockResolvedValue(FIX);
    expect(await phoneLocation.getPosition()).toEqual(GRANTED_RESULT);
  });

  it('is denied without the permission', async () => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await phoneLocation.getPosition()).toEqual({ status: 'denied' });
  });

  it('is unavailable when location services are off', async () => {
    nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    expect(await phoneLocation.getPosition()).toEqual({ status: 'unavailable' });
  });

  it('is unavailable when no fix arrives in 10 s', async () => {
    jest.useFakeTimers();
    nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = phoneLocation.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await result).toEqual({ status: 'unavailable' });
  });
});
