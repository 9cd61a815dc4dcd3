import { screen, userEvent } from '@testing-library/react-native';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { renderScreen } from '../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

it('draws in the dim palette once Dim is chosen', async () => {
  await renderScreen(<SettingsScreen />);
  await userEvent.press(screen.getByRole('radio', { name: 'Dim' }));
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F2F5' });
});

it.each([
  ['km/h', { speedUnit: 'kmh' }],
  ['m', { altUnit: 'm' }],
  ['inHg', { pressureUnit: 'inhg' }],
  ['SM', { visibilityUnit: 'sm' }],
])('stores the unit %s', async (name, expected) => {
  await renderScreen(<SettingsScreen />);
  await userEvent.press(screen.getByRole('radio', { name }));
  expect(useSettingsStore.getState()).toMatchObject(expected);
});

it('stops the traffic radius at 250 NM', async () => {
  updateSettings({ mapRadiusNm: 225 });
  await renderScreen(<SettingsScreen />);
  await userEvent.press(screen.getByRole('button', { name: 'Increase traffic radius' }));
  expect(screen.getByRole('button', { name: 'Increase traffic radius' })).toBeDisabled();
});

it('erases nothing before confirmation', async () => {
  updateSettings({ theme: 'dim' });
  await renderScreen(<SettingsScreen />);
  await userEvent.press(screen.getByRole('button', { name: 'Erase all data' }));
  expect(useSettingsStore.getState().theme).toBe('dim');
});
