import type { AppDriver } from './support/AppDriver';
import { getAirportButton, seedPins } from './support/airportSteps';
import { getSection, openAirport, scriptWeather } from './support/briefingSteps';
import { expect, test } from './support/fixtures';

// Variations throughout WMM2025, rounded: Boston 14°W, Toulouse 2°E. Runway 09 at Seville is 090° true.

async function openPinnedCard(app: AppDriver, icao: string) {
  await seedPins(app, [icao]);
  await app.open();
  return getAirportButton(app, icao);
}

test('acceptance 2: a METAR wind is magnetic at 14°W until MAG WND is tapped', async ({ app }) => {
  await scriptWeather(app, 'KBOS', { metar: { raw: 'KBOS {time} 27012KT 10SM FEW045 M02/M11 A3021' } });

  const card = await openPinnedCard(app, 'KBOS');
  await expect(card).toContainText('284°M 12 kt');
  await card.click();
  await app.getButton('MAG WND').click();

  await expect(getSection(app, 'Worst wind')).toContainText('270°T 12 kt');
  await app.open();
  await expect(card).toContainText('270°T 12 kt');
});

test('acceptance 3: a METAR wind is true at 2°E until MAG WND is tapped', async ({ app }) => {
  await scriptWeather(app, 'LFBO', { metar: { raw: 'LFBO {time} 27012KT 9999 FEW030 08/03 Q1015' } });

  const card = await openPinnedCard(app, 'LFBO');
  await expect(card).toContainText('270°T 12 kt');
  await card.click();
  await app.getButton('MAG WND').click();

  await expect(getSection(app, 'Worst wind')).toContainText('268°M 12 kt');
});

test('acceptance 4: 180/20G30 on runway 09 is 30 kt across and no headwind', async ({ app }) => {
  await scriptWeather(app, 'LEZL', {
    metar: { raw: 'LEZL {time} 18020G30KT 9999 FEW030 15/08 Q1012' },
    atis: [{ text: 'LEZL ATIS A {time}. RUNWAY IN USE 09. QNH 1012.' }],
  });

  await openAirport(app, 'LEZL');

  const strip = getSection(app, 'Worst wind');
  await expect(strip.getByRole('img', { name: 'Runway in use 09' })).toBeVisible();
  await expect(strip).toContainText('Cross 30 kt');
  await expect(strip).toContainText('head 0 kt');
  await expect(strip).toContainText('Unofficial estimate');
});

test('acceptance 5: VRB03 is not converted, and the strip says Variable', async ({ app }) => {
  await scriptWeather(app, 'KBOS', { metar: { raw: 'KBOS {time} VRB03KT 10SM CLR 05/M02 A3021' } });

  await openAirport(app, 'KBOS');

  const strip = getSection(app, 'Worst wind');
  await expect(strip).toContainText('Variable');
  await expect(strip).toContainText('3 kt from any side');
  await expect(strip).not.toContainText('°');
});

test('an ATIS wind that says true is converted to magnetic', async ({ app }) => {
  await scriptWeather(app, 'KBOS', {
    metar: null,
    atis: [{ text: 'BOS ATIS INFO D {time}. WIND 270 DEGREES TRUE 12 KT. LANDING RWY 27.' }],
  });

  await openAirport(app, 'KBOS');

  await expect(getSection(app, 'Worst wind')).toContainText('284°M 12 kt');
});

test('a magnetic ATIS wind is not converted again', async ({ app }) => {
  await scriptWeather(app, 'KBOS', {
    metar: null,
    atis: [{ text: 'BOS ATIS INFO D {time}. 27012KT 10SM CLR 05/M02 A3021. LANDING RWY 27.' }],
  });

  await openAirport(app, 'KBOS');

  await expect(getSection(app, 'Worst wind')).toContainText('270°M 12 kt');
});
