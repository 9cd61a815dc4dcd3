import { z } from 'zod';
import { atisReportSchema } from './atis/atis.schema.js';
import { metarReportSchema } from './metar/metar.schema.js';
import { tafReportSchema } from './taf/taf.schema.js';

const atisStatusSchema = z.enum(['available', 'none', 'unreachable']).meta({
  id: 'AtisStatus',
  description: '`none`: the feeds answered and have no report. `unreachable`: a feed that may have one is failing.',
});

export const airportWeatherSchema = z
  .object({
    atis: atisReportSchema
      .nullable()
      .describe('The newer of the combined and arrival reports, else the departure report.'),
    departureAtis: atisReportSchema.nullable().describe('Set only beside an arrival report.'),
    atisStatus: atisStatusSchema,
    metar: metarReportSchema.nullable(),
    taf: tafReportSchema.nullable(),
  })
  .meta({ id: 'AirportWeather' });

export const weatherStationsSchema = z
  .object({ icaos: z.array(z.string()).describe('Airports with a METAR of the last 90 minutes, sorted.') })
  .meta({ id: 'WeatherStations' });

export type AtisStatus = z.infer<typeof atisStatusSchema>;
export type AirportWeather = z.infer<typeof airportWeatherSchema>;
export type WeatherStations = z.infer<typeof weatherStationsSchema>;
