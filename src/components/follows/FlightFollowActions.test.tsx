import { act, screen } from '@testing-library/react-native';
import { getAirportSubject } from '@/lib/follows/subjects';
import { getEntries, setDefaultThreshold } from '@/stores/follows/followStore';
import { syncFollows } from '@/stores/follows/followSync';
import { getAirframes } from '@/stores/history/airframeStore';
import { buildSlotFlight } from '../../../test/builders/boards';
import { seedFollow } from '../../../test/builders/follows';
import { buildAircraftDetail, buildFlightRoute } from '../../../test/builders/traffic';
import { createFollowsServer } from '../../../test/createFollowsServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { FlightFollowActions } from './FlightFollowActions';

const ROUTE = buildFlightRoute({ eta: '2027-01-10T13:19:00Z' });

async function renderActions(detailOverrides = {}, permission = 'undetermined') {
  const { server, services } = createFollowsServer(permission);
  const detail = buildAircraftDetail(detailOverrides);
  await renderScreen(<FlightFollowActions position={detail.position} detail={detail} />, { services });
  return { server, services };
}

it('follows with a card and without delay notifications', async () => {
  await renderActions();
  await pressButton('Follow');
  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
  expect(getEntries()).toMatchObject([{ follow: { key: '484a12', showCard: true, notifyDelay: false } }]);
});

it('adds a followed aircraft to History', async () => {
  await renderActions();
  await pressButton('Follow');
  expect(getAirframes()).toMatchObject([{ registration: 'PH-BXA' }]);
});

it('keeps the bell when the card is stopped', async () => {
  seedFollow({ showCard: true, notifyDelay: true });
  await renderActions();
  await pressButton('Following');
  expect(getEntries()).toMatchObject([{ follow: { showCard: false, notifyDelay: true } }]);
});

it('asks for the permission at the first bell, not before', async () => {
  const { services } = await renderActions({ route: ROUTE });
  await pressButton('Notify on delay');
  expect(await services.notifications.getPermission()).toBe('undetermined');
  await pressButton('Notify me');
  expect(await services.notifications.getPermission()).toBe('granted');
});

it('prefills the reference arrival with the estimate', async () => {
  await renderActions({ route: ROUTE });
  await pressButton('Notify on delay');
  await pressButton('Notify me');
  expect(getEntries()[0].follow).toMatchObject({ referenceArrivalAt: '2027-01-10T13:19:00Z', delayThresholdMin: 15 });
});

it('steps the reference arrival to a multiple of five minutes', async () => {
  await renderActions({ route: ROUTE });
  await pressButton('Notify on delay');
  await pressButton('Decrease arrival time');
  await pressButton('Notify me');
  expect(getEntries()[0].follow.referenceArrivalAt).toBe('2027-01-10T13:15:00.000Z');
});

it('changes the threshold from the default in Settings', async () => {
  setDefaultThreshold(30);
  await renderActions({ route: ROUTE });
  await pressButton('Notify on delay');
  await pressButton('Increase delay threshold');
  await pressButton('Notify me');
  expect(getEntries()[0].follow.delayThresholdMin).toBe(35);
});

it('measures a Schiphol arrival against the board', async () => {
  await renderActions({ route: ROUTE, boardFlight: buildSlotFlight({ direction: 'arr' }) });
  await pressButton('Notify on delay');
  expect(await screen.findByText(/scheduled for 14:05 on the Schiphol board/)).toBeOnTheScreen();
});

it('asks for the arrival time of a flight that has left Schiphol', async () => {
  await renderActions({ route: ROUTE, boardFlight: buildSlotFlight({ direction: 'dep' }) });
  await pressButton('Notify on delay');
  expect(await screen.findByText('Due to land')).toBeOnTheScreen();
});

it('explains what is possible without a route', async () => {
  await renderActions();
  await pressButton('Notify on delay');
  expect(await screen.findByText(/Only takeoff and landing notifications are possible/)).toBeOnTheScreen();
});

it('removes a bell alone when it is turned off', async () => {
  seedFollow({ notifyDelay: true });
  await renderActions();
  await pressButton('Alerts on');
  await pressButton('Turn off');
  expect(getEntries()).toEqual([]);
});

it('links to the system settings when the permission is denied', async () => {
  const { services } = await renderActions({}, 'denied');
  const openSystemSettings = jest.spyOn(services.notifications, 'openSystemSettings');
  await pressButton('Follow');
  await pressButton('Open Settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('says that alerts may be late when registration is refused', async () => {
  const { server, services } = await renderActions();
  server.pushMode = 'refused';
  await pressButton('Follow');
  await act(() => syncFollows(services));
  expect(screen.getByText('Alerts may be late')).toBeOnTheScreen();
});

it('refuses a 51st follow and says why', async () => {
  for (let index = 10; index < 60; index++) seedFollow({}, getAirportSubject(`KA${index}`));
  await renderActions();
  await pressButton('Follow');
  expect(await screen.findByText(/limit of 50 follows/)).toBeOnTheScreen();
  expect(getEntries()).toHaveLength(50);
});
