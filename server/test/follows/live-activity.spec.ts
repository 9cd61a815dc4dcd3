import { describe, expect, it } from 'vitest';
import { followCardSchema } from '../../src/follows/cards/card.schema.js';
import { acceptPush, type ApnsRequest, rejectPush } from '../support/apns-server.js';
import { runQuery } from '../support/test-database.js';
import {
  ACTIVITY_TOKEN,
  buildFollow,
  freezeClock,
  listAlertTitles,
  SIMULATED_FLIGHTS,
  START_TOKEN,
  startServer,
  TOKEN,
} from './follows.fixture.js';

const SLOT = { kind: 'slot', key: '2027-01-10-dep-KL1017' };
const FLIGHT = { kind: 'flight', keyType: 'icao24', key: '484a12' };
const NOON_SECONDS = Date.parse('2027-01-10T12:00:00Z') / 1000;
const RENEWED_TOKEN = 'e5'.repeat(80);

function readActivityPush({ token, headers, payload }: ApnsRequest) {
  const { name, props } = payload.aps['content-state'] as { name: string; props: string };
  const card = followCardSchema.parse({ name, props: JSON.parse(props) });
  return { token, priority: headers['apns-priority'], topic: headers['apns-topic'], ...payload.aps, ...card };
}

async function startWithActivity(options: object, activityStartedAt = '2027-01-10T12:00:00Z') {
  const advanceMinutes = freezeClock();
  const server = await startServer(SIMULATED_FLIGHTS);
  const follow = buildFollow(options);
  const registerActivity = (activity: object = {}, overrides: object = {}) => {
    const activities = [{ followId: follow.id, token: ACTIVITY_TOKEN, startedAt: activityStartedAt, ...activity }];
    return server.register([follow], { pushToStartToken: START_TOKEN, activities, ...overrides });
  };
  await registerActivity();

  /** Runs a cycle `minutes` later, and returns the Live Activity pushes that APNs accepted in it. */
  async function runCycleAfter(minutes: number) {
    const earlierCount = server.apns.accepted.length;
    advanceMinutes(minutes);
    await server.runCycle();
    return server.apns.accepted
      .slice(earlierCount)
      .filter(({ token }) => token !== TOKEN)
      .map(readActivityPush);
  }
  return { ...server, registerActivity, runCycleAfter };
}

describe('a Live Activity', () => {
  it('gets its card in the form that expo-widgets decodes', async () => {
    const { runCycleAfter } = await startWithActivity(FLIGHT);

    expect(await runCycleAfter(0)).toMatchObject([
      {
        token: ACTIVITY_TOKEN,
        topic: 'com.example.rampside.push-type.liveactivity',
        event: 'update',
        timestamp: NOON_SECONDS,
        'stale-date': NOON_SECONDS + 600,
        name: 'FlightCard',
        props: { title: 'KL1002', palette: 'dim' },
      },
    ]);
  });

  it('is pushed at TOBT minus 5 minutes and at TOBT', async () => {
    const { runCycleAfter, changeScenario } = await startWithActivity(SLOT);
    await changeScenario('departure', { tobtInMin: 7 });
    await runCycleAfter(0);

    const urgentCountdowns = [];
    for (let minute = 1; minute <= 7; minute += 1) {
      const [push] = await runCycleAfter(1);
      if (push?.priority === '10' && push.name === 'SlotCard') urgentCountdowns.push([minute, push.props.countdown]);
    }

    expect(urgentCountdowns).toEqual([
      [2, 'red'],
      [7, 'late'],
    ]);
  });

  it('is refreshed at low priority every third minute while nothing changes', async () => {
    const { runCycleAfter } = await startWithActivity(SLOT);
    await runCycleAfter(0);

    expect([await runCycleAfter(1), await runCycleAfter(1), await runCycleAfter(1)]).toMatchObject([
      [],
      [],
      [{ priority: '5' }],
    ]);
  });

  it('is pushed again after the theme changes', async () => {
    const { runCycleAfter, registerActivity } = await startWithActivity(SLOT);
    await runCycleAfter(0);

    await registerActivity({}, { palette: 'bright' });

    expect(await runCycleAfter(1)).toMatchObject([{ props: { palette: 'bright' } }]);
  });

  it('is pushed to its new token after a rotation', async () => {
    const { runCycleAfter, registerActivity } = await startWithActivity(SLOT);
    await runCycleAfter(0);

    await registerActivity({ token: RENEWED_TOKEN });

    expect(await runCycleAfter(1)).toMatchObject([{ token: RENEWED_TOKEN }]);
  });

  it('is not pushed for a bell alone', async () => {
    const { runCycleAfter } = await startWithActivity({ ...SLOT, showCard: false });

    expect(await runCycleAfter(0)).toEqual([]);
  });

  it('is ended once, with the final card, although the first attempt fails', async () => {
    const { runCycleAfter, changeScenario, apns } = await startWithActivity(FLIGHT);
    await runCycleAfter(0);
    await changeScenario('arrival', { phase: 'landed' });
    apns.respond = rejectPush(503, 'ServiceUnavailable');
    await runCycleAfter(1);

    apns.respond = acceptPush;

    expect([await runCycleAfter(1), await runCycleAfter(5)]).toMatchObject([
      [{ event: 'end', props: { status: 'landed' } }],
      [],
    ]);
  });

  it('loses only its own token when APNs reports it dead', async () => {
    const { runCycleAfter, apns, databaseUrl } = await startWithActivity(FLIGHT);
    apns.respond = rejectPush(410, 'ExpiredToken');

    await runCycleAfter(0);

    expect(await runQuery(databaseUrl, 'select activity_token from follow')).toEqual([{ activity_token: null }]);
  });
});

describe('a Live Activity near its 8-hour limit', () => {
  const STARTED_AT = '2027-01-10T04:05:00Z';

  it('is replaced by push-to-start', async () => {
    const { runCycleAfter } = await startWithActivity(FLIGHT, STARTED_AT);

    expect(await runCycleAfter(0)).toMatchObject([
      {
        token: START_TOKEN,
        event: 'start',
        'attributes-type': 'LiveActivityAttributes',
        attributes: {},
        'input-push-token': 1,
        alert: { title: 'Still following KL1002' },
      },
      { token: ACTIVITY_TOKEN, event: 'end', 'dismissal-date': NOON_SECONDS },
    ]);
  });

  it('is not replaced twice when the app still registers the old one', async () => {
    const { runCycleAfter, registerActivity } = await startWithActivity(FLIGHT, STARTED_AT);
    await runCycleAfter(0);

    await registerActivity();

    expect(await runCycleAfter(1)).toEqual([]);
  });

  it('continues with the token of its replacement', async () => {
    const { runCycleAfter, registerActivity } = await startWithActivity(FLIGHT, STARTED_AT);
    await runCycleAfter(0);

    await registerActivity({ token: RENEWED_TOKEN, startedAt: '2027-01-10T12:00:03Z' });

    expect(await runCycleAfter(1)).toMatchObject([{ token: RENEWED_TOKEN, event: 'update' }]);
  });

  it('still gets the landing notification when the app never registers the replacement', async () => {
    const { runCycleAfter, changeScenario, apns } = await startWithActivity(FLIGHT, STARTED_AT);
    await runCycleAfter(0);

    await changeScenario('arrival', { phase: 'landed' });
    await runCycleAfter(1);

    expect(listAlertTitles(apns)).toEqual(['KL1002 has landed']);
  });
});
