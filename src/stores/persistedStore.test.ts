import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createPersistedStore, erasePersistedData, loadPersistedStores } from './persistedStore';

function createCounterStore(key) {
  return createPersistedStore({ key, version: 1, schema: z.object({ count: z.number() }), initialState: { count: 0 } });
}

it('loads a valid store beside a corrupt one', async () => {
  await AsyncStorage.multiSet([
    ['valid', '{"version":1,"data":{"count":4}}'],
    ['truncated', '{"version":1,"da'],
  ]);
  createCounterStore('truncated');
  const validStore = createCounterStore('valid');
  await loadPersistedStores();
  expect(validStore.getState()).toEqual({ count: 4 });
});

it('does not overwrite the stored state with a change made before loading', async () => {
  await AsyncStorage.setItem('early', '{"version":1,"data":{"count":4}}');
  createCounterStore('early').setState({ count: 1 });
  expect(await AsyncStorage.getItem('early')).toBe('{"version":1,"data":{"count":4}}');
});

it('leaves no key after an erasure', async () => {
  const store = createCounterStore('erased');
  await loadPersistedStores();
  store.setState({ count: 1 });
  await erasePersistedData();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
