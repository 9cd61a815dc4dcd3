import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';
import { range } from 'es-toolkit';
import type { SlotFlight } from '@/services/api/generated';
import { addFocusFlight } from '@/stores/focusStore';
import { PALETTES } from '@/theme/colors';
import { buildSlotFlight } from '../../test/builders/boards';
import { buildAircraftPosition } from '../../test/builders/traffic';
import { createTestApi, TestResponse, type TestRoutes } from '../../test/createTestApi';
import { renderScreen } from '../../test/renderScreen';
import { BoardsScreen } from './BoardsScreen';

const BOARD_ROUTE = 'GET /schiphol/boards';
const SLOT = { tobt: '2027-01-10T13:04:00Z', tsat: '2027-01-10T13:11:00Z', stand: 'D24', runway: '24' };

/** Like the server, returns slot times only for the flights that the request names. */
function serveBoards(flightsByTab: Record<string, SlotFlight[]>, slotTimes: Partial<SlotFlight> = SLOT) {
  return ({ params }: AxiosRequestConfig) =>
    (flightsByTab[params.tab] ?? []).map((flight) =>
      params.flightIds?.includes(flight.id) ? { ...flight, ...slotTimes, focus: true } : flight,
    );
}

async function renderBoards(reply: unknown, { windowWidth = 390, routes = {} as TestRoutes } = {}) {
  routes[BOARD_ROUTE] = reply;
  const { navigation } = await renderScreen(<BoardsScreen />, {
    services: { api: createTestApi(routes) },
    windowWidth,
  });
  await advanceTime(0);
  return { navigation, routes };
}

