import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { useStorageProblemStore } from './storageProblems';
import { readStoredValue, writeStoredValue } from './versionedStorage';

const format = { version: 2, schema: z.array(z.string()), migrate: (data) => data.split(',') };
const NEWER_TEXT = '{"version":3,"data":{"codes":["EHAM"]}}';

it('reads what it wrote', async () => {
  await writeStoredValue('codes', format, ['EHAM']);
  expect(await readStoredValue('codes', format)).toEqual(['EHAM']);
});

it('migrates an older version', async () => {
  await AsyncStorage.setItem('codes', '{"version":1,"data":"EHAM,KJFK"}');
  expect(await readStoredValue('codes', format)).toEqual(['EHAM', 'KJFK']);
});

describe.each(['{"version":2,"data":["EH', '{"version":2,"data":[7]}', 'null'])('the corrupt value %s', (text) => {
  beforeEach(() => AsyncStorage.setItem('codes', text));

  it('is reported', async () => {
    await readStoredValue('codes', format);
    expect(useStorageProblemStore.getState().problem).toBe('corrupt');
  });

  it('survives the next write in a backup key', async () => {
    await readStoredValue('codes', format);
    await writeStoredValue('codes', format, ['KJFK']);
    expect(await AsyncStorage.getItem('corrupt:codes')).toBe(text);
  });
});

it('returns the entries that the format recovers', async () => {
  await AsyncStorage.setItem('codes', '{"version":2,"data":["EHAM",7]}');
  const recover = (data) => data.filter((entry) => typeof entry === 'string');
  expect(await readStoredValue('codes', { ...format, recover })).toEqual(['EHAM']);
});

it('does not overwrite a value from a newer version', async () => {
  await AsyncStorage.setItem('codes', NEWER_TEXT);
  await readStoredValue('codes', format);
  await writeStoredValue('codes', format, []);
  expect(await AsyncStorage.getItem('codes')).toBe(NEWER_TEXT);
});

it('does not overwrite a value that it failed to read', async () => {
  await writeStoredValue('codes', format, ['EHAM']);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await readStoredValue('codes', format);
  await writeStoredValue('codes', format, []);
  expect(await readStoredValue('codes', format)).toEqual(['EHAM']);
});

it('reports a write to full storage', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await writeStoredValue('codes', format, ['EHAM']);
  expect(useStorageProblemStore.getState().problem).toBe('unsaved');
});
