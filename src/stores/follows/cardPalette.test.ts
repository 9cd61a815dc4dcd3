import { Appearance } from 'react-native';
import { updateSettings } from '../settingsStore';
import { getCardPalette } from './cardPalette';

it.each([
  ['system', 'dark', 'dim'],
  ['system', 'light', 'system'],
  ['bright', 'dark', 'bright'],
  ['dim', 'light', 'dim'],
])('maps the %s theme on a %s phone to %s', (theme, colorScheme, expectedPalette) => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(colorScheme);
  updateSettings({ theme });

  expect(getCardPalette()).toBe(expectedPalette);
});
