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

const storeLoaders: (() => Promise<void>)[] = [];
const eraseListeners: (() => void)[] = [];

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
  storeLoaders.push(
    once(async () => {
      const storedState = await readStoredValue(key, format);
      if (storedState) store.setState(storedState, true);
      store.subscribe((state) => void writeStoredValue(key, format, state));
    }),
  );
  registerEraseListener(() => store.setState(initialState, true));
  return store;
}

/** Must resolve before any store is used, in background tasks too. Repeated calls load nothing again. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(storeLoaders.map((loadStore) => loadStore()));
}

/** For state that is held in memory outside `createPersistedStore`. */
export function registerEraseListener(listener: () => void): void {
  eraseListeners.push(listener);
}

/** Returns every store to its initial state and removes everything that the app has stored. */
export async function erasePersistedData(): Promise<void> {
  eraseListeners.forEach((listener) => listener());
  await removeAllStoredValues();
}
