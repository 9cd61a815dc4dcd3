import type { TrafficSourceInfo } from '../traffic.schema.js';
import type { AdsbSource, Circle, LookupField } from '../traffic.sources.js';

/** What differs between the providers of the readsb format. */
export interface AdsbProvider {
  attribution: Omit<TrafficSourceInfo, 'historyDays'>;
  baseUrl: string;
  isKeyRequired: boolean;
  freeQuota: AdsbSource['quota'];
  batchSize: number;
  /** True when traces are UTC days; false when there is one rolling trace. */
  hasDailyTraces: boolean;
  getCirclePath: (circle: Circle) => string;
  getLookupPath: (field: LookupField, values: string) => string;
  getTracePath: (icao24: string, date: string | null) => string;
}

const ADSB_LOL: AdsbProvider = {
  attribution: {
    name: 'adsb.lol',
    credit: 'Flight data: adsb.lol contributors, ODbL 1.0',
    url: 'https://www.adsb.lol',
    licenceName: 'ODbL 1.0',
    licenceUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  baseUrl: 'https://api.adsb.lol',
  isKeyRequired: false,
  freeQuota: { requestsPerMinute: 30, requestsPerDay: 500 },
  batchSize: 400,
  hasDailyTraces: false,
  getCirclePath: ({ lat, lon, radiusNm }) => `/v2/point/${lat}/${lon}/${radiusNm}`,
  getLookupPath: (field, values) =>
    `/v2/${{ icao24: 'hex', registration: 'reg', callsign: 'callsign' }[field]}/${values}`,
  getTracePath: (icao24) => `/1/trace/full/${icao24}`,
};

const FLY_ITALY_ADSB: AdsbProvider = {
  attribution: {
    name: 'FlyItalyADSB',
    credit: 'Flight data: FlyItalyADSB (flyitalyadsb.com), CC BY-SA 4.0',
    url: 'https://flyitalyadsb.com',
    licenceName: 'CC BY-SA 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  baseUrl: 'https://api.flyitalyadsb.com',
  isKeyRequired: true,
  // 300,000 requests over a month of 31 days.
  freeQuota: { requestsPerMinute: 30, requestsPerDay: 9600 },
  batchSize: 50,
  hasDailyTraces: true,
  getCirclePath: ({ lat, lon, radiusNm }) => `/api/aircraft/v2/lat/${lat}/lon/${lon}/dist/${radiusNm}/`,
  getLookupPath: (field, values) => `/api/aircraft/v2/${field === 'icao24' ? 'hex' : field}/${values}/`,
  getTracePath: (icao24, date) => `/v2/history/${icao24}/${date}`,
};

export const ADSB_PROVIDERS = { adsblol: ADSB_LOL, flyitalyadsb: FLY_ITALY_ADSB };
