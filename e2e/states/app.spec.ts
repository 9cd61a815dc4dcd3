import { expect } from '../support/fixtures';
import { defineScreenStates, setLargeText, setNarrowWindow, setWindowHeight } from '../support/screenStates';

defineScreenStates('welcome', {
  'first-use': async (app) => {
    await app.page.goto('/');
    await expect(app.getButton('I understand')).toBeVisible();
  },
  'large-text': async (app) => {
    await setLargeText(app.page);
    await app.page.goto('/');
    await expect(app.getButton('I understand')).toBeVisible();
  },
  'damaged-storage': async (app) => {
    await app.page.addInitScript(() => localStorage.setItem('settings', '{"version":1,"da'));
    await app.page.goto('/');
    await expect(app.getText('Some saved data was damaged')).toBeVisible();
  },
});

defineScreenStates('settings', {
  loaded: async (app) => {
    await setWindowHeight(app.page, 1650);
    await app.open('/settings');
    await expect(app.getButton('Erase all data')).toBeVisible();
  },
  narrow: async (app) => {
    await setNarrowWindow(app.page);
    await app.open('/settings');
    await expect(app.getText('Speed')).toBeVisible();
  },
  'large-text': async (app) => {
    await setLargeText(app.page);
    await setWindowHeight(app.page, 1650);
    await app.open('/settings');
    await expect(app.getText('Speed')).toBeVisible();
  },
  erase: async (app) => {
    await app.open('/settings');
    await app.getButton('Erase all data').click();
    await expect(app.getButton('Erase everything')).toBeVisible();
  },
});

defineScreenStates('about', {
  'data-sources': async (app) => {
    await app.open('/data-sources');
    await expect(app.getText('FAA, via atis.info')).toBeVisible();
  },
  disclaimer: async (app) => {
    await app.open('/disclaimer');
    await expect(app.getText('Use official sources before you fly')).toBeVisible();
  },
  privacy: async (app) => {
    await app.open('/privacy');
    await expect(app.getText('Google Maps')).toBeVisible();
  },
  licences: async (app) => {
    await app.open('/licences');
    await expect(app.getText('axios')).toBeVisible();
  },
  'licence-text': async (app) => {
    await app.open('/licences');
    await app.getText('axios').click();
    await expect(app.getText(/Permission is hereby granted/)).toBeVisible();
  },
});
