import { describe, expect, it } from 'vitest';
import { SimulatedWeatherModule } from '../../dev/weather/simulated-weather.module.js';
import { buildFollow, buildLateFollow, freezeClock, SIMULATED_FLIGHTS, startReplica } from './follows.fixture.js';

/** Starts a server without a database, and returns a poll that keeps the follow's state as the app does. */
async function startPolling(options: object) {
  const advanceMinutes = freezeClock();
  const replica = await startReplica({}, { ...SIMULATED_FLIGHTS, weather: SimulatedWeatherModule });
  const follow = { ...buildFollow(options), state: null };
  async function pollStatus() {
    const status = await replica.getStatus(follow);
    follow.state = status.state;
    advanceMinutes(1);
    return status;
  }
  return { ...replica, pollStatus };
}

describe('POST /follows/status', () => {
  it.each([
    ['icao24', ' 484A12 ', 'KL1002'],
    ['flightNumber', 'kl 1002', 'KL1002'],
    ['flightNumber', 'DL-9402', 'DL9402'],
  ])('finds the aircraft of the %s "%s"', async (keyType, key, title) => {
    const { pollStatus } = await startPolling({ kind: 'flight', keyType, key });

    expect(await pollStatus()).toMatchObject({
      aircraft: { icao24: '484a12', registration: 'PH-BXA' },
      card: { name: 'FlightCard', props: { title, status: 'airborne', origin: 'LHR', destination: 'AMS' } },
    });
  });

  it('follows a flight number from before it transmits to its landing', async () => {
    const { pollStatus, changeScenario } = await startPolling({
      kind: 'flight',
      keyType: 'flightNumber',
      key: 'KL1002',
      notifyDelay: false,
    });
    await changeScenario('arrival', { phase: 'scheduled' }, 'PUT');

    const statuses = [await pollStatus()];
    for (const phase of ['climb', 'cruise', 'landed']) {
      await changeScenario('arrival', { phase });
      statuses.push(await pollStatus());
    }

    expect(statuses.map(({ card, notification }) => [card.props.status, notification?.kind])).toEqual([
      ['waiting', undefined],
      ['airborne', 'takeoff'],
      ['airborne', undefined],
      ['landed', 'landing'],
    ]);
  });

  it('waits with the times of the board for a departure that is at the gate', async () => {
    const { pollStatus } = await startPolling({ kind: 'flight', keyType: 'flightNumber', key: 'KL1017' });

    expect((await pollStatus()).card.props).toMatchObject({ status: 'waiting', origin: 'AMS', gate: 'D24' });
  });

  it('returns one notification for a delay that also moves TOBT', async () => {
    const { pollStatus, changeScenario } = await startPolling({ kind: 'slot', key: '2027-01-10-dep-KL1017' });
    await pollStatus();

    await changeScenario('departure', { delayMin: 20, tobtShiftMin: 20 });

    expect([await pollStatus(), await pollStatus()]).toMatchObject([
      { notification: { title: 'KL1017 is delayed 20 min' } },
      { notification: null },
    ]);
  });

  it('notifies the new letter of an airport', async () => {
    const { pollStatus, changeScenario } = await startPolling({ kind: 'airport', key: 'kjfk', notifyEachLetter: true });
    await pollStatus();

    await changeScenario('weather/KJFK/next-letter');

    expect((await pollStatus()).notification).toMatchObject({
      body: expect.stringContaining('Information L is current.'),
      link: 'rampside://airport/KJFK',
    });
  });

  it('answers with a waiting card while every feed is off', async () => {
    const { getStatus } = await startReplica({});

    expect(await getStatus(buildLateFollow())).toMatchObject({
      card: { props: { status: 'waiting' } },
      notification: null,
    });
  });
});
