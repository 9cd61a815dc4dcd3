import type { AircraftDetail, AircraftPosition, FlightRoute } from '@/services/api/generated';

export function buildAircraftPosition(overrides: Partial<AircraftPosition> = {}): AircraftPosition {
  return {
    icao24: '484a12',
    registration: 'PH-BXA',
    callsign: 'KLM1002',
    type: 'B738',
    lat: 52.3,
    lon: 4.7,
    altFt: 7400,
    gsKt: 268,
    trackDeg: 90,
    vsFpm: -1200,
    onGround: false,
    seenAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Returns `count` aircraft spread evenly over a square of `spanDeg` around `center`. */
export function buildTraffic(count: number, center: { lat: number; lon: number }, spanDeg: number): AircraftPosition[] {
  const columnCount = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) =>
    buildAircraftPosition({
      icao24: index.toString(16).padStart(6, '0'),
      callsign: `TST${index}`,
      lat: center.lat + (Math.floor(index / columnCount) / columnCount - 0.5) * spanDeg,
      lon: center.lon + ((index % columnCount) / columnCount - 0.5) * spanDeg,
    }),
  );
}

export function buildFlightRoute(overrides: Partial<FlightRoute> = {}): FlightRoute {
  return {
    origin: { icao: 'EGLL', iata: 'LHR', name: 'Heathrow', city: 'London', lat: 51.47, lon: -0.46 },
    destination: { icao: 'EHAM', iata: 'AMS', name: 'Schiphol', city: 'Amsterdam', lat: 52.31, lon: 4.76 },
    progress: 0.85,
    remainingNm: 30,
    eta: null,
    ...overrides,
  };
}

export function buildAircraftDetail(overrides: Partial<AircraftDetail> = {}): AircraftDetail {
  return {
    position: buildAircraftPosition(),
    phase: 'descent',
    typeName: 'Boeing 737-800',
    airlineName: 'KLM',
    flightNumber: 'KL1002',
    route: null,
    boardFlight: null,
    offAt: null,
    isOffAtEstimated: false,
    onAt: null,
    isOnAtEstimated: false,
    trail: [],
    ...overrides,
  };
}
