import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

export async function searchAircraft(app: AppDriver, text: string): Promise<void> {
  const field = app.page.getByRole('searchbox', { name: 'Registration or flight number' });
  await field.fill(text);
  await field.press('Enter');
}

/** Opens the sheet of the scripted arrival, KL1002, and waits for its detail. */
export async function openArrivalSheet(app: AppDriver): Promise<void> {
  await app.open('/map');
  await searchAircraft(app, 'PH-BXA');
  await expect(app.getText('PH-BXA · Boeing 737-800')).toBeVisible();
}

export function getAircraftMarkers(app: AppDriver): Locator {
  return app.page.getByTestId(/^aircraft-/);
}

/** Asserts that `marker` is in the middle of the part of the map that the search field and the sheet leave free. */
export async function expectCentered(app: AppDriver, marker: Locator): Promise<void> {
  await expect(async () => {
    const map = (await app.page.getByTestId('map').boundingBox())!;
    const panel = (await app.page.getByLabel('Selected aircraft').boundingBox())!;
    const { x, y, width, height } = (await marker.boundingBox())!;
    const isSidePanel = panel.width < map.width / 2;
    const left = isSidePanel ? panel.x + panel.width : map.x;
    const bottom = isSidePanel ? map.y + map.height : panel.y;
    expect(Math.abs(x + width / 2 - (left + map.x + map.width) / 2)).toBeLessThan(30);
    expect(Math.abs(y + height / 2 - (map.y + bottom) / 2)).toBeLessThan(45);
  }).toPass({ timeout: 10_000 });
}

export async function zoomMap(app: AppDriver, levelCount: number): Promise<void> {
  const { x, y, width, height } = (await app.page.getByTestId('map').boundingBox())!;
  await app.page.mouse.move(x + width / 2, y + height / 2);
  // Chromium divides an emulated wheel delta by the pixel ratio.
  const pixelRatio = await app.page.evaluate(() => devicePixelRatio);
  await app.page.mouse.wheel(0, -240 * levelCount * pixelRatio);
}
