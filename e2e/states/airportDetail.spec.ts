import type { AppDriver } from '../support/AppDriver';
import { seedPins } from '../support/airportSteps';
import {
  getSection,
  openAirport,
  openNextLetter,
  scriptLandingWithoutAtis,
  scriptWeather,
  seedLimits,
  selectTafHour,
} from '../support/briefingSteps';
import { API_URL } from '../support/addresses';
import { expect } from '../support/fixtures';
import { defineScreenStates, setLargeText, setNarrowWindow, setWindowHeight } from '../support/screenStates';

const FULL_HEIGHT = 2800;

const LONG_ATIS =
  'ORD ATIS INFO Z {time}. 26018G31KT 1/2SM R28R/2400V4000FT +SN BLSN VV004 M04/M06 A2961 (TWO NINER SIX ONE). ' +
  'LANDING RWY 27L, RWY 27R AND RWY 28C. DEPARTURE RWY 22L AND RWY 28R. ' +
  'WIND SHEAR REPORTED ON FINAL. RWY 27L CONDITION CODES 3 3 2. RWY 28C CONDITION CODES 5 4 4. ' +
  'RWY 9C CLSD. TWY K AND TWY M CLSD FOR SNOW STORAGE. BRAKING ACTION POOR ON ALL RAMPS. ' +
  'SNOWBANKS UP TO 4 FT HIGH LINE THE NORTH CARGO APRON AND MAY HIDE TAXIWAY SIGNS AND EDGE LIGHTS. ' +
  'AIRCRAFT THAT NEED DEICING MUST TELL CLEARANCE BEFORE PUSHBACK. EXPECT DELAYS OF 40 MIN AT THE PADS. ' +
  '...ADVS YOU HAVE INFO Z.';

async function openWholeAirport(app: AppDriver, icao: string, height = FULL_HEIGHT) {
  await setWindowHeight(app.page, height);
  await openAirport(app, icao);
}

defineScreenStates('detail', {
  loaded: async (app) => {
    await seedPins(app, ['EHAM']);
    await openAirport(app, 'EHAM');
  },
  loading: async (app) => {
    await app.stallRequests('/airport/');
    await app.open('/airport/EHAM');
    await expect(app.page.getByRole('progressbar', { name: 'Loading weather' })).toBeVisible();
  },
  changed: async (app) => {
    await setWindowHeight(app.page, FULL_HEIGHT);
    await openNextLetter(app, 'EHAM');
  },
  'earlier-letters': async (app) => {
    await openNextLetter(app, 'EHAM');
    await app.getButton('Earlier letters').click();
    await app.getButton(/^Arrival R/).click();
  },
  'forecast-and-limits': async (app) => {
    await seedLimits(app, { crosswindKt: 20, ceilingFt: 1000 });
    await openWholeAirport(app, 'EHAM', 3300);
    await selectTafHour(app, 5);
  },
  'runway-from-traffic': async (app) => {
    await scriptLandingWithoutAtis(app);
    await openWholeAirport(app, 'EHAM');
    await expect(app.getText(/^Likely landing/).first()).toBeVisible();
  },
  variable: (app) => openWholeAirport(app, 'LEMD'),
  old: async (app) => {
    await scriptWeather(app, 'EGLL', {
      metar: { raw: 'EGLL {time} 08003KT 0600 R09L/0550N FG VV001 04/04 Q1031', ageMinutes: 135 },
      taf: { raw: 'TAF EGLL {time} {+0}/{+6} 08004KT 0800 FG OVC002', ageMinutes: 480, validHours: 6 },
    });
    await openWholeAirport(app, 'EGLL');
  },
  'no-reports': async (app) => {
    await openWholeAirport(app, 'EHHV', 1800);
    await expect(app.getButton(/^Nearest report/)).toBeVisible();
  },
  'atis-unreachable': async (app) => {
    await app.sendScenario('PUT', 'feeds/atisOpenCopy', { isFailing: true });
    await openAirport(app, 'EHRD');
  },
  'longest-text': async (app) => {
    await scriptWeather(app, 'KORD', {
      atis: [{ text: LONG_ATIS }],
      metar: { raw: 'KORD {time} 26018G31KT 1/2SM R28R/2400V4000FT +SN BLSN VV004 M04/M06 A2961 RMK AO2 PK WND 26034' },
    });
    await openWholeAirport(app, 'KORD', 3200);
  },
  offline: async (app) => {
    await seedPins(app, ['KJFK']);
    await openAirport(app, 'KJFK');
    await app.goOffline();
    await openAirport(app, 'KJFK');
    await expect(app.getText(/^Offline/)).toBeVisible();
  },
  failed: async (app) => {
    await app.page.route(`${API_URL}/airport/**`, (route) => route.fulfill({ status: 503, json: {} }));
    await app.open('/airport/KJFK');
    await expect(app.getButton('Retry')).toBeVisible();
  },
  'unknown-code': async (app) => {
    await app.open('/airport/ZZZZ');
    await expect(app.getText('Airport not found')).toBeVisible();
  },
  narrow: async (app) => {
    await setNarrowWindow(app.page);
    await openWholeAirport(app, 'KSEA', 3100);
    await selectTafHour(app, 2);
  },
  'large-text': async (app) => {
    await setLargeText(app.page);
    await seedLimits(app, { crosswindKt: 20 });
    await openWholeAirport(app, 'EHAM', 6000);
    await selectTafHour(app, 5);
    await expect(getSection(app, 'Worst wind')).toContainText('Forecast');
  },
});

defineScreenStates('settings', {
  limits: async (app) => {
    await seedLimits(app, { crosswindKt: 20, ceilingFt: 1000 });
    await setWindowHeight(app.page, 1800);
    await app.open();
    await app.selectTab('Settings');
    await expect(app.getButton('Increase crosswind limit')).toBeVisible();
  },
});
