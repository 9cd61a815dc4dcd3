import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { reportStorageProblem } from './storageProblems';

export interface StorageFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
  /** Converts the data of an older `version` to the current one. Required once `version` exceeds 1. */
  migrate?: (data: unknown, version: number) => unknown;
  /** Returns the usable part of `data` that failed validation. `data` is undefined when `text` is not JSON. */
  recover?: (data: unknown, text: string) => Value | null;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Keys whose stored value this version could not interpret or back up. Writing them would destroy that value. */
const protectedKeys = new Set<string>();

/** Returns null when `key` is absent or unusable. An unusable value is reported and never lost. */
export async function readStoredValue<Value>(key: string, format: StorageFormat<Value>): Promise<Value | null> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : await parseStoredText(key, text, format);
  } catch {
    protectKey(key);
    return null;
  }
}

/** Returns false, and reports the problem, when the value was not saved. */
export async function writeStoredValue<Value>(
  key: string,
  format: StorageFormat<Value>,
  data: Value,
): Promise<boolean> {
  if (protectedKeys.has(key)) return false;
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version: format.version, data }));
    return true;
  } catch {
    reportStorageProblem('unsaved');
    return false;
  }
}

export async function removeStoredValues(keys: readonly string[]): Promise<void> {
  const removableKeys = keys.filter((key) => !protectedKeys.has(key));
  if (removableKeys.length > 0)
    await AsyncStorage.multiRemove(removableKeys).catch(() => reportStorageProblem('unsaved'));
}

export async function removeAllStoredValues(): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  protectedKeys.clear();
}

async function parseStoredText<Value>(key: string, text: string, format: StorageFormat<Value>): Promise<Value | null> {
  const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text)));
  if (envelope && envelope.version > format.version) {
    protectKey(key);
    return null;
  }
  const data =
    envelope && envelope.version < format.version ? format.migrate?.(envelope.data, envelope.version) : envelope?.data;
  const result = format.schema.safeParse(data);
  if (result.success) return result.data;

  await AsyncStorage.setItem(`corrupt:${key}`, text);
  reportStorageProblem('corrupt');
  const recoveredValue = format.recover?.(data, text) ?? null;
  await (recoveredValue === null ? removeStoredValues([key]) : writeStoredValue(key, format, recoveredValue));
  return recoveredValue;
}

function protectKey(key: string): void {
  protectedKeys.add(key);
  reportStorageProblem('protected');
}
