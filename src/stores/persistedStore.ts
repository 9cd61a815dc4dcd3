import { once } from 'es-toolkit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  readStoredValue,
  removeAllStoredValues,
  writeStoredValue,
  type StorageFormat,
} from '@/services/storage/versionedStorage';

interface PersistedStoreOptions<State> extends StorageFormat<State> {
  key: string;
  initialState: State;
}

const registeredStores: { load: () => Promise<void>; reset: () => void }[] = [];

/**
 * Creates a store that holds data only; its actions are plain functions beside it.
 * Saving starts after the stored value has loaded, so `initialState` never overwrites it.
 */
export function createPersistedStore<State extends object>({
  key,
  initialState,
  ...format
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  registeredStores.push({
    load: once(async () => {
      const storedState = await readStoredValue(key, format);
      if (storedState) store.setState(storedState, true);
      store.subscribe((state) => void writeStoredValue(key, format, state));
    }),
    reset: () => store.setState(initialState, true),
  });
  return store;
}

/** Must resolve before any store is used, in background tasks too. Repeated calls load nothing again. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.load()));
}

/** Returns every store to its initial state and removes everything that the app has stored. */
export async function erasePersistedData(): Promise<void> {
  registeredStores.forEach((store) => store.reset());
  await removeAllStoredValues();
}
