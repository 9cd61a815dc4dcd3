import { millisecondsInMinute } from 'date-fns/constants';
import type { SlotFlight } from '../schiphol.schema.js';
import type { BoardRecord } from '../schiphol.sources.js';

const MIN_DELAY_MS = 15 * millisecondsInMinute;
const LANDED_CODES = ['LND', 'FIB', 'ARR'];
/** Latest stage first. */
const GATE_STATES = [
  ['GTD', 'closed'],
  ['GCL', 'closing'],
  ['BRD', 'boarding'],
  ['GTO', 'open'],
] as const;

/** Resolves the simultaneous state codes of `record` by precedence. Unknown codes are ignored. */
export function resolveStatus(record: BoardRecord): Pick<SlotFlight, 'status' | 'gateState'> {
  const finalStatus = findFinalStatus(record);
  if (finalStatus) return { status: finalStatus, gateState: null };

  const [, gateState] = GATE_STATES.find(([code]) => record.stateCodes.includes(code)) ?? [];
  if (gateState) return { status: 'boarding', gateState };

  const delayMs = (record.estimatedMs ?? record.scheduledMs) - record.scheduledMs;
  const isDelayed = record.stateCodes.includes('DEL') || delayMs >= MIN_DELAY_MS;
  return { status: isDelayed ? 'delayed' : 'scheduled', gateState: null };
}

function findFinalStatus({ stateCodes, direction, actualMs }: BoardRecord): SlotFlight['status'] | null {
  if (stateCodes.includes('CNX')) return 'cancelled';
  if (stateCodes.includes('DIV')) return 'diverted';
  if (direction === 'dep') return actualMs !== null || stateCodes.includes('DEP') ? 'departed' : null;
  return actualMs !== null || LANDED_CODES.some((code) => stateCodes.includes(code)) ? 'landed' : null;
}
