import { partition, sortBy } from 'es-toolkit';
import type { FlightDirection, GetBoardData, SlotFlight } from '@/services/api/generated';
import { isScheduledAfter } from './boardTime';
import { isCompleted } from './flightStatus';

export type BoardTab = GetBoardData['query']['tab'];

export type BoardItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'flight'; key: string; flight: SlotFlight; isFirst: boolean; isLast: boolean };

/** The server lists the flights that were pinned at the time of the request first, whatever their time and status. */
export function selectUpcomingFlights(focusTabFlights: SlotFlight[], pinnedFlights: SlotFlight[]): SlotFlight[] {
  const pinnedIds = new Set(pinnedFlights.map(({ id }) => id));
  const upcomingFlights = focusTabFlights.filter((flight) => !pinnedIds.has(flight.id) && !isCompleted(flight));
  return sortBy(upcomingFlights, ['scheduled']);
}

/** Lists one direction, with a heading where the flights after `todayDate` begin. */
export function buildUpcomingItems(flights: SlotFlight[], direction: FlightDirection, todayDate: string): BoardItem[] {
  const [tomorrow, today] = partition(selectDirection(flights, direction), (flight) =>
    isScheduledAfter(flight, todayDate),
  );
  return [...buildSection(today), ...buildSection(tomorrow, 'Tomorrow')];
}

/** Lists both directions, because someone who searches need not know which one to choose. */
export function buildUpcomingResultItems(flights: SlotFlight[], todayDate: string): BoardItem[] {
  const [tomorrow, today] = partition(flights, (flight) => isScheduledAfter(flight, todayDate));
  return [
    ...buildSection(selectDirection(today, 'dep'), 'Departures'),
    ...buildSection(selectDirection(today, 'arr'), 'Arrivals'),
    ...buildSection(selectDirection(tomorrow, 'dep'), 'Departures tomorrow'),
    ...buildSection(selectDirection(tomorrow, 'arr'), 'Arrivals tomorrow'),
  ];
}

export function buildSection(flights: SlotFlight[], title?: string): BoardItem[] {
  const rows = flights.map((flight, index): BoardItem => ({
    type: 'flight',
    key: flight.id,
    flight,
    isFirst: index === 0,
    isLast: index === flights.length - 1,
  }));
  return title && rows.length > 0 ? [{ type: 'heading', key: title, title }, ...rows] : rows;
}

function selectDirection(flights: SlotFlight[], direction: FlightDirection): SlotFlight[] {
  return flights.filter((flight) => flight.direction === direction);
}
