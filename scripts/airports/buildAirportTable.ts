import findTimeZone from '@photostructure/tz-lookup';
import { groupBy, isEqual, round, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { AirportRow, RegionRow, RunwayRow } from '../../src/lib/airports/airportRow';
import type { Coordinates } from '../../src/lib/geo/greatCircle';
import { MODEL_EPOCH_YEAR } from '../../src/lib/magnetic/coefficients.generated';
import { getMagneticVariationDeg } from '../../src/lib/magnetic/magneticVariation';
import { buildRunwayRow } from './buildRunwayRow';
import { buildSearchLine } from './buildSearchLine';
import { shortenAirportName, shortenCityName } from './names';
import { AIRPORT_OVERRIDES, SERVED_CITIES } from './overrides';
import type { AirportRecord, RunwayRecord, SourceTables } from './readSourceTables';

const SIZE_INDEX_BY_TYPE: Record<string, 0 | 1 | 2> = { large_airport: 0, medium_airport: 1, small_airport: 2 };
/** ISO 3166-2 codes of the countries in which a city is usually named with its state. */
const STATE_CODE_PATTERN = /^(?:US|CA|AU)-([A-Z]{2,3})$/;
const POSITION_DECIMALS = 4;
/** A fixed date keeps the output reproducible. */
const VARIATION_TIME_MS = Date.UTC(MODEL_EPOCH_YEAR, 0);

interface SelectedAirport {
  icao: string;
  sizeIndex: 0 | 1 | 2;
  position: Coordinates;
  runways: RunwayRow[];
  record: AirportRecord;
}

export interface AirportTable {
  /** Sorted by rank, largest airport first. */
  rows: AirportRow[];
  regions: RegionRow[];
  /** The search index line of each row. */
  searchLines: string[];
}

function selectCode(record: AirportRecord): string | undefined {
  const isStationCode = (code: string): boolean =>
    /^[KCE][A-Z0-9]{3}$/.test(code) || (record.type !== 'small_airport' && /^[A-Z]{4}$/.test(code));
  return record.icao_code || [record.gps_code, record.ident].find(isStationCode);
}

function getLengthM([, , , lengthM]: RunwayRow): number {
  return lengthM ?? 0;
}

function selectAirport(record: AirportRecord, runwayRecords: RunwayRecord[]): SelectedAirport | null {
  const icao = selectCode(record);
  const sizeIndex = SIZE_INDEX_BY_TYPE[record.type];
  if (icao === undefined || sizeIndex === undefined) return null;

  const position = {
    lat: round(record.latitude_deg, POSITION_DECIMALS),
    lon: round(record.longitude_deg, POSITION_DECIMALS),
  };
  const variationDeg = getMagneticVariationDeg(position, VARIATION_TIME_MS);
  const runways = runwayRecords
    .map((runwayRecord) => buildRunwayRow(runwayRecord, position, variationDeg))
    .filter((runway) => runway !== null)
    .sort((first, second) => getLengthM(second) - getLengthM(first));
  return { icao, sizeIndex, position, runways: uniqBy(runways, ([firstIdent]) => firstIdent), record };
}

function rankAirports(airports: SelectedAirport[]): SelectedAirport[] {
  return sortBy(airports, [
    ({ sizeIndex }) => sizeIndex,
    ({ record }) => (record.scheduled_service === 'yes' ? 0 : 1),
    ({ runways }) => -sumBy(runways, getLengthM),
    ({ icao }) => icao,
  ]);
}

export function buildAirportTable(source: SourceTables): AirportTable {
  const runwaysByAirportId = groupBy(source.runways, (runway) => runway.airport_ref);
  const countryByCode = new Map(source.countries.map(({ code, name }) => [code, name]));
  const candidates = source.airports
    .map((record) =>
      selectAirport({ ...record, ...AIRPORT_OVERRIDES[record.ident] }, runwaysByAirportId[record.id] ?? []),
    )
    .filter((airport) => airport !== null);
  const airports = uniqBy(rankAirports(candidates), ({ icao }) => icao);

  const regions: RegionRow[] = [];
  function registerRegion(record: AirportRecord, { lat, lon }: Coordinates): number {
    const { iso_country: countryCode, iso_region: subdivisionCode } = record;
    const region: RegionRow = [countryCode, countryByCode.get(countryCode) ?? countryCode, findTimeZone(lat, lon)];
    const stateCode = STATE_CODE_PATTERN.exec(subdivisionCode)?.[1];
    if (stateCode) region.push(stateCode);
    const index = regions.findIndex((knownRegion) => isEqual(knownRegion, region));
    return index >= 0 ? index : regions.push(region) - 1;
  }

  const rows = airports.map(({ icao, sizeIndex, position, runways, record }): AirportRow => [
    icao,
    record.iata_code || null,
    shortenAirportName(record.name),
    SERVED_CITIES[icao] ?? shortenCityName(record.municipality),
    registerRegion(record, position),
    sizeIndex,
    position.lat,
    position.lon,
    record.elevation_ft,
    runways,
  ]);
  return { rows, regions, searchLines: airports.map(({ icao, record }) => buildSearchLine(icao, record)) };
}
