import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { getBoardStatus } from '../rules/board.rule.js';
import type { Tone } from './card.schema.js';

export interface StatusLabel {
  statusLabel: string;
  statusTone: Tone;
}

export const BOARD_STATUS_LABELS: Record<SlotFlight['status'], StatusLabel> = {
  scheduled: { statusLabel: 'Scheduled', statusTone: 'neutral' },
  boarding: { statusLabel: 'Boarding', statusTone: 'good' },
  delayed: { statusLabel: 'Delayed', statusTone: 'warning' },
  departed: { statusLabel: 'Departed', statusTone: 'accent' },
  landed: { statusLabel: 'Landed', statusTone: 'good' },
  cancelled: { statusLabel: 'Cancelled', statusTone: 'urgent' },
  diverted: { statusLabel: 'Diverted', statusTone: 'urgent' },
};

const GATE_STATE_LABELS: Record<NonNullable<SlotFlight['gateState']>, string> = {
  open: 'Gate open',
  boarding: 'Boarding',
  closing: 'Gate closing',
  closed: 'Gate closed',
};

export function getBoardStatusLabel(flight: SlotFlight): StatusLabel {
  const status = getBoardStatus(flight);
  const label = BOARD_STATUS_LABELS[status];
  return status === 'boarding' && flight.gateState
    ? { ...label, statusLabel: GATE_STATE_LABELS[flight.gateState] }
    : label;
}

export function getBeltLabel(flight: SlotFlight | null): string | null {
  return flight?.belt ? `Belt ${flight.belt}` : null;
}
