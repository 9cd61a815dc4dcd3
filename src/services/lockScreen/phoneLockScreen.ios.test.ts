import { addPushToStartTokenListener } from 'expo-widgets';
import { iosAirportWidget } from '@/widgets/iosAirportWidget';
import {
  buildAirportCard,
  buildFlightCard,
  buildSlotCard,
  getLocalTimeMs,
  OLD_AIRPORT_CARD,
} from '../../../test/builders/cards';
import { ACTIVITY_FACTORIES } from './ios/liveActivities';
import { createPhoneLockScreen } from './phoneLockScreen';

jest.mock('expo-widgets', () => ({
  after: (date) => ({ after: date }),
  addPushToStartTokenListener: jest.fn(),
  createWidget: () => ({ updateTimeline: jest.fn(), setConfigurationParameterEnum: jest.fn() }),
  createLiveActivity: (name) => ({
    activities: [],
    getInstances() {
      return this.activities;
    },
    addStartListener(listener) {
      this.startListener = listener;
    },
    start(props, options) {
      const id = `${name}${this.activities.length}`;
      const activity = {
        props,
        options,
        state: 'active',
        token: null,
        getId: () => id,
        getProps: () => activity.props,
        getState: () => activity.state,
        getPushToken: async () => activity.token,
        update: async (nextProps, nextOptions) => Object.assign(activity, { props: nextProps, options: nextOptions }),
        end: async (dismissal, finalProps = activity.props) =>
          Object.assign(activity, { state: 'ended', dismissal, props: finalProps }),
        addPushTokenListener: (listener) => (activity.tokenListener = listener),
        addStateListener: () => {},
      };
      this.activities.push(activity);
      this.startListener(activity);
      return activity;
    },
  }),
}));

const NOW_MS = getLocalTimeMs('14:07');
const { FlightCard: flights, SlotCard: slots } = ACTIVITY_FACTORIES;
const card = buildFlightCard();
let lockScreen;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  flights.activities = [];
  slots.activities = [];
  lockScreen = createPhoneLockScreen();
});

afterEach(() => jest.restoreAllMocks());

describe('a card', () => {
  it('starts under its name with its stale date and no fixed link', async () => {
    await lockScreen.showCard(buildSlotCard());

    expect(slots.activities.map(({ options }) => options)).toEqual([{ staleDate: new Date(getLocalTimeMs('14:15')) }]);
  });

  it('is updated when it is shown again', async () => {
    await lockScreen.showCard(card);

    await lockScreen.showCard(buildFlightCard({ statusLabel: 'Approach' }));

    expect(flights.activities).toMatchObject([{ props: { statusLabel: 'Approach' } }]);
  });

  it('reports that the system refused it', async () => {
    jest.spyOn(flights, 'start').mockImplementation(() => {
      throw new Error('Live Activities are not supported');
    });

    expect(await lockScreen.showCard(card)).toBe(false);
  });

  it('stays away after the user dismissed it', async () => {
    await lockScreen.showCard(card);
    flights.activities[0].state = 'dismissed';

    await lockScreen.updateCard(card);

    expect(await lockScreen.listCardFollowIds()).toEqual([]);
  });

  it('keeps its final props on screen for 30 minutes', async () => {
    await lockScreen.showCard(card);

    await lockScreen.endCard(buildFlightCard({ statusLabel: 'Landed' }));

    expect(flights.activities).toMatchObject([
      { props: { statusLabel: 'Landed' }, dismissal: { after: new Date(getLocalTimeMs('14:37')) } },
    ]);
  });

  it('is removed without the others', async () => {
    await lockScreen.showCard(card);
    await lockScreen.showCard(buildSlotCard());

    await lockScreen.removeCard(card.props.followId);

    expect(await lockScreen.listCardFollowIds()).toEqual([buildSlotCard().props.followId]);
  });
});

describe('the tokens', () => {
  it('leave out an activity that has no token yet', async () => {
    await lockScreen.showCard(card);

    expect((await lockScreen.getActivityTokens()).activities).toEqual([]);
  });

  it('keep the time at which an activity was first seen', async () => {
    await lockScreen.showCard(card);
    await lockScreen.getActivityTokens();
    flights.activities[0].token = 'aa';
    Date.now.mockReturnValue(NOW_MS + 60_000);

    expect((await lockScreen.getActivityTokens()).activities).toEqual([
      { followId: card.props.followId, token: 'aa', startedAt: new Date(NOW_MS).toISOString() },
    ]);
  });

  it('name the newer activity after a push started a replacement', async () => {
    flights.start(card.props).token = 'aa';
    await lockScreen.getActivityTokens();
    Date.now.mockReturnValue(NOW_MS + 60_000);
    flights.start(card.props).token = 'bb';

    expect((await lockScreen.getActivityTokens()).activities).toMatchObject([{ token: 'bb' }]);
  });

  it('include the push-to-start token', async () => {
    addPushToStartTokenListener.mock.lastCall[0]({ activityPushToStartToken: 'cc' });

    expect((await lockScreen.getActivityTokens()).pushToStartToken).toBe('cc');
  });

  it('report a rotation to subscribers', async () => {
    await lockScreen.showCard(card);
    const listener = jest.fn();
    lockScreen.subscribeToActivityTokens(listener);

    flights.activities[0].tokenListener({ pushToken: 'dd' });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the airport widget', () => {
  const timelines = [
    [
      { startsAtMs: NOW_MS, card: buildAirportCard() },
      { startsAtMs: NOW_MS + 60_000, card: OLD_AIRPORT_CARD },
    ],
    [{ startsAtMs: NOW_MS, card: buildAirportCard({ icao: 'KJFK' }) }],
  ];

  it('gets an entry for the moment at which a report grows old', async () => {
    await lockScreen.setAirports({ palette: 'dim', timelines }, []);

    expect(iosAirportWidget.updateTimeline.mock.lastCall[0]).toMatchObject([
      { date: new Date(NOW_MS), props: { cards: [{ isWindOld: false }, { isWindOld: false }] } },
      { date: new Date(NOW_MS + 60_000), props: { cards: [{ isWindOld: true }, { isWindOld: false }] } },
    ]);
  });

  it('offers the pins in its chooser', async () => {
    await lockScreen.setAirports({ palette: 'dim', timelines }, []);

    const [parameterName, options] = iosAirportWidget.setConfigurationParameterEnum.mock.lastCall;
    expect([parameterName, ...options.map(({ value }) => value)]).toEqual(['airport', 'Automatic', 'EHAM', 'KJFK']);
  });
});
