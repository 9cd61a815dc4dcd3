import { z } from 'zod';

export const flightCategorySchema = z.enum(['VFR', 'MVFR', 'IFR', 'LIFR']).meta({ id: 'FlightCategory' });

export const valueQualifierSchema = z
  .enum(['lessThan', 'moreThan'])
  .meta({ id: 'ValueQualifier', description: 'Marks a value as a bound, not a measurement.' });

export const windSectorSchema = z.object({ fromDeg: z.int(), toDeg: z.int() }).meta({
  id: 'WindSector',
  description: 'Clockwise from fromDeg to toDeg, in the reference of its wind.',
});

export const textRangeSchema = z
  .object({ start: z.int(), end: z.int() })
  .meta({ id: 'TextRange', description: 'String offsets; end is exclusive.' });

export const decodedGroupSchema = z
  .object({ code: z.string(), description: z.string() })
  .meta({ id: 'DecodedGroup', description: 'A coded group, such as -SHRA, and its words.' });

const cloudLayerSchema = z
  .object({
    cover: z.enum(['FEW', 'SCT', 'BKN', 'OVC', 'VV']).nullable(),
    baseFt: z.int().nullable(),
    type: z.enum(['CB', 'TCU']).nullable(),
  })
  .meta({ id: 'CloudLayer', description: 'VV is vertical visibility; null is unmeasured.' });

/** The elements that observations and forecasts share. */
export const conditionsSchema = z.object({
  windDirTrueDeg: z.int().nullable().describe('1 to 360; null if calm, variable or unknown.'),
  windVariable: z.boolean(),
  windKt: z.int().nullable().describe('0 is calm; null is unknown.'),
  gustKt: z.int().nullable(),
  windQualifier: valueQualifierSchema.nullable(),
  visibilityM: z.int().nullable(),
  visibilityQualifier: valueQualifierSchema.nullable(),
  ceilingFt: z.int().nullable(),
  clouds: z.array(cloudLayerSchema),
  clearSky: decodedGroupSchema.nullable().describe('CAVOK, CLR, SKC, NSC or NCD.'),
  weather: z.array(decodedGroupSchema),
});

export type FlightCategory = z.infer<typeof flightCategorySchema>;
export type ValueQualifier = z.infer<typeof valueQualifierSchema>;
export type WindSector = z.infer<typeof windSectorSchema>;
export type TextRange = z.infer<typeof textRangeSchema>;
export type DecodedGroup = z.infer<typeof decodedGroupSchema>;
export type CloudLayer = z.infer<typeof cloudLayerSchema>;
export type Conditions = z.infer<typeof conditionsSchema>;
