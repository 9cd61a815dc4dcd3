import { z } from 'zod';
import { BOARD_SIZES } from '../world/flight-world.js';
import { SCRIPTED_PHASES } from '../world/scripted-flights.js';

const MAX_MINUTES = 600;

const phaseSchema = z.enum(SCRIPTED_PHASES);
const minutesSchema = z.number().min(-MAX_MINUTES).max(MAX_MINUTES);

export const arrivalSetupSchema = z.strictObject({
  phase: phaseSchema,
  isFirstSeenInCruise: z.boolean().default(false),
  hasEarlierLegs: z.boolean().default(false),
});
export type ArrivalSetup = z.infer<typeof arrivalSetupSchema>;

const boardChangeSchema = z.strictObject({
  delayMin: minutesSchema.optional(),
  gate: z.string().min(1).max(4).optional(),
  isCancelled: z.literal(true).optional(),
});
export type BoardChange = z.infer<typeof boardChangeSchema>;

export const arrivalChangeSchema = boardChangeSchema.extend({
  phase: phaseSchema.optional(),
  signalLostSecondsAgo: z.number().min(0).max(3600).optional(),
  isDiverted: z.literal(true).optional(),
});
export type ArrivalChange = z.infer<typeof arrivalChangeSchema>;

export const departureChangeSchema = boardChangeSchema.extend({
  tobtInMin: minutesSchema.nullable().optional(),
  tobtShiftMin: minutesSchema.optional(),
  isOffBlock: z.literal(true).optional(),
});
export type DepartureChange = z.infer<typeof departureChangeSchema>;

export const sourceSettingsSchema = z.strictObject({
  board: z.enum(BOARD_SIZES).optional(),
  traffic: z.enum(['off', 'normal']).optional(),
});
export type SourceSettings = z.infer<typeof sourceSettingsSchema>;
