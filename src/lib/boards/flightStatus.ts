import { formatDuration, MINUTE_MS } from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';
import { getDelayMin } from './boardTime';

const MIN_DELAY_MIN = 15;

const GATE_STATE_LABELS = { open: 'Gate open', boarding: 'Boarding', closing: 'Gate closing', closed: 'Gate closed' };

interface StatusDescription {
  label: string;
  color: 'good' | 'warning' | 'urgent' | 'secondary';
}

export function describeFlightStatus(flight: SlotFlight): StatusDescription {
  switch (flight.status) {
    case 'cancelled':
      return { label: 'Cancelled', color: 'urgent' };
    case 'diverted':
      return { label: 'Diverted', color: 'urgent' };
    case 'departed':
      return { label: 'Departed', color: 'secondary' };
    case 'landed':
      return { label: 'Landed', color: 'good' };
    case 'boarding':
      return {
        label: GATE_STATE_LABELS[flight.gateState ?? 'boarding'],
        color: flight.gateState === 'closed' ? 'secondary' : 'good',
      };
    case 'delayed': {
      const delayMin = getDelayMin(flight);
      return { label: delayMin > 0 ? `Delayed ${formatDuration(delayMin * MINUTE_MS)}` : 'Delayed', color: 'warning' };
    }
    case 'scheduled':
      return { label: flight.direction === 'arr' && flight.estimated ? 'Expected' : 'Scheduled', color: 'secondary' };
  }
}

export function isLate(flight: SlotFlight): boolean {
  return getDelayMin(flight) >= MIN_DELAY_MIN;
}

/** True once the flight has left the stand or landed. */
export function isCompleted({ status }: SlotFlight): boolean {
  return status === 'departed' || status === 'landed';
}

export function isDisrupted({ status }: SlotFlight): boolean {
  return status === 'cancelled' || status === 'diverted';
}

/** The city, or the airport code where the server knows no city. */
export function getCityName(flight: SlotFlight): string {
  return flight.city ?? flight.airportIata ?? '';
}

/** "To London" or "From London"; null when the board names no airport. */
export function formatFlightRoute(flight: SlotFlight): string | null {
  const cityName = getCityName(flight);
  return cityName === '' ? null : `${flight.direction === 'dep' ? 'To' : 'From'} ${cityName}`;
}
