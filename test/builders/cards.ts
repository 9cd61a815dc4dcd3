import type { AirportCardProps } from '@/lib/lockScreen/airportCard';
import type { FlightCardProps, SlotCardProps } from '@/services/api/generated';

/** Cards show the phone's time, so this returns `hh:mm` in the test's own zone. */
export function getLocalTimeMs(time: string): number {
  return new Date(`2027-01-12T${time}:00`).getTime();
}

export function buildFlightCard(overrides: Partial<FlightCardProps> = {}) {
  const props: FlightCardProps = {
    followId: '0b0c6f0e-6d5a-4c58-9d0a-3f1f6f3b7a11',
    palette: 'dim',
    link: 'rampside://map?icao24=484a12&lat=52.1&lon=2.5',
    title: 'KL1002',
    subtitle: 'PH-BXA',
    status: 'airborne',
    statusLabel: 'Descent',
    statusTone: 'accent',
    gate: null,
    origin: 'LHR',
    destination: 'AMS',
    departureAtMs: getLocalTimeMs('13:29'),
    arrivalAtMs: getLocalTimeMs('14:19'),
    isArrivalEstimated: true,
    progress: 0.8,
    detailLabel: 'Lands in about 12 min',
    delayMin: 0,
    delayLabel: 'On time',
    delayTone: 'good',
    lastSeenAtMs: getLocalTimeMs('14:06'),
    updatedAtMs: getLocalTimeMs('14:07'),
    staleAtMs: getLocalTimeMs('14:17'),
    ...overrides,
  };
  return { name: 'FlightCard' as const, props };
}

export function buildSlotCard(overrides: Partial<SlotCardProps> = {}) {
  const props: SlotCardProps = {
    followId: '6a1d2c3b-4e5f-4a6b-8c7d-9e0f1a2b3c4d',
    palette: 'dim',
    link: 'rampside://boards',
    title: 'KL1017',
    subtitle: 'London',
    status: 'waiting',
    statusLabel: 'Boarding',
    statusTone: 'good',
    gate: 'D24',
    countdown: 'normal',
    tobtAtMs: getLocalTimeMs('14:20'),
    timeLabel: '14:15',
    tobtLabel: '14:20',
    tsatLabel: '14:27',
    detailLabel: null,
    updatedAtMs: getLocalTimeMs('14:07'),
    staleAtMs: getLocalTimeMs('14:15'),
    ...overrides,
  };
  return { name: 'SlotCard' as const, props };
}

export function buildAirportCard(overrides: Partial<AirportCardProps> = {}): AirportCardProps {
  return {
    icao: 'EHAM',
    name: 'Amsterdam Schiphol',
    link: `rampside://airport/${overrides.icao ?? 'EHAM'}`,
    letters: 'R',
    atisLabel: 'ATIS 12:55Z',
    isAtisOld: false,
    windLabel: '270°T 12 kt',
    isWindOld: false,
    category: 'VFR',
    reportLabel: 'VFR · 12:55Z',
    conditionsLabel: '10 km · 9°',
    accessibilityLabel: 'EHAM, ATIS R, 270 degrees true, 12 knots, VFR · 12:55Z',
    ...overrides,
  };
}

export const OLD_AIRPORT_CARD = buildAirportCard({
  letters: 'R old',
  isAtisOld: true,
  isWindOld: true,
  category: 'none',
  reportLabel: 'Old · 12:55Z',
  conditionsLabel: '',
});
