import { render, screen, userEvent } from '@testing-library/react-native';
import { updateSettings } from '@/stores/settingsStore';
import { App } from '../../App';
import { createTestServices } from '../../test/createTestServices';

afterEach(() => jest.restoreAllMocks());

function FailingMapSurface() {
  throw new Error('The map failed to render');
}

it('shows no tab before the disclaimer is acknowledged', async () => {
  await render(<App services={createTestServices()} />);
  await screen.findByText('It is not for flight operations, dispatch or legal weather.');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('opens Airports after the disclaimer', async () => {
  await render(<App services={createTestServices()} />);
  await userEvent.press(await screen.findByRole('button', { name: 'I understand' }));
  expect(await screen.findByRole('tab', { name: 'Airports' })).toBeSelected();
});

it('restarts at Airports after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  updateSettings({ hasAcknowledgedDisclaimer: true });
  await render(<App services={createTestServices({ MapSurface: FailingMapSurface })} />);
  await userEvent.press(await screen.findByRole('tab', { name: 'Map' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Restart Rampside' }));
  expect(await screen.findByRole('tab', { name: 'Airports' })).toBeSelected();
});
