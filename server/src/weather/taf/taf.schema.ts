import { z } from 'zod';
import { conditionsSchema, flightCategorySchema, textRangeSchema } from '../conditions/conditions.schema.js';

const tafChangeSchema = z
  .object({
    kind: z.enum(['TEMPO', 'INTER', 'PROB', 'BECMG']),
    probabilityPercent: z.int().nullable(),
    ...conditionsSchema.shape,
    category: flightCategorySchema.nullable(),
    rawRange: textRangeSchema,
  })
  .meta({
    id: 'TafChange',
    description: 'Complete conditions: the elements that the group names, over the prevailing ones.',
  });

const tafPeriodSchema = z
  .object({
    validFrom: z.iso.datetime(),
    validTo: z.iso.datetime(),
    ...conditionsSchema.shape,
    prevailingCategory: flightCategorySchema.nullable(),
    worstCategory: flightCategorySchema.nullable(),
    rawRanges: z.array(textRangeSchema).describe('The groups behind the prevailing conditions.'),
    temporary: z.array(tafChangeSchema).describe('The TEMPO, INTER and PROB groups in force.'),
    becoming: tafChangeSchema.nullable().describe('The outcome of a BECMG that is under way.'),
  })
  .meta({ id: 'TafPeriod' });

export const tafReportSchema = z
  .object({
    icao: z.string(),
    raw: z.string(),
    issuedAt: z.iso.datetime().nullable(),
    validFrom: z.iso.datetime(),
    validTo: z.iso.datetime(),
    cancelled: z.boolean(),
    periods: z.array(tafPeriodSchema).describe('Contiguous from validFrom to validTo.'),
  })
  .meta({ id: 'TafReport' });

export type TafChange = z.infer<typeof tafChangeSchema>;
export type TafPeriod = z.infer<typeof tafPeriodSchema>;
export type TafReport = z.infer<typeof tafReportSchema>;
