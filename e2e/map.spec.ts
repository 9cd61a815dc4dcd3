import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { expectCentered, getAircraftMarkers, openArrivalSheet, searchAircraft, zoomMap } from './support/mapSteps';

test('acceptance 8: a registration in the air centres the map and opens the sheet', async ({ app, page }) => {
  await app.setLocationState('denied');
  await app.open();
  await app.selectTab('Map');
  await searchAircraft(app, 'ph bxa');
  await expect(page.getByRole('heading', { name: 'KLM1002' })).toBeVisible();
  await expectCentered(app, page.getByTestId('aircraft-selected'));
});

test('acceptance 8: an unknown registration is not currently visible', async ({ app }) => {
  await app.open('/map');
  await searchAircraft(app, 'PH-ZZZ');
  await expect(app.getText('Not currently visible')).toBeVisible();
});

test('a codeshare number opens the operating flight with the board’s times', async ({ app }) => {
  await app.open('/map');
  await searchAircraft(app, 'dl 9402');
  await expect(app.getText(/^Scheduled \d\d:\d\d/)).toBeVisible();
});

test('a link opens the last known position from a cold start while offline', async ({ app, page }) => {
  const seenAt = new Date(Date.now() - 20.5 * 60_000).toISOString();
  await app.goOffline();
  await app.open(`/map?icao24=484a12&lat=52.1&lon=2.5&seenAt=${seenAt}`);
  await expect(app.getText('last seen 20 min ago')).toBeVisible();
  await expectCentered(app, page.getByTestId('aircraft-selectedExpired'));
});

test('the label of a linked airport opens the airport', async ({ app, page }) => {
  await app.open('/map?airport=eham');
  await app.getButton(/^EHAM, MVFR/).click();
  await expect(page).toHaveURL(/airport\/EHAM/);
});

test('with location granted the map shows the traffic around the user', async ({ app, page }) => {
  await app.open('/map');
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await expect(getAircraftMarkers(app).first()).toBeAttached();
});

test('with location denied the locate button offers the system settings', async ({ app }) => {
  await app.setLocationState('denied');
  await app.open('/map');
  await app.getButton('Centre on my location').click();
  await expect(app.getText('Location is off for Rampside')).toBeVisible();
});

test('with location unavailable the locate button says so', async ({ app }) => {
  await app.setLocationState('unavailable');
  await app.open('/map');
  await app.getButton('Centre on my location').click();
  await expect(app.getText(/^Can’t find your location/)).toBeVisible();
});

test('dragging the map requests the traffic further west', async ({ app, page }) => {
  await app.open('/map?airport=EHAM');
  await expect(getAircraftMarkers(app).first()).toBeAttached();
  const request = page.waitForRequest(/\/traffic\?.*lon=4\.25/);
  // 360 points at zoom 10 are 0.49° of longitude, and EHAM is at 4.76°E.
  await page.mouse.move(10, 600);
  await page.mouse.down();
  await page.mouse.move(370, 600, { steps: 8 });
  await page.mouse.up();
  expect((await request).url()).toContain('lat=52.25');
});

test('zooming out clusters the aircraft', async ({ app }) => {
  await app.open('/map?airport=EHAM');
  await zoomMap(app, -5);
  await expect(app.getButton(/^\d+ aircraft$/).first()).toBeVisible();
});

test('tapping an aircraft opens its sheet', async ({ app, page }) => {
  // Other traffic is left out, because it may cover the marker.
  const arrival = await (await page.request.get(`${API_URL}/aircraft?query=PH-BXA`)).json();
  await page.route(/\/traffic\?/, (route) => route.fulfill({ json: arrival }));
  await app.open('/map');
  await app.getButton('KLM1002').tap();
  await expect(page.getByRole('heading', { name: 'KLM1002' })).toBeVisible();
});

test('tapping the map closes the sheet', async ({ app, page }) => {
  await page.route(/\/traffic\?/, (route) => route.fulfill({ json: [] }));
  await openArrivalSheet(app);
  await page.mouse.click(40, 170);
  await expect(page.getByRole('heading', { name: 'KLM1002' })).toBeHidden();
});
