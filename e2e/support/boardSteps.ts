import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

export function getFocusCard(app: AppDriver, flightNo: string): Locator {
  return app.page.getByRole('group', { name: `Focus flight ${flightNo}` });
}

export function getFlightRow(app: AppDriver, flightNo: string): Locator {
  return app.getButton(new RegExp(`^\\d\\d:\\d\\d .*${flightNo} `));
}

export async function selectBoard(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('radio', { name, exact: true }).click();
}

/** A phone opens the search field with a button; a tablet always shows it. */
export async function searchBoard(app: AppDriver, query: string): Promise<void> {
  await expect(app.page.getByRole('radio', { name: 'Focus' })).toBeVisible();
  if (await app.getButton('Search flights').isVisible()) await app.getButton('Search flights').click();
  await app.page.getByRole('searchbox', { name: 'Flight, city or registration' }).fill(query);
}

/** Pins an upcoming flight through the search, and returns to the whole Focus tab. */
export async function pinFlight(app: AppDriver, flightNo: string): Promise<void> {
  await searchBoard(app, flightNo);
  await app.getButton(`Pin ${flightNo}`).click();
  await app.getButton('Close search').or(app.getButton('Clear search')).first().click();
  await expect(getFocusCard(app, flightNo)).toBeVisible();
  await expect(app.page.getByRole('radio', { name: 'Next departures' })).toBeVisible();
}
