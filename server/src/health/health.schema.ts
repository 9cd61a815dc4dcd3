import { z } from 'zod';

const dependencyHealthSchema = z
  .object({
    state: z
      .enum(['off', 'idle', 'ok', 'failing'])
      .describe('`off`: its key or address is not configured. `idle`: no request has finished yet.'),
    ageSeconds: z.int().nullable().describe('Time since the last success.'),
  })
  .meta({ id: 'DependencyHealth' });

export const healthSchema = z
  .object({
    status: z.enum(['ok', 'degraded']),
    database: dependencyHealthSchema,
    feeds: z.record(z.string(), dependencyHealthSchema),
  })
  .meta({ id: 'Health' });

export type DependencyHealth = z.infer<typeof dependencyHealthSchema>;
export type Health = z.infer<typeof healthSchema>;
