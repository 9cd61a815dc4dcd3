import { screen } from '@testing-library/react-native';
import { getAirportSubject } from '@/lib/follows/subjects';
import { findEntry, getEntries, updateEntry } from '@/stores/follows/followStore';
import { syncFollows } from '@/stores/follows/followSync';
import { seedFollow } from '../../../test/builders/follows';
import { createFollowsServer } from '../../../test/createFollowsServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ActiveFollows } from './ActiveFollows';

async function seedSyncedFlight() {
  const id = seedFollow({ showCard: true });
  await syncFollows(createFollowsServer().services);
  return id;
}

it('shows the route, phase and arrival of a flight', async () => {
  await seedSyncedFlight();
  await renderScreen(<ActiveFollows />);
  const name = 'Following KL1002, LHR to AMS, Descent, Lands in about 12 min · On time';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('shows the age of an old card in place of its details', async () => {
  const id = await seedSyncedFlight();
  const { card } = findEntry(id);
  updateEntry(id, { card: { ...card, props: { ...card.props, updatedAtMs: Date.now() - 20 * 60_000 } } });
  await renderScreen(<ActiveFollows />);
  expect(screen.getByText(/^Last updated \d+ min ago$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Lands in/)).toBeNull();
});

it('opens the map at the last known position', async () => {
  await seedSyncedFlight();
  const { navigation } = await renderScreen(<ActiveFollows />);
  await pressButton(/^Following KL1002/);
  expect(navigation.getCurrentRoute().params).toMatchObject({
    screen: 'Map',
    params: { icao24: '484a12', lat: 52.1, lon: 3.9, seenAt: '2027-01-10T13:00:00Z' },
  });
});

it('opens a followed airport', async () => {
  seedFollow({}, getAirportSubject('EHAM'));
  const { navigation } = await renderScreen(<ActiveFollows />);
  await pressButton(/^Following EHAM/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AirportDetail', params: { icao: 'EHAM' } });
});

it('restores a stopped follow with its state on Undo', async () => {
  const id = await seedSyncedFlight();
  await renderScreen(<ActiveFollows />);
  await pressButton('Stop following KL1002');
  expect(getEntries()).toEqual([]);
  await pressButton('Undo');
  expect(findEntry(id).follow.state.value).toBe('1');
});

it('shows three of many follows until the list is expanded', async () => {
  for (const icao of ['EHAM', 'EGLL', 'KJFK', 'VHHH', 'CYYZ']) seedFollow({}, getAirportSubject(icao));
  await renderScreen(<ActiveFollows />);
  expect(screen.getAllByRole('button', { name: /^Following/ })).toHaveLength(3);
  await pressButton('Show all 5');
  expect(screen.getAllByRole('button', { name: /^Following/ })).toHaveLength(5);
});
