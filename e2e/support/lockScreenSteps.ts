import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Opens the preview from the marker below the app, and returns it. A tap on a card closes it again. */
export async function openLockScreen(app: AppDriver): Promise<Locator> {
  await app.getButton('Simulated data').click();
  return app.page.getByRole('region', { name: 'Lock Screen' });
}

export async function openHomeScreen(app: AppDriver): Promise<Locator> {
  await (await openLockScreen(app)).getByRole('button', { name: 'Home Screen' }).click();
  return app.page.getByRole('region', { name: 'Home Screen' });
}

/** Finds a card by its flight number, or a widget by its ICAO code. */
export function getCard(screen: Locator, title: string): Locator {
  return screen.getByRole('button').filter({ has: screen.page().getByText(title, { exact: true }) });
}
