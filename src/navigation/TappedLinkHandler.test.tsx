import { randomUUID } from 'node:crypto';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { updateSettings } from '@/stores/settingsStore';
import { App } from '../../App';
import { buildNotification } from '../../test/builders/follows';
import { createFollowsServer } from '../../test/createFollowsServer';

const notification = buildNotification(randomUUID(), { link: 'rampside://map?icao24=484a12&lat=52.1&lon=3.9' });
let services;

beforeEach(() => {
  const followsServer = createFollowsServer();
  followsServer.server.goOffline();
  services = followsServer.services;
  services.notifications.deliver({ notification });
});

const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true }, { timeout: 20_000 });

it('opens the link of a tapped notification', async () => {
  updateSettings({ hasAcknowledgedDisclaimer: true });
  await render(<App services={services} />);
  await findSelectedTab('Airports');
  await act(() => services.notifications.press(notification.id));
  expect(await findSelectedTab('Map')).toBeOnTheScreen();
});

it('opens the link that launched the app only after the disclaimer', async () => {
  services.notifications.press(notification.id);
  await render(<App services={services} />);
  const acknowledgeButton = await screen.findByRole('button', { name: 'I understand' });
  expect(screen.queryByRole('tab')).toBeNull();
  await userEvent.press(acknowledgeButton);
  expect(await findSelectedTab('Map')).toBeOnTheScreen();
});
