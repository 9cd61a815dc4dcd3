import type { AppDriver } from '../support/AppDriver';
import { seedPins } from '../support/airportSteps';
import { pinFlight } from '../support/boardSteps';
import { expect } from '../support/fixtures';
import { followArrival, syncNow } from '../support/followSteps';
import { openHomeScreen, openLockScreen } from '../support/lockScreenSteps';
import { defineScreenStates } from '../support/screenStates';

/** Pins the airports, follows the scripted flights, and then applies the scenario changes. */
async function followFlights(app: AppDriver, icaoCodes: string[], arrival: object, departure: object): Promise<void> {
  await seedPins(app, icaoCodes);
  await followArrival(app);
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  await app.sendScenario('POST', 'arrival', arrival);
  await app.sendScenario('POST', 'departure', departure);
  await syncNow(app);
}

defineScreenStates('lock-screen', {
  'first-use': async (app) => {
    await app.open('/');
    await expect(await openLockScreen(app)).toContainText('Pin an airport');
  },
  following: async (app) => {
    await followFlights(app, ['EHAM', 'KJFK'], { phase: 'descent' }, { tobtInMin: 4 });
    await expect(await openLockScreen(app)).toContainText(/MVFR.*Descent.*[34]:\d\d/);
  },
  'old-and-late': async (app) => {
    await followFlights(app, ['EGLL', 'LPMA'], { delayMin: 25 }, { tobtInMin: -3 });
    await expect(await openLockScreen(app)).toContainText(/Old.*25 min late.*\+\d:\d\d late/);
  },
  'landed-and-cancelled': async (app) => {
    await followFlights(app, ['EHRD', 'EHHV'], { phase: 'landed' }, { isCancelled: true });
    await app.sendScenario('POST', 'push/cycle');
    await expect(await openLockScreen(app)).toContainText(/Landed.*Cancelled/);
  },
  'home-screen': async (app) => {
    await followFlights(app, ['EHAM', 'LPMA'], { phase: 'descent' }, { tobtInMin: 12 });
    await expect(await openHomeScreen(app)).toContainText(/KL1017.*MVFR/);
  },
});
