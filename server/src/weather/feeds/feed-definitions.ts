import { millisecondsInMinute } from 'date-fns/constants';
import { atisReportSchema } from '../atis/atis.schema.js';
import type { AtisProvider, RawAtis, RawMetar, RawTaf } from '../weather.sources.js';
import type { ReportIdentity } from './report-snapshot.js';

export interface FeedDefinition<Report> {
  /** The name in `GET /health`. */
  name: string;
  intervalMs: number;
  retryIntervalMs?: number;
  identity: ReportIdentity<Report>;
}

export const ATIS_TYPES = atisReportSchema.shape.type.options;
export const ATIS_PROVIDERS = atisReportSchema.shape.provider.options;

export function getAtisKey({ icao, type }: Pick<RawAtis, 'icao' | 'type'>): string {
  return `${icao} ${type}`;
}

export const METAR_FEED: FeedDefinition<RawMetar> = {
  name: 'metar',
  intervalMs: millisecondsInMinute,
  identity: { getKey: (metar) => metar.icao, getText: (metar) => metar.raw, getTime: (metar) => metar.observedAt },
};

export const TAF_FEED: FeedDefinition<RawTaf> = {
  name: 'taf',
  intervalMs: 10 * millisecondsInMinute,
  retryIntervalMs: millisecondsInMinute,
  identity: { getKey: (taf) => taf.icao, getText: (taf) => taf.raw, getTime: (taf) => taf.issuedAt ?? taf.validFrom },
};

const ATIS_IDENTITY: ReportIdentity<RawAtis> = {
  getKey: getAtisKey,
  getText: (atis) => atis.text,
  getTime: (atis) => atis.issuedAt,
};

export const ATIS_FEEDS: Record<AtisProvider, FeedDefinition<RawAtis>> = {
  faa: { name: 'atisFaa', intervalMs: millisecondsInMinute, identity: ATIS_IDENTITY },
  hongKongCad: { name: 'atisHongKong', intervalMs: millisecondsInMinute, identity: ATIS_IDENTITY },
  navCanada: { name: 'atisCanada', intervalMs: millisecondsInMinute, identity: ATIS_IDENTITY },
  // 288 requests a day, within the free plan's 500.
  airframes: { name: 'atisOpenCopy', intervalMs: 5 * millisecondsInMinute, identity: ATIS_IDENTITY },
};
