import type { z } from 'zod';
import { UpstreamError } from './upstream-error.js';

/** Returns the records that match `schema`, so that one bad record is dropped alone. */
export function parseRecords<Value>(records: readonly unknown[], schema: z.ZodType<Value>): Value[] {
  return records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
}

/** Like `parseRecords`, but a list of nothing but bad records is a failed reply and not an empty one. */
export function parseRecordsOrThrow<Value>(records: readonly unknown[], schema: z.ZodType<Value>): Value[] {
  const values = parseRecords(records, schema);
  if (values.length === 0 && records.length > 0) throw new UpstreamError('no record has the expected shape');
  return values;
}
