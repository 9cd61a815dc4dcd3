import { z } from 'zod';
import {
  conditionsSchema,
  decodedGroupSchema,
  flightCategorySchema,
  valueQualifierSchema,
  windSectorSchema,
} from '../conditions/conditions.schema.js';

const runwayVisualRangeSchema = z
  .object({
    runway: z.string(),
    rangeM: z.int().describe('The lower value if the range varies.'),
    qualifier: valueQualifierSchema.nullable(),
    maxRangeM: z.int().nullable(),
    maxQualifier: valueQualifierSchema.nullable(),
    trend: z.enum(['rising', 'falling', 'steady']).nullable(),
  })
  .meta({ id: 'RunwayVisualRange' });

export const metarReportSchema = z
  .object({
    icao: z.string(),
    raw: z.string(),
    observedAt: z.iso.datetime(),
    ...conditionsSchema.shape,
    windSector: windSectorSchema.nullable(),
    category: flightCategorySchema.nullable(),
    temperatureC: z.number().nullable(),
    dewPointC: z.number().nullable(),
    qnhHpa: z.number().nullable().describe('One decimal, so that inHg converts back exactly.'),
    recentWeather: z.array(decodedGroupSchema),
    runwayVisualRanges: z.array(runwayVisualRangeSchema),
    runwayStates: z.array(z.string()).describe('Each runway-state group in words.'),
  })
  .meta({ id: 'MetarReport' });

export type RunwayVisualRange = z.infer<typeof runwayVisualRangeSchema>;
export type MetarReport = z.infer<typeof metarReportSchema>;
