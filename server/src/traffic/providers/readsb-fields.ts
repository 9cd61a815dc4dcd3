import { z } from 'zod';

/** An absent or unreadable optional value becomes null, and its record survives. */
export function toLenient<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const altitudeSchema = toLenient(z.union([z.number().min(-5000).max(150_000), z.literal('ground')]));
export const speedSchema = toLenient(z.number().min(0).max(5000));
export const directionSchema = toLenient(z.number().min(0).max(360));
export const verticalRateSchema = toLenient(z.number().min(-100_000).max(100_000));
export const labelSchema = toLenient(z.string().trim().min(1).max(16));
export const callsignSchema = toLenient(
  z
    .string()
    .trim()
    .regex(/^[A-Z0-9]{1,8}$/),
);
