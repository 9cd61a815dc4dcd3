import { z } from 'zod';
import { flightPhaseSchema } from '../traffic.schema.js';

export const phaseStateSchema = z.object({
  phase: flightPhaseSchema,
  sinceMs: z.number().describe('Time at which `phase` began'),
  seenAtMs: z.number().describe('Time of the latest position'),
  pending: z
    .object({ phase: flightPhaseSchema, sinceMs: z.number() })
    .nullable()
    .describe('A different phase that has not persisted long enough yet'),
});
export type PhaseState = z.infer<typeof phaseStateSchema>;
