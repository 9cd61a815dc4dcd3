import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

interface WeatherScript {
  metar?: { raw: string; ageMinutes?: number } | null;
  taf?: { raw: string; ageMinutes?: number; validHours?: number } | null;
  atis?: { text: string; ageMinutes?: number }[];
}

export async function scriptWeather(app: AppDriver, icao: string, script: WeatherScript): Promise<void> {
  await app.sendScenario('PUT', `weather/${icao}`, script);
}

export function getSection(
  app: AppDriver,
  name: 'Worst wind' | 'Runway condition' | 'METAR' | 'TAF' | 'Field facts',
): Locator {
  return app.page.getByRole('region', { name, exact: true });
}

/** Opens the airport's link as a cold start, and waits for its reports. */
export async function openAirport(app: AppDriver, icao: string): Promise<void> {
  await app.open(`/airport/${icao}`);
  await expect(getSection(app, 'METAR')).toBeVisible();
}

/** `hourIndex` 0 is the current hour. */
export async function selectTafHour(app: AppDriver, hourIndex: number): Promise<void> {
  await getSection(app, 'TAF').getByRole('radio').nth(hourIndex).click();
}

/** Call before `open`. Stores personal limits as Settings would have left them. */
export async function seedLimits(app: AppDriver, limits: Record<string, number>): Promise<void> {
  const data = { crosswindKt: null, tailwindKt: null, ceilingFt: null, visibilityM: null, ...limits };
  await app.seedStorage('limits', data);
}

/** Reads the airport's current letter, has the server issue the next one, and opens the airport again. */
export async function openNextLetter(app: AppDriver, icao: string): Promise<void> {
  await openAirport(app, icao);
  await app.sendScenario('POST', `weather/${icao}/next-letter`);
  await openAirport(app, icao);
  await expect(app.getText(/^Changed since/)).toBeVisible();
}

/** Puts KL1002 on final approach at Schiphol while no ATIS names a runway. */
export async function scriptLandingWithoutAtis(app: AppDriver): Promise<void> {
  await scriptWeather(app, 'EHAM', { atis: [] });
  await app.sendScenario('PUT', 'arrival', { phase: 'approach' });
}
