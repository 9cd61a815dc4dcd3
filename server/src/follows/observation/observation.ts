import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import type { ObservationService } from '../../traffic/observation.service.js';
import type { AircraftPosition, FlightRoute } from '../../traffic/traffic.schema.js';
import type { AtisReport } from '../../weather/atis/atis.schema.js';
import type { MetarReport } from '../../weather/metar/metar.schema.js';

/** Functions of a position and the airport table; they do no I/O. */
type PhaseRules = Pick<ObservationService, 'advancePhase' | 'findProbableLanding'>;

export interface FlightObservation {
  kind: 'flight';
  /** False when the provider failed or its budget is spent, so that a null `position` proves nothing. */
  hasProviderAnswered: boolean;
  position: AircraftPosition | null;
  route: FlightRoute | null;
  /** Code of the airport at which `position` is on the ground. */
  groundAirport: string | null;
  boardFlight: SlotFlight | null;
  phaseRules: PhaseRules;
}

export interface SlotObservation {
  kind: 'slot';
  boardFlight: SlotFlight | null;
}

export interface AirportObservation {
  kind: 'airport';
  atis: AtisReport | null;
  departureAtis: AtisReport | null;
  metar: MetarReport | null;
}

export type Observation = FlightObservation | SlotObservation | AirportObservation;
