import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { extractSync } from 'tar';
import { z } from 'zod';

/** Carries a snapshot of the OurAirports CSV files. It is unpacked, never installed or run. */
const SOURCE_PACKAGE = '@cyanheads/ourairports-mcp-server@0.2.3';

const optionalNumber = z.string().transform((text) => (text === '' ? null : Number(text)));

const airportRecordSchema = z.object({
  id: z.string(),
  ident: z.string(),
  type: z.string(),
  name: z.string(),
  latitude_deg: z.coerce.number(),
  longitude_deg: z.coerce.number(),
  elevation_ft: optionalNumber,
  iso_country: z.string(),
  iso_region: z.string(),
  municipality: z.string(),
  scheduled_service: z.string(),
  icao_code: z.string(),
  iata_code: z.string(),
  gps_code: z.string(),
  keywords: z.string(),
});

const runwayRecordSchema = z.object({
  airport_ref: z.string(),
  length_ft: optionalNumber,
  closed: z.string(),
  le_ident: z.string(),
  le_latitude_deg: optionalNumber,
  le_longitude_deg: optionalNumber,
  le_heading_degT: optionalNumber,
  he_ident: z.string(),
  he_latitude_deg: optionalNumber,
  he_longitude_deg: optionalNumber,
});

const countryRecordSchema = z.object({ code: z.string(), name: z.string() });

export type AirportRecord = z.infer<typeof airportRecordSchema>;
export type RunwayRecord = z.infer<typeof runwayRecordSchema>;

export interface SourceTables {
  airports: AirportRecord[];
  runways: RunwayRecord[];
  countries: z.infer<typeof countryRecordSchema>[];
}

export function readSourceDirectory(csvDirectory: string): SourceTables {
  const readRecords = <Row>(fileName: string, schema: z.ZodType<Row>): Row[] =>
    z.array(schema).parse(parse(readFileSync(join(csvDirectory, fileName)), { columns: true }));
  return {
    airports: readRecords('airports.csv', airportRecordSchema),
    runways: readRecords('runways.csv', runwayRecordSchema),
    countries: readRecords('countries.csv', countryRecordSchema),
  };
}

export function readSourcePackage(): SourceTables {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'rampside-airports-'));
  try {
    const archiveName = execFileSync('npm', ['pack', '--silent', SOURCE_PACKAGE], {
      cwd: temporaryDirectory,
      encoding: 'utf8',
    }).trim();
    extractSync({ file: join(temporaryDirectory, archiveName), cwd: temporaryDirectory });
    return readSourceDirectory(join(temporaryDirectory, 'package', 'data'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
