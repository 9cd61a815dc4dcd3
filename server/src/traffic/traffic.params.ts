import { z } from 'zod';
import { normalizeIdentifier } from '../airlines/flight-number.js';
import { MAX_RADIUS_NM } from './traffic.limits.js';

const MAX_QUERY_LENGTH = 64;
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Unlike `z.coerce.number()`, this rejects an empty value instead of reading it as 0. */
function createNumberParameter(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_PATTERN.test(value.trim()) ? Number(value) : value),
    schema,
  );
}

export const trafficQuerySchema = z.object({
  lat: createNumberParameter(z.number().min(-90).max(90)),
  lon: createNumberParameter(z.number().min(-180).max(180)),
  nm: createNumberParameter(z.number().positive().max(MAX_RADIUS_NM).describe('Radius in nautical miles')),
});
export type TrafficQuery = z.infer<typeof trafficQuerySchema>;

export const searchQuerySchema = z.object({
  query: z
    .string()
    .max(MAX_QUERY_LENGTH, { abort: true })
    .refine((query) => normalizeIdentifier(query) !== '', 'must not be empty')
    .describe('Registration, callsign or flight number; case, spaces and dashes are ignored'),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const icao24Schema = z
  .string()
  .regex(/^[0-9a-fA-F]{6}$/, 'must be 6 hexadecimal digits')
  .toLowerCase();

export const legsQuerySchema = z.object({ date: z.iso.date().describe('UTC day').optional() });
export type LegsQuery = z.infer<typeof legsQuerySchema>;
