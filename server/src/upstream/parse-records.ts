import type { z } from 'zod';

/** Returns the records that match `schema`, so that one bad record is dropped alone. */
export function parseRecords<Value>(records: readonly unknown[], schema: z.ZodType<Value>): Value[] {
  return records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
}
