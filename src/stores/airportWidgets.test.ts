import { HOUR_MS } from '@/lib/format/time';
import { createSimulatedLockScreen } from '../../dev/lockScreen/simulatedLockScreen';
import { buildAirport, buildWeather, NOW_MS } from '../../test/builders/weather';
import { subscribeAirportWidgets, updateAirportWidgets } from './airportWidgets';
import { recordServerTime } from './clockStore';
import { useDeliveryStore } from './follows/deliveryStore';
import { addPin, removePin } from './pinStore';
import { setMagOverride, updateSettings } from './settingsStore';
import { useWeatherCache } from './weatherCache';

let lockScreen;
let unsubscribe;

async function getSettledWidget() {
  await jest.advanceTimersByTimeAsync(1000);
  return lockScreen.store.getState().widget;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  addPin(buildAirport());
  useWeatherCache.setState({ EHAM: { weather: buildWeather(), fetchedAtMs: NOW_MS, failure: null } });
  lockScreen = createSimulatedLockScreen();
  unsubscribe = subscribeAirportWidgets(lockScreen);
  await getSettledWidget();
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

it('shows the cached weather of a pin', async () => {
  expect((await getSettledWidget()).timelines[0][0].card.windLabel).toBe('270°T 12 kt');
});

it("follows the user's choice of north", async () => {
  setMagOverride('EHAM', true);

  // The variation at Schiphol is between 2.5° and 3.5° east in 2027.
  expect((await getSettledWidget()).timelines[0][0].card.windLabel).toBe('267°M 12 kt');
});

it('follows the theme', async () => {
  updateSettings({ theme: 'dim' });

  expect((await getSettledWidget()).palette).toBe('dim');
});

it('sets the airport cards again when the notification permission is granted', async () => {
  const setAirports = jest.spyOn(lockScreen, 'setAirports');

  useDeliveryStore.setState({ permission: 'granted' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(setAirports).toHaveBeenCalledTimes(1);
});

it('drops an unpinned airport', async () => {
  removePin('EHAM');

  expect((await getSettledWidget()).timelines).toEqual([]);
});

it('schedules "Old" by the clock of a phone that is an hour slow', async () => {
  recordServerTime(Date.now() + HOUR_MS, Date.now());

  await updateAirportWidgets(lockScreen);

  const [, oldEntry] = lockScreen.store.getState().widget.timelines[0];
  expect(oldEntry.startsAtMs).toBeCloseTo(Date.parse('2027-01-12T13:25:00Z'), -4);
});
