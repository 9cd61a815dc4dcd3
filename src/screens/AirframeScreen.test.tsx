import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DAY_MS } from '@/lib/format/time';
import { createEmptyDay } from '@/lib/history/legDay';
import { writeLegDay } from '@/services/storage/legDayStorage';
import { insertAirframe } from '@/stores/history/airframeStore';
import {
  buildAirframe,
  buildLeg,
  buildLegInFlight,
  buildTrafficSource,
  HISTORY_NOW_MS,
} from '../../test/builders/history';
import { createTestApi, TestResponse } from '../../test/createTestApi';
import { renderScreen } from '../../test/renderScreen';
import { AirframeScreen } from './AirframeScreen';

const DELETE_EVENT = { nativeEvent: { actionName: 'delete' } };

const getLegCard = () => screen.getByRole('button', { name: /KLM1002/ });
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

/** `legsReply` is a reply of `createTestApi`; undefined is offline. */
async function renderAirframe(legsReply: unknown, { airframe = buildAirframe(), historyDays = 0 } = {}) {
  insertAirframe(airframe);
  const api = createTestApi({
    'GET /traffic/source': buildTrafficSource(historyDays),
    'GET /aircraft/484a12/legs': legsReply,
  });
  const route = { key: 'Airframe', name: 'Airframe', params: { icao24: '484a12' } } as const;
  const result = await renderScreen(<AirframeScreen route={route} />, { services: { api } });
  await flushUpdates();
  await flushUpdates();
  return result;
}

async function renderStoredLegOffline() {
  await writeLegDay('484a12', { ...createEmptyDay('2027-01-10'), legs: [buildLegInFlight('10:00', '10:20')] });
  await renderAirframe(undefined, { airframe: buildAirframe({ refreshedAtMs: Date.parse('2027-01-10T10:20:00Z') }) });
}

/** Replies with a leg on 2 January, and with none on other days. */
function replyWithEarlierLeg({ params }: { params?: { date: string } }) {
  return params?.date === '2027-01-02' ? [buildLeg('01-02 10:00', '01-02 10:45')] : [];
}

beforeEach(() => jest.useFakeTimers({ now: HISTORY_NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('AirframeScreen', () => {
  it('shows a leg with its airports, local times, duration and phases', async () => {
    await renderAirframe([buildLeg()]);
    expect(getLegCard()).toHaveTextContent('KLM100245 minEGLLEHAMLondonOff 10:00AmsterdamOn 11:45Takeoff · Landed');
  });

  it('totals a day', async () => {
    await renderAirframe([buildLeg('07:00', '08:00'), buildLeg()]);
    expect(screen.getByText('1 h 45 min')).toBeOnTheScreen();
    expect(screen.getByText('400 NM')).toBeOnTheScreen();
  });

  it('marks a landing that was not seen', async () => {
    await renderAirframe([buildLeg('10:00', '10:45', { state: 'probablyLanded', isOnAtEstimated: true })]);
    expect(getLegCard()).toHaveTextContent(/On about 11:45.*Probably landed/);
  });

  it('completes a leg in flight at the next poll', async () => {
    const legs = [buildLegInFlight('12:15', '13:00')];
    await renderAirframe(legs);
    expect(getLegCard()).toHaveTextContent(/In flight/);

    legs[0] = buildLeg('12:15', '13:01');
    await act(() => jest.advanceTimersByTimeAsync(61_000));
    expect(getLegCard()).toHaveTextContent(/On 14:01/);
  });

  it('shows the age of the stored legs while offline', async () => {
    await renderStoredLegOffline();
    expect(screen.getByText('Offline – updated 2 h 40 min ago')).toBeOnTheScreen();
  });

  it('no longer shows an old stored leg as in flight', async () => {
    await renderStoredLegOffline();
    expect(getLegCard()).toHaveTextContent(/Not updated/);
  });

  it('shows a failure instead of an empty history', async () => {
    await renderAirframe(new TestResponse(503));
    expect(screen.getByText('Couldn’t load flights')).toBeOnTheScreen();
  });

  it('names the days since it was added that the provider no longer has', async () => {
    await renderAirframe([], { airframe: buildAirframe({ addedAtMs: HISTORY_NOW_MS - 5 * DAY_MS }), historyDays: 2 });
    expect(screen.getByText(/^5 Jan – 7 Jan: flights may be missing/)).toBeOnTheScreen();
  });

  it('loads days beyond the first week on request', async () => {
    await renderAirframe(replyWithEarlierLeg, { historyDays: 30 });
    await userEvent.press(screen.getByRole('button', { name: 'Load earlier days' }));
    expect(await screen.findByText('Saturday 2 January · local times')).toBeOnTheScreen();
  });

  it('deletes a leg by its accessibility action', async () => {
    await renderAirframe([buildLeg()]);
    await fireEvent(getLegCard(), 'accessibilityAction', DELETE_EVENT);
    expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  });

  it('deletes only the legs of a day by its accessibility action', async () => {
    await renderAirframe([
      buildLeg('01-09 14:00', '01-09 15:00', { callsign: 'KLM1001', distanceNm: 300 }),
      buildLeg(),
    ]);
    await fireEvent(screen.getAllByRole('group', { name: /300 NM/ })[0]!, 'accessibilityAction', DELETE_EVENT);
    await flushUpdates();
    expect(screen.queryByText('KLM1001')).not.toBeOnTheScreen();
    expect(getLegCard()).toBeOnTheScreen();
  });

  it('opens the track of a leg', async () => {
    const { navigation } = await renderAirframe([buildLeg()]);
    await userEvent.press(getLegCard());
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LegTrack', params: { legId: buildLeg().id } });
  });

  it('opens the map at the last position', async () => {
    const { navigation } = await renderAirframe([buildLeg()]);
    await userEvent.press(screen.getByRole('button', { name: 'Show last position on map' }));
    expect(navigation.getCurrentRoute()?.params).toMatchObject({
      params: { icao24: '484a12', lat: 52.31, lon: 4.76, seenAt: '2027-01-10T10:45:00.000Z' },
    });
  });
});
