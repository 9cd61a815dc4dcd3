import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { createEmptyDay } from '@/lib/history/legDay';
import { listRetainedDates } from '@/lib/history/utcDates';
import { writeLegDay } from '@/services/storage/legDayStorage';
import { buildAirframes, buildLeg, buildTrackPoint, HISTORY_NOW_MS, toIsoTime } from '../../../test/builders/history';
import { loadPersistedStores } from '../persistedStore';
import { loadDays, unloadDays, useLegStore } from './legStore';

const listReadKeys = () => jest.mocked(AsyncStorage.getItem).mock.calls.map(([key]) => key);

async function storeFullHistory() {
  const airframes = buildAirframes(100);
  await AsyncStorage.setItem('airframes', JSON.stringify({ version: 1, data: { airframes } }));
  const dates = listRetainedDates(HISTORY_NOW_MS).slice(0, 90);
  for (const { icao24 } of airframes) {
    for (const date of dates) await writeLegDay(icao24, { ...createEmptyDay(date), legs: [buildLeg()] });
  }
  jest.mocked(AsyncStorage.getItem).mockClear();
}

beforeEach(() => jest.useFakeTimers({ now: HISTORY_NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('a History of 100 airframes over 90 days', () => {
  beforeEach(storeFullHistory);

  it('reads no day at launch', async () => {
    await loadPersistedStores();
    expect(listReadKeys().sort()).toEqual(['airframes', 'clock']);
  });

  it('reads only the keys of the airframe that is opened', async () => {
    await loadDays('000042');
    expect(useLegStore.getState()['000042']).toHaveLength(90);
    expect(listReadKeys().filter((key) => !key.startsWith('legs:000042:'))).toEqual([]);
  });
});

describe('stored days', () => {
  it('stores a leg with a full track in less than 1,500 bytes', async () => {
    const track = range(24).map(() => buildTrackPoint('19:00', { lat: -33.9461, lon: -151.1772, altFt: 38_000 }));
    const phases = range(8).map(() => ({ phase: 'approach' as const, at: toIsoTime('19:00') }));
    const leg = buildLeg('10:00', '19:00', { track, phases });
    await writeLegDay('484a12', { ...createEmptyDay('2027-01-10'), legs: [leg] });
    expect((await AsyncStorage.getItem('legs:484a12:2027-01-10'))?.length).toBeLessThan(1500);
  });

  it('loads the other days when one is corrupt', async () => {
    await writeLegDay('484a12', createEmptyDay('2027-01-09'));
    await AsyncStorage.setItem('legs:484a12:2027-01-10', '{"version":1,"da');
    await loadDays('484a12');
    expect(useLegStore.getState()['484a12']).toMatchObject([{ date: '2027-01-09' }]);
  });

  it('keeps days loaded while a second screen shows them', async () => {
    await Promise.all([loadDays('484a13'), loadDays('484a13'), unloadDays('484a13')]);
    expect(useLegStore.getState()['484a13']).toEqual([]);
  });
});
