import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import { openArrivalSheet } from './mapSteps';

/** Adds PH-BXA, the scripted arrival, from its sheet, and waits until History lists its leg. */
export async function addArrivalToHistory(app: AppDriver): Promise<void> {
  await openArrivalSheet(app);
  await app.getButton('Add to History').click();
  await expect(app.getButton('In History')).toBeVisible();
  await app.selectTab('History');
  await expect(getAirframeCard(app)).toContainText('KLM1002');
}

export function getAirframeCard(app: AppDriver): Locator {
  return app.getButton(/^PH-BXA /);
}

/** A leg's card starts with its callsign and duration. */
export function getLegCards(app: AppDriver): Locator {
  return app.getButton(/^[A-Z0-9]+ (about )?\d+ (h|min)/);
}

export function getDayTotals(app: AppDriver): Locator {
  return app.page.getByRole('group').filter({ hasText: /^Flights\d+Airborne/ });
}
