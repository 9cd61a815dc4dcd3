import type { EvaluationState } from '../evaluation-state.js';
import type { Follow } from '../follow.schema.js';

export interface FlightSubject {
  kind: 'flight';
  /** Null until an aircraft transmits for `flightNumber`. */
  icao24: string | null;
  flightNumber: string | null;
  boardFlightId: string | null;
}

/** What has to be observed to evaluate a follow. Follows of the same thing have equal subjects. */
type Subject = FlightSubject | { kind: 'slot' | 'airport'; key: string };

/** Returns the subject as JSON, which serves as a map key and as a column value. */
export function getSubjectKey(follow: Follow, state: EvaluationState): string {
  return JSON.stringify(getSubject(follow, state));
}

export function parseSubjectKey(subjectKey: string): Subject {
  return JSON.parse(subjectKey) as Subject;
}

function getSubject(follow: Follow, state: EvaluationState): Subject {
  if (follow.kind !== 'flight') return { kind: follow.kind, key: follow.key };

  const icao24 = follow.keyType === 'icao24' ? follow.key : (state.leg?.position?.icao24 ?? null);
  return {
    kind: 'flight',
    icao24,
    flightNumber: icao24 ? null : follow.key,
    boardFlightId: state.board?.flightId ?? null,
  };
}
