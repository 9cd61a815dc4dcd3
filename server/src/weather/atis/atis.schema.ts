import { z } from 'zod';
import { textRangeSchema, windSectorSchema } from '../conditions/conditions.schema.js';

const atisWindSchema = z
  .object({
    directionDeg: z.int().nullable().describe('1 to 360; null if calm or variable.'),
    reference: z.enum(['magnetic', 'true']),
    variable: z.boolean(),
    speedKt: z.int(),
    gustKt: z.int().nullable(),
    sector: windSectorSchema.nullable(),
  })
  .meta({ id: 'AtisWind' });

const runwayConditionSchema = z
  .object({
    runway: z.string().describe('ALL if the text names neither a runway nor an active one.'),
    code: z.string().describe('One digit for each third, such as 5/5/3.'),
    contaminant: z.string().nullable(),
    source: z.enum(['atis', 'metar', 'none']),
  })
  .meta({ id: 'RunwayCondition' });

const atisSpanSchema = z
  .object({
    ...textRangeSchema.shape,
    kind: z.enum(['activeRunway', 'closure', 'windShear', 'lowVisibility', 'poorBraking', 'lowConditionCode']),
  })
  .meta({ id: 'AtisSpan', description: 'Offsets in the line; sorted and never overlapping.' });

const atisTopicSchema = z
  .enum([
    'runway',
    'approach',
    'wind',
    'visibility',
    'weather',
    'cloud',
    'temperature',
    'qnh',
    'transitionLevel',
    'runwayCondition',
    'closure',
    'trend',
    'notice',
  ])
  .meta({ id: 'AtisTopic' });

const atisFactSchema = z.object({ ...textRangeSchema.shape, topic: atisTopicSchema, value: z.string() }).meta({
  id: 'AtisFact',
  description:
    'A topic differs between two reports when its sets of values differ. ' +
    'The value is for comparison only; offsets are in the line.',
});

const atisLineSchema = z
  .object({ text: z.string(), spans: z.array(atisSpanSchema), facts: z.array(atisFactSchema) })
  .meta({ id: 'AtisLine', description: 'One sentence, with its words unchanged.' });

export const atisReportSchema = z
  .object({
    icao: z.string(),
    letter: z.string().nullable(),
    type: z.enum(['arrival', 'departure', 'combined']),
    text: z.string(),
    source: z.enum(['official', 'open']),
    provider: z.enum(['faa', 'hongKongCad', 'navCanada', 'airframes']),
    issuedAt: z.iso.datetime(),
    fetchedAt: z.iso.datetime(),
    activeRunways: z.array(z.string()),
    arrivalRunways: z.array(z.string()),
    departureRunways: z.array(z.string()),
    closedRunways: z.array(z.string()),
    runwayConditions: z.array(runwayConditionSchema),
    wind: atisWindSchema.nullable(),
    lines: z.array(atisLineSchema),
  })
  .meta({ id: 'AtisReport' });

export type AtisWind = z.infer<typeof atisWindSchema>;
export type RunwayCondition = z.infer<typeof runwayConditionSchema>;
export type AtisSpan = z.infer<typeof atisSpanSchema>;
export type AtisTopic = z.infer<typeof atisTopicSchema>;
export type AtisFact = z.infer<typeof atisFactSchema>;
export type AtisLine = z.infer<typeof atisLineSchema>;
export type AtisReport = z.infer<typeof atisReportSchema>;
