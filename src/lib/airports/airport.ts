import { z } from 'zod';

const runwayEndSchema = z.object({
  /** Padded designator, such as `04R`. */
  ident: z.string(),
  trueHeadingDeg: z.number(),
  /** The physical end of the runway at which a takeoff in this direction starts. */
  threshold: z.object({ lat: z.number(), lon: z.number() }).nullable(),
});

const runwaySchema = z.object({
  ends: z.tuple([runwayEndSchema, runwayEndSchema]),
  lengthM: z.number().nullable(),
  /** True when the headings are derived from the designator and the magnetic variation. */
  isHeadingEstimated: z.boolean(),
});

export const airportSchema = z.object({
  icao: z.string().length(4),
  iata: z.string().nullable(),
  /** Short display name, such as "John F. Kennedy Intl". */
  name: z.string(),
  city: z.string().nullable(),
  /** Set in the United States, Canada and Australia, such as "TX". */
  stateCode: z.string().optional(),
  country: z.string(),
  size: z.enum(['large', 'medium', 'small']),
  lat: z.number(),
  lon: z.number(),
  elevationFt: z.number().nullable(),
  /** IANA time zone name. */
  timeZone: z.string(),
  /** Open runways, longest first. */
  runways: z.array(runwaySchema),
});

export type Runway = z.infer<typeof runwaySchema>;
export type Airport = z.infer<typeof airportSchema>;
