import type { RawAtis, RawMetar, RawTaf } from './weather.sources.js';

export function buildRawMetar({ icao = 'EHAM', ...overrides }: Partial<RawMetar> = {}): RawMetar {
  const raw = `METAR ${icao} 101225Z 21018KT 9999 FEW030 09/07 Q1002`;
  return { icao, raw, observedAt: '2027-01-10T12:25:00.000Z', ...overrides };
}

export function buildRawTaf({ icao = 'EHAM', ...overrides }: Partial<RawTaf> = {}): RawTaf {
  return {
    icao,
    raw: `TAF ${icao} 101100Z 1012/1112 22015KT 9999 SCT030`,
    issuedAt: '2027-01-10T11:00:00.000Z',
    validFrom: '2027-01-10T12:00:00.000Z',
    validTo: '2027-01-11T12:00:00.000Z',
    ...overrides,
  };
}

export function buildRawAtis({ icao = 'EHAM', letter = 'A', ...overrides }: Partial<RawAtis> = {}): RawAtis {
  const text = `${icao} ATIS ${letter} 1225Z. LANDING RWY 24.`;
  return { icao, letter, text, type: 'combined', issuedAt: '2027-01-10T12:25:00.000Z', ...overrides };
}