function renderFocusFlight(overrides: Partial<SlotFlight> = {}, slotTimes: Partial<SlotFlight> = SLOT) {
  const flight = buildSlotFlight(overrides);
  addFocusFlight(flight);
  return renderBoards(serveBoards({ focus: [flight] }, slotTimes));
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressControl = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function searchBoard(query: string) {
  await pressControl('button', 'Search flights');
  await fireEvent.changeText(screen.getByPlaceholderText('Flight, city or registration'), query);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T13:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('rows', () => {
  it('strikes through the old time of a delayed flight', async () => {
    await renderBoards([buildSlotFlight({ status: 'delayed', estimated: '2027-01-10T13:30:00Z' })]);

    expect(await screen.findByRole('button', { name: /14:30.*KL1017 London.*Delayed 25 min.*D24/ })).toBeOnTheScreen();
    expect(screen.getByText('14:05')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('shows the belt on the Arrived tab', async () => {
    await renderBoards(serveBoards({ arrived: [buildSlotFlight({ direction: 'arr', status: 'landed', belt: '15' })] }));

    await pressControl('radio', 'Arrived');

    expect(await screen.findByRole('button', { name: /London.*Landed.*Belt.?15/ })).toBeOnTheScreen();
  });

  it('switches from upcoming departures to upcoming arrivals', async () => {
    await renderBoards([buildSlotFlight(), buildSlotFlight({ flightNo: 'KL1002', direction: 'arr' })]);

    await pressControl('radio', 'Next arrivals');

    expect(screen.getAllByRole('button', { name: /^Pin / })).toEqual([
      screen.getByRole('button', { name: 'Pin KL1002' }),
    ]);
  });

  it('opens a visible aircraft on the map', async () => {
    const { navigation } = await renderBoards([buildSlotFlight()], {
      routes: { 'GET /aircraft': [buildAircraftPosition()] },
    });

    await pressControl('button', /KL1017 London/);
    await advanceTime(0);

    expect(navigation.getCurrentRoute()?.params).toMatchObject({ screen: 'Map', params: { icao24: '484a12' } });
  });

  it.each([
    ['not visible', [], 'KL1017 is not currently visible on the map'],
    ['not looked up', new TestResponse(503), /Couldn’t look up KL1017/],
  ])('says so when the aircraft is %s', async (_, reply, expectedText) => {
    await renderBoards([buildSlotFlight()], { routes: { 'GET /aircraft': reply } });

    await pressControl('button', /KL1017 London/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds the last of 1,500 flights', async () => {
    await renderBoards(range(1500).map((index) => buildSlotFlight({ flightNo: `KL${1000 + index}` })));

    await searchBoard('kl 2499');

    expect(await screen.findByRole('button', { name: 'Pin KL2499' })).toBeOnTheScreen();
  });

  it('carries a search without a result over to another board', async () => {
    const landed = buildSlotFlight({ flightNo: 'KL1002', direction: 'arr', status: 'landed' });
    await renderBoards(serveBoards({ focus: [buildSlotFlight()], arrived: [landed] }));
    await searchBoard('KL1002');

    await pressControl('button', 'Search arrived flights');

    expect(await screen.findByRole('button', { name: 'Pin KL1002' })).toBeOnTheScreen();
  });
});

describe('focus cards', () => {
  it('starts a red countdown when a flight 4 minutes from TOBT is pinned', async () => {
    await renderBoards(serveBoards({ focus: [buildSlotFlight()] }));

    await pressControl('button', 'Pin KL1017');

    expect(await screen.findByRole('timer')).toHaveStyle({ color: PALETTES.bright.urgent });
  });

  it('ticks every second', async () => {
    await renderFocusFlight();

    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:03:57');
  });

  it('changes only the countdown text on a tick', async () => {
    await renderFocusFlight();
    await advanceTime(1000);
    const getTitleProps = () => screen.getByText('KL1017').props;
    const propsBeforeTick = getTitleProps();

    await advanceTime(1000);

    expect(getTitleProps()).toBe(propsBeforeTick);
  });

  it('is right after time has passed without ticks, as in the background', async () => {
    await renderFocusFlight();
    jest.setSystemTime(Date.parse('2027-01-10T13:06:29Z'));

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('+02:30 late');
  });

  it("counts by the server's clock when the phone's is wrong", async () => {
    const flight = buildSlotFlight({ ...SLOT, focus: true });
    addFocusFlight(flight);
    await renderBoards(new TestResponse(200, [flight], { date: 'Sun, 10 Jan 2027 12:50:00 GMT' }));

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:13:59');
  });

  it('switches slot times to UTC', async () => {
    await renderFocusFlight();

    await pressControl('switch', 'UTC');

    expect(screen.getByText('Start-up window 13:06Z–13:16Z')).toBeOnTheScreen();
  });

  it('says "No TOBT yet" although there is a public estimate', async () => {
    await renderFocusFlight({ estimated: '2027-01-10T13:30:00Z' }, {});

    expect(await screen.findByText('No TOBT yet')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Cancelled'],
    ['diverted', 'Diverted'],
    ['departed', 'Off-block at'],
  ] as const)('has no countdown once the flight is %s', async (status, expectedLabel) => {
    await renderFocusFlight({ status, actual: status === 'departed' ? '2027-01-10T12:59:00Z' : null });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('restores an unpinned flight with Undo', async () => {
    await renderFocusFlight();
    await pressControl('button', 'Unpin KL1017');

    await pressControl('button', 'Undo');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });

  it('stays beside the Departed tab on a tablet', async () => {
    addFocusFlight(buildSlotFlight());
    await renderBoards(serveBoards({ focus: [buildSlotFlight()] }), { windowWidth: 1024 });

    await pressControl('radio', 'Departed');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it.each([
    ['no focus flight', [buildSlotFlight()], 'No focus flight yet'],
    ['an empty board', [], 'No upcoming flights'],
    ['a server without the board', new TestResponse(501), 'Boards not available'],
    ['a failure without a list', new TestResponse(503), 'Couldn’t load the board'],
    ['a reply of the wrong shape', [{ flight: 7 }], 'Couldn’t load the board'],
    ['no connection', undefined, 'You’re offline'],
    ["a failure of the server's poll", [buildSlotFlight({ isStale: true })], 'stale'],
    ['an old list', [buildSlotFlight({ fetchedAt: '2027-01-10T12:50:00Z' })], 'stale'],
  ])('reports %s', async (_, reply, expectedText) => {
    await renderBoards(reply);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the last list with the stale tag when a poll fails', async () => {
    const { routes } = await renderBoards([buildSlotFlight()]);
    routes[BOARD_ROUTE] = new TestResponse(503);

    await advanceTime(30_000);

    expect(await screen.findByText('stale')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pin KL1017' })).toBeOnTheScreen();
  });

  it('loads the board on Retry', async () => {
    const { routes } = await renderBoards(new TestResponse(503));
    routes[BOARD_ROUTE] = [buildSlotFlight()];

    await pressControl('button', 'Retry');

    expect(await screen.findByRole('button', { name: 'Pin KL1017' })).toBeOnTheScreen();
  });
});
