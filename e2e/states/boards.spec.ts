import type { AppDriver } from '../support/AppDriver';
import { getFlightRow, getFocusCard, pinFlight, searchBoard, selectBoard } from '../support/boardSteps';
import { expect } from '../support/fixtures';
import { defineScreenStates, setLargeText, setNarrowWindow, setWindowHeight } from '../support/screenStates';

async function openBoards(app: AppDriver, expectedText: string | RegExp): Promise<void> {
  await app.open('/boards');
  await expect(app.getText(expectedText).first()).toBeVisible();
}

async function focusFlight(app: AppDriver, flightNo: string, expectedText: string | RegExp): Promise<void> {
  await app.open('/boards');
  await pinFlight(app, flightNo);
  await expect(getFocusCard(app, flightNo).getByText(expectedText).first()).toBeVisible();
}

async function focusDeparture(app: AppDriver, change: object, expectedText: string | RegExp): Promise<void> {
  await app.sendScenario('POST', 'departure', change);
  await focusFlight(app, 'KL1017', expectedText);
}

async function openTab(app: AppDriver, name: string, expectedText: RegExp): Promise<void> {
  await app.open('/boards');
  await selectBoard(app, name);
  await expect(app.getButton(expectedText).first()).toBeVisible();
}

defineScreenStates('boards', {
  loading: async (app) => {
    await app.stallRequests('/schiphol');
    await app.open('/boards');
    await expect(app.page.getByRole('progressbar', { name: 'Loading flights' })).toBeVisible();
  },
  'no-focus-flight': (app) => openBoards(app, 'KL1017'),
  countdown: (app) => focusDeparture(app, { tobtInMin: 4 }, 'Time to TOBT'),
  'late-in-utc': async (app) => {
    await focusDeparture(app, { tobtInMin: -3, delayMin: 20 }, 'Start-up window open');
    await app.page.getByRole('switch', { name: 'UTC' }).click();
  },
  'no-tobt': (app) => focusDeparture(app, { tobtInMin: null }, 'No TOBT yet'),
  'cancelled-and-diverted': async (app) => {
    await app.sendScenario('POST', 'arrival', { isDiverted: true });
    await focusDeparture(app, { isCancelled: true }, 'Cancelled');
    await pinFlight(app, 'KL1002');
  },
  arrival: async (app) => {
    await app.sendScenario('POST', 'arrival', { delayMin: 25 });
    await focusFlight(app, 'KL1002', /^Lands in/);
    await selectBoard(app, 'Next arrivals');
  },
  'off-block-and-landed': async (app) => {
    await focusFlight(app, 'KL1017', 'Time to TOBT');
    await pinFlight(app, 'KL1002');
    await app.sendScenario('POST', 'departure', { isOffBlock: true });
    await app.sendScenario('POST', 'arrival', { phase: 'landed' });
    await openBoards(app, 'Landed at');
  },
  departed: (app) => openTab(app, 'Departed', / Departed/),
  arrived: (app) => openTab(app, 'Arrived', / Landed/),
  search: async (app) => {
    await app.open('/boards');
    await searchBoard(app, 'dl 94');
    await expect(getFlightRow(app, 'KL1002')).toBeVisible();
  },
  'no-search-result': async (app) => {
    await app.open('/boards');
    await searchBoard(app, 'Atlantis');
    await expect(app.getText('No matching flights')).toBeVisible();
  },
  empty: async (app) => {
    await app.sendScenario('POST', 'sources', { board: 'empty' });
    await openBoards(app, 'No upcoming flights');
  },
  'not-available': async (app) => {
    await app.sendScenario('POST', 'sources', { board: 'off' });
    await openBoards(app, 'Boards not available');
  },
  stale: async (app) => {
    await app.sendScenario('PUT', 'feeds/board', { isFailing: true });
    await focusFlight(app, 'KL1017', 'Time to TOBT');
  },
  offline: async (app) => {
    await app.goOffline();
    await openBoards(app, 'You’re offline');
  },
  narrow: async (app) => {
    await setNarrowWindow(app.page);
    await setWindowHeight(app.page, 900);
    await focusDeparture(app, { tobtInMin: -1, delayMin: 20 }, 'Waiting for TSAT');
  },
  'large-text': async (app) => {
    await setLargeText(app.page);
    await setWindowHeight(app.page, 1500);
    await focusDeparture(app, { tobtInMin: 25 }, 'Time to TOBT');
  },
});
