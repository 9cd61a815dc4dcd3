import { getAirportButton, seedPins } from './support/airportSteps';
import {
  getSection,
  openAirport,
  openNextLetter,
  scriptLandingWithoutAtis,
  scriptWeather,
  selectTafHour,
} from './support/briefingSteps';
import { expect, test } from './support/fixtures';

const ATIS_Q = 'EHAM ARR ATIS Q {time}. LANDING RWY 18R. RWY 09 CLOSED. WIND 210 DEG 18 KT. QNH 1002.';
const ATIS_R = 'EHAM ARR ATIS R {time}. LANDING RWY 27. RWY 09 CLOSED. WIND 260 DEG 20 KT. QNH 1001.';
const METAR = { raw: 'EHAM {time} 18010KT 9999 FEW030 09/07 Q1002' };
const TAF = { raw: 'TAF EHAM {time} {+0}/{+24} 18010KT 9999 FEW030 FM{+4}00 27025KT 4000 RA BKN008', ageMinutes: 0 };

test('briefing: the ATIS has one sentence a line, and a closure stands out', async ({ app, page }) => {
  await scriptWeather(app, 'EHAM', { atis: [{ text: ATIS_Q }] });

  await openAirport(app, 'EHAM');

  const plainColor = await app.getText('QNH 1002.').evaluate((element) => getComputedStyle(element).color);
  await expect(app.getText('LANDING RWY 18R.')).toBeVisible();
  await expect(page.getByText(/CLOSED/)).not.toHaveCSS('color', plainColor);
});

test('briefing: the ATIS is copied with its words unchanged', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await scriptWeather(app, 'EHAM', { atis: [{ text: ATIS_Q }] });
  await openAirport(app, 'EHAM');

  await app.getButton('Copy ATIS').click();

  await expect(app.getText('ATIS copied')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText.replace(/\d+Z/, '{time}')).toBe(ATIS_Q);
});

test('briefing: a new letter is unread on the card and says what changed', async ({ app }) => {
  await seedPins(app, ['EHAM']);
  await scriptWeather(app, 'EHAM', { atis: [{ text: ATIS_Q, ageMinutes: 30 }] });
  await openAirport(app, 'EHAM');
  await app.getButton('Back').click();
  const card = getAirportButton(app, 'EHAM');
  await expect(card.getByRole('img', { name: 'Arrival Q', exact: true })).toBeVisible();

  await scriptWeather(app, 'EHAM', { atis: [{ text: ATIS_R }] });
  await app.open();

  await expect(card.getByRole('img', { name: 'Arrival R, unread' })).toBeVisible();
  await card.click();
  await expect(app.getText('Changed since Q: runway, wind, QNH')).toBeVisible();
});

test('briefing: an earlier letter stays on the device and opens', async ({ app, page }) => {
  await openNextLetter(app, 'EHAM');

  await app.getButton('Earlier letters').click();
  await app.getButton(/^Arrival R Superseded/).click();

  await expect(page.getByRole('dialog')).toContainText('EHAM ARR ATIS R');
});

test('briefing: traffic shows the likely runway where no ATIS names one', async ({ app }) => {
  await scriptLandingWithoutAtis(app);

  await openAirport(app, 'EHAM');

  await expect(getSection(app, 'Worst wind')).toContainText(/Likely landing 18R, from \d+ aircraft/);
});

test('briefing: a limit set in Settings shows on the card, the strip and the timeline', async ({ app, page }) => {
  await seedPins(app, ['EHAM']);
  await scriptWeather(app, 'EHAM', { atis: [{ text: ATIS_Q }], metar: METAR, taf: TAF });
  await app.open();

  await app.selectTab('Settings');
  await page.getByRole('switch', { name: 'Crosswind limit' }).click();
  await app.selectTab('Airports');

  const warning = /Crosswind 25 kt on 18R forecast from \d\dZ, over your 15 kt limit/;
  await expect(getAirportButton(app, 'EHAM')).toContainText(warning);
  await getAirportButton(app, 'EHAM').click();
  await expect(getSection(app, 'Worst wind')).toContainText(warning);
  await expect(getSection(app, 'TAF')).toContainText(warning);
});

test('briefing: a tapped TAF hour moves the runway wind to that forecast', async ({ app }) => {
  await scriptWeather(app, 'EHAM', { atis: [{ text: ATIS_Q }], metar: METAR, taf: TAF });
  await openAirport(app, 'EHAM');

  await selectTafHour(app, 5);

  await expect(getSection(app, 'TAF')).toContainText('4,000 m in rain, broken 800 ft');
  await expect(app.getText(/^FM\d{6} 27025KT 4000 RA BKN008$/)).toBeVisible();
  await expect(getSection(app, 'Worst wind')).toContainText(/Forecast for \d\dZ/);
  await expect(getSection(app, 'Worst wind')).toContainText('Cross 25 kt');
});

test('briefing: field facts give elevation, density altitude and runway lengths', async ({ app }) => {
  await scriptWeather(app, 'EHAM', { metar: { raw: 'EHAM {time} 18010KT CAVOK 25/10 Q1013' } });

  await openAirport(app, 'EHAM');

  const facts = getSection(app, 'Field facts');
  await expect(facts).toContainText(/Local time\d\d:\d\d.*Sunrise\d\d:\d\d.*Sunset\d\d:\d\d/);
  await expect(facts).toContainText('Elevation−11 ft');
  await expect(facts).toContainText('Density altitude1,200 ft');
  await expect(facts).toContainText('Runway 18R/36L12,467 ft');
});

test('briefing: an airport without a METAR offers the nearest one that reports', async ({ app, page }) => {
  await openAirport(app, 'EHHV');

  await app.getButton(/^Nearest report: EH[A-Z]{2} .* \d+ NM away$/).click();

  await expect(page).not.toHaveURL(/EHHV/);
  await expect(getSection(app, 'METAR')).toContainText('Visibility');
});
