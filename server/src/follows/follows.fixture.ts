import type { SlotFlight } from '../schiphol/schiphol.schema.js';
import type { AircraftPosition, FlightPhase, FlightRoute } from '../traffic/traffic.schema.js';
import type { AtisReport } from '../weather/atis/atis.schema.js';
import type { MetarReport } from '../weather/metar/metar.schema.js';
import { evaluateFollow } from './evaluate-follow.js';
import type { AirportFollow, FlightFollow, Follow, SlotFollow } from './follow.schema.js';
import type { AirportObservation, FlightObservation, Observation, SlotObservation } from './observation/observation.js';

export const FOLLOW_ID = '0b0c6f0e-6d5a-4c58-9d0a-3f1f6f3b7a11';

/** Returns HH:mm or HH:mm:ss UTC on a winter day, when Amsterdam is one hour ahead. */
export function toIso(time: string) {
  return new Date(toMs(time)).toISOString();
}

export function toMs(time: string) {
  return Date.parse(`2027-01-10T${time}Z`);
}

const commonOptions = { id: FOLLOW_ID, startedAt: toIso('11:00'), showCard: true, state: null };
const delayOptions = { notifyDelay: true, delayThresholdMin: 15 };

export function buildFlightFollow(overrides: Partial<FlightFollow> = {}): FlightFollow {
  const key = { keyType: 'icao24', key: '484a12' } as const;
  return {
    kind: 'flight',
    ...commonOptions,
    ...delayOptions,
    ...key,
    referenceArrivalAt: null,
    offAt: null,
    ...overrides,
  };
}

export function buildSlotFollow(overrides: Partial<SlotFollow> = {}): SlotFollow {
  return { kind: 'slot', ...commonOptions, ...delayOptions, key: '2027-01-10-dep-KL1017', ...overrides };
}

export function buildAirportFollow(overrides: Partial<AirportFollow> = {}): AirportFollow {
  return { kind: 'airport', ...commonOptions, key: 'EHAM', notifyEachLetter: false, ...overrides };
}

/** KL1017 to London, scheduled for 13:00 UTC. */
export function buildBoardFlight(overrides: Partial<SlotFlight> = {}) {
  return {
    id: '2027-01-10-dep-KL1017',
    flightNo: 'KL1017',
    direction: 'dep',
    airportIata: 'LHR',
    city: 'London',
    scheduled: toIso('13:00'),
    estimated: null,
    actual: null,
    status: 'scheduled',
    gate: 'D24',
    gateState: null,
    belt: null,
    tobt: null,
    tsat: null,
    ...overrides,
  } as SlotFlight;
}

export function observeSlot(overrides: Partial<SlotFlight> = {}): SlotObservation {
  return { kind: 'slot', boardFlight: buildBoardFlight(overrides) };
}

export function buildRoute(eta: string | null): FlightRoute {
  return {
    origin: { icao: 'EGLL', iata: 'LHR', name: 'Heathrow', city: 'London', lat: 51.47, lon: -0.46 },
    destination: { icao: 'EHAM', iata: 'AMS', name: 'Schiphol', city: 'Amsterdam', lat: 52.31, lon: 4.76 },
    progress: 0.6,
    remainingNm: 80,
    eta: eta && toIso(eta),
  };
}

export function observeSilence(overrides: Partial<FlightObservation> = {}): FlightObservation {
  return {
    kind: 'flight',
    hasProviderAnswered: true,
    position: null,
    route: null,
    groundAirport: null,
    boardFlight: null,
    phaseRules: {
      advancePhase: () => {
        throw new Error('there is no position');
      },
      findProbableLanding: () => null,
    },
    ...overrides,
  };
}

type AircraftOverrides = Partial<Omit<FlightObservation, 'position'>> & { position?: Partial<AircraftPosition> };

/** KLM1002 seen at `time`, with phase rules that confirm `phase` at once. */
export function observeAircraft(
  phase: FlightPhase,
  time: string,
  { position, ...overrides }: AircraftOverrides = {},
): FlightObservation {
  const onGround = phase === 'ground' || phase === 'landed';
  const identity = { icao24: '484a12', registration: 'PH-BXA', callsign: 'KLM1002', type: 'B738' };
  const motion = {
    lat: 52.1,
    lon: 2.5,
    altFt: onGround ? null : 20_000,
    gsKt: onGround ? 60 : 400,
    trackDeg: 80,
    vsFpm: 0,
  };
  return observeSilence({
    position: { ...identity, ...motion, onGround, seenAt: toIso(time), ...position },
    phaseRules: {
      advancePhase: () => ({ phase, sinceMs: toMs(time), seenAtMs: toMs(time), pending: null }),
      findProbableLanding: () => null,
    },
    ...overrides,
  });
}

export function buildAtis(time: string, overrides: Partial<AtisReport> = {}) {
  const { arrivalRunways = ['18R'], departureRunways = ['24'] } = overrides;
  const runways = { arrivalRunways, departureRunways, activeRunways: [...arrivalRunways, ...departureRunways] };
  return { letter: 'Q', type: 'combined', issuedAt: toIso(time), ...runways, ...overrides } as AtisReport;
}

export function buildMetar(time: string, category: MetarReport['category']) {
  return { observedAt: toIso(time), category } as MetarReport;
}

export function observeAirport(overrides: Partial<AirportObservation>): AirportObservation {
  return { kind: 'airport', atis: null, departureAtis: null, metar: null, ...overrides };
}

export function evaluateAt(follow: Follow, time: string, observation: Observation) {
  return evaluateFollow(follow, observation, { nowMs: toMs(time), palette: 'dim' });
}

/** Evaluates `follow` at each time in turn, as a caller does that delivers every notification. */
export function evaluateSeries(follow: Follow, observationsByTime: Record<string, Observation>) {
  let { state } = follow;
  const evaluations = Object.entries(observationsByTime).map(([time, observation]) => {
    const evaluation = evaluateAt({ ...follow, state }, time, observation);
    state = evaluation.state;
    return evaluation;
  });
  const notifications = evaluations
    .map(({ notification }) => notification)
    .filter((notification) => notification !== null);
  const last = evaluations.at(-1)!;
  return { notifications, titles: notifications.map(({ title }) => title), last, props: last.card?.props };
}
