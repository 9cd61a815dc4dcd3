import type { AirportWeather, AtisReport } from '@/services/api/generated';

/** A combined report and an arrival report succeed each other; departure reports have their own letters. */
export type AtisSequence = 'arrival' | 'departure';

export const ATIS_SOURCE_LABELS: Record<AtisReport['source'], string> = { official: 'Official', open: 'Open copy' };
export const ATIS_PROVIDER_CREDITS: Record<AtisReport['provider'], string> = {
  faa: 'FAA, via atis.info',
  hongKongCad: 'Hong Kong CAD',
  navCanada: 'NAV CANADA',
  airframes: 'Airframes.io and its feeders',
};
const TYPE_LABELS: Record<AtisReport['type'], string> = {
  arrival: 'Arrival',
  departure: 'Departure',
  combined: 'Information',
};

/** Returns the arrival or combined report, then the departure report. */
export function listAtisReports({ atis, departureAtis }: AirportWeather): AtisReport[] {
  return [atis, departureAtis].filter((report) => report !== null);
}

export function getAtisSequence(report: AtisReport): AtisSequence {
  return report.type === 'departure' ? 'departure' : 'arrival';
}

/** Letters repeat after Z, so the identifier includes the time. */
export function getAtisId({ type, letter, issuedAt }: AtisReport): string {
  return `${type}:${letter ?? ''}:${issuedAt}`;
}

/** "Arrival R" or "Information K" */
export function formatAtisName({ type, letter }: AtisReport): string {
  return letter ? `${TYPE_LABELS[type]} ${letter}` : TYPE_LABELS[type];
}
