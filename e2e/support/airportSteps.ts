import type { Locator } from '@playwright/test';
import { findAirport } from '../../src/lib/airports/airportTable';
import { AIRPORT_TABLE_VERSION } from '../../src/lib/airports/tableVersion.generated';
import type { AppDriver } from './AppDriver';

/** Matches a pinned card on the Airports screen, and a result on the search screen. */
export function getAirportButton(app: AppDriver, icao: string): Locator {
  return app.page.getByRole('button', { name: new RegExp(`^${icao}\\b`) });
}

export async function searchAirports(app: AppDriver, query: string): Promise<void> {
  await app.getButton('Search airports').click();
  await app.page.getByRole('searchbox', { name: 'Code, name or city' }).fill(query);
}

export async function pinThroughSearch(app: AppDriver, icao: string): Promise<void> {
  await searchAirports(app, icao);
  await getAirportButton(app, icao).click();
}

/** Call before `open`. Stores the pins as an earlier launch would have left them. */
export async function seedPins(app: AppDriver, icaoCodes: string[]): Promise<void> {
  const data = { tableVersion: AIRPORT_TABLE_VERSION, airports: icaoCodes.map(findAirport) };
  await app.seedStorage('pins', data);
}
