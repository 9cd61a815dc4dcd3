import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { buildAirframe, buildAirframes, buildLeg, HISTORY_NOW_MS } from '../../../test/builders/history';
import { buildAircraftDetail } from '../../../test/builders/traffic';
import { createTestApi } from '../../../test/createTestApi';
import { useToastStore } from '../toastStore';
import { findAirframe, getAirframes, useAirframeStore } from './airframeStore';
import { addToHistory, deleteAirframe, deleteLegs } from './historyActions';
import { readDays } from './legStore';
import { refreshRecentLegs } from './refreshHistory';

const ICAO24 = '484a12';
const EARLY_LEG = buildLeg('07:00', '08:00', { callsign: 'KLM1001' });
const LATE_LEG = buildLeg();
const api = createTestApi({
  [`GET /aircraft/${ICAO24}/legs`]: [EARLY_LEG, LATE_LEG],
  [`GET /aircraft/${ICAO24}`]: buildAircraftDetail(),
});

const readLegs = async () => (await readDays(ICAO24)).flatMap(({ legs }) => legs);
const listAddresses = () => getAirframes().map(({ icao24 }) => icao24);
const listDayKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('legs:'));
const pressUndo = () => useToastStore.getState().toast?.action?.onPress();

beforeEach(() => jest.useFakeTimers({ now: HISTORY_NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('addToHistory', () => {
  it('stores the fetched legs unchanged', async () => {
    await addToHistory(api, { icao24: ICAO24 });
    expect(await readLegs()).toEqual([EARLY_LEG, LATE_LEG]);
  });

  it('fills in the names and the latest leg', async () => {
    await addToHistory(api, { icao24: ICAO24 });
    expect(findAirframe(ICAO24)).toMatchObject({
      registration: 'PH-BXA',
      typeName: 'Boeing 737-800',
      latestLeg: { callsign: 'KLM1002' },
    });
  });

  it('adds the airframe while offline', async () => {
    await addToHistory(createTestApi(), { icao24: ICAO24 });
    expect(listAddresses()).toEqual([ICAO24]);
  });

  it('moves a tracked airframe to the top of a full list', async () => {
    useAirframeStore.setState({ airframes: buildAirframes(100) });
    await addToHistory(api, { icao24: '000099' });
    expect([listAddresses()[0], listAddresses().length]).toEqual(['000099', 100]);
  });

  it('refuses the 101st airframe with a message', async () => {
    useAirframeStore.setState({ airframes: buildAirframes(100) });
    expect(await addToHistory(api, { icao24: ICAO24 })).toBe(false);
    expect(useToastStore.getState().toast?.message).toBe('History is full at 100 aircraft. Delete one to add another.');
  });
});

describe('deleteAirframe', () => {
  it('removes its days from storage', async () => {
    await addToHistory(api, { icao24: ICAO24 });
    await deleteAirframe(findAirframe(ICAO24)!);
    expect(await listDayKeys()).toEqual([]);
  });

  it('discards a response that arrives after the deletion', async () => {
    useAirframeStore.setState({ airframes: [buildAirframe()] });
    await Promise.all([refreshRecentLegs(api, ICAO24), deleteAirframe(buildAirframe())]);
    expect(await listDayKeys()).toEqual([]);
  });

  it('returns the airframe to its index with its legs on Undo', async () => {
    await addToHistory(api, { icao24: ICAO24 });
    await addToHistory(api, { icao24: '000001' });
    await deleteAirframe(findAirframe(ICAO24)!);

    pressUndo();

    await waitFor(async () => expect(await readLegs()).toEqual([EARLY_LEG, LATE_LEG]));
    expect(listAddresses()).toEqual(['000001', ICAO24]);
  });
});

describe('deleteLegs', () => {
  beforeEach(() => addToHistory(api, { icao24: ICAO24 }));

  it('keeps a leg deleted when a refresh runs at the same time', async () => {
    await Promise.all([refreshRecentLegs(api, ICAO24), deleteLegs(ICAO24, [LATE_LEG], 'Deleted')]);
    expect(await readLegs()).toEqual([EARLY_LEG]);
  });

  it('makes the previous leg the latest', async () => {
    await deleteLegs(ICAO24, [LATE_LEG], 'Deleted');
    expect(findAirframe(ICAO24)?.latestLeg?.callsign).toBe('KLM1001');
  });

  it('restores the leg and drops its deletion on Undo', async () => {
    await deleteLegs(ICAO24, [LATE_LEG], 'Deleted');
    pressUndo();
    expect(await readDays(ICAO24)).toMatchObject([{ legs: [EARLY_LEG, LATE_LEG], deletions: [] }]);
  });
});
