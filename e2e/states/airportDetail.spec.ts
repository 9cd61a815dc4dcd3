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
  'ARR EXP VECTORS ILS RWY 27L APCH, ILS RWY 28C APCH, ILS RWY 27R APCH. DEPS EXP RWYS 22L, 28R. ' +
  'LOW LEVEL WIND SHEAR ADVISORIES IN EFFECT. RWY 27L CONDITION CODES 3 3 2. RWY 28C CONDITION CODES 5 4 4. ' +
  'RWY 4L, 22R CLSD. TWY A CLSD BTN TWY A7 AND TWY A10. BRAKING ACTION POOR ON ALL RAMPS. ' +
  'PILOTS USE CAUTION FOR BIRD ACTIVITY AND SNOW REMOVAL VEHICLES IN THE VICINITY OF THE AIRPORT. ' +
  'WHEN READY TO TAXI CONTACT GND METERING ON FREQ 121.67. READBACK ALL RWY HOLD SHORT INSTRUCTIONS. ' +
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
    await app.setOffline(true);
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
