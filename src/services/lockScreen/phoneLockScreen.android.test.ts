import { fakeNotifyKit } from '../../../test/fakeNotifyKit';
import { EventType } from 'react-native-notify-kit';
import { PALETTES } from '@/theme/colors';
import { androidAirportWidget } from '@/widgets/androidAirportWidget';
import {
  buildAirportCard,
  buildFlightCard,
  buildSlotCard,
  getLocalTimeMs,
  OLD_AIRPORT_CARD,
} from '../../../test/builders/cards';
import { createPhoneLockScreen } from './phoneLockScreen';

jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateSnapshot: jest.fn() }) }));

const NOW_MS = getLocalTimeMs('14:07');
const lockScreen = createPhoneLockScreen();
const card = buildFlightCard();

const listDisplayed = () => [...fakeNotifyKit.displayed.values()];
const listScheduled = () => [...fakeNotifyKit.scheduled.values()];

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  fakeNotifyKit.reset();
});

describe('a flight card', () => {
  it('is an ongoing notification with a progress bar', async () => {
    await lockScreen.showCard(card);

    expect(listDisplayed()).toMatchObject([
      {
        title: 'KL1002 · LHR → AMS · Descent',
        body: 'Lands in about 12 min · ETA about 14:19 · On time · Last seen 14:06',
        android: { ongoing: true, progress: { current: 80, max: 100 } },
      },
    ]);
  });

  it('is replaced by "Not current" at its stale date', async () => {
    await lockScreen.showCard(card);

    expect(listScheduled()).toMatchObject([
      {
        notification: { id: listDisplayed()[0].id, title: 'KL1002 · LHR → AMS · Not current' },
        trigger: { timestamp: getLocalTimeMs('14:17') },
      },
    ]);
  });

  it('accepts a stale date that has passed', async () => {
    expect(await lockScreen.showCard(buildFlightCard({ staleAtMs: getLocalTimeMs('14:00') }))).toBe(true);
  });

  it("keeps a feed's text from being read as HTML", async () => {
    await lockScreen.showCard(buildFlightCard({ subtitle: '<b>PH</b>' }));

    expect(listDisplayed()[0].subtitle).toBe('&lt;b&gt;PH&lt;/b&gt;');
  });

  it('says that alerts may be late', async () => {
    await lockScreen.showCard(card);

    await lockScreen.updateCard(card, { mayBeLate: true });

    expect(listDisplayed()[0].subtitle).toBe('Alerts may be late');
  });

  it('is refused without permission', async () => {
    fakeNotifyKit.isAuthorized = false;

    expect(await lockScreen.showCard(card)).toBe(false);
  });

  it('stays away after the user dismissed it', async () => {
    await lockScreen.showCard(card);
    const [notification] = listDisplayed();
    fakeNotifyKit.displayed.clear();
    fakeNotifyKit.emit({ type: EventType.DISMISSED, detail: { notification } });

    await lockScreen.updateCard(card);

    expect([...listDisplayed(), ...listScheduled()]).toEqual([]);
  });

  it('stays removed when an update was under way', async () => {
    await lockScreen.showCard(card);

    await Promise.all([lockScreen.updateCard(card), lockScreen.removeCard(card.props.followId)]);

    expect([...listDisplayed(), ...listScheduled()]).toEqual([]);
  });

  it('can be dismissed and times out once it has ended', async () => {
    await lockScreen.showCard(card);

    await lockScreen.endCard(buildFlightCard({ staleAtMs: null }));

    expect([...listDisplayed(), ...listScheduled()]).toMatchObject([
      { android: { ongoing: false, timeoutAfter: 1_800_000 } },
    ]);
  });
});

describe('a slot card', () => {
  it.each([
    ['normal', 'down', PALETTES.dim.good],
    ['red', 'down', PALETTES.dim.urgent],
    ['late', 'up', PALETTES.dim.urgent],
  ])('with a %s countdown has the chronometer count %s', async (countdown, chronometerDirection, color) => {
    await lockScreen.showCard(buildSlotCard({ countdown }));

    const timestamp = getLocalTimeMs('14:20');
    expect(listDisplayed()[0].android).toMatchObject({ showChronometer: true, chronometerDirection, timestamp, color });
  });

  it('turns late at TOBT without the app', async () => {
    await lockScreen.showCard(buildSlotCard({ countdown: 'red', staleAtMs: getLocalTimeMs('14:20') }));

    expect(listScheduled()[0].notification.title).toBe('KL1017 · Past TOBT 14:20 · Boarding');
  });
});

describe('airports', () => {
  const timeline = [
    { startsAtMs: NOW_MS, card: buildAirportCard() },
    { startsAtMs: NOW_MS + 60_000, card: OLD_AIRPORT_CARD },
  ];
  const props = { palette: 'dim', timelines: [timeline] };

  it('reach the widget with their whole timeline', async () => {
    await lockScreen.setAirports(props, []);

    expect(androidAirportWidget.updateSnapshot.mock.lastCall[0]).toMatchObject(props);
  });

  it('have a card that gives way to an old one', async () => {
    await lockScreen.setAirports(props, ['EHAM']);

    expect([...listDisplayed(), ...listScheduled()]).toMatchObject([
      { title: 'EHAM · R · 270°T 12 kt', android: { timeoutAfter: 60_000 } },
      { notification: { body: 'Old · 12:55Z · ATIS 12:55Z' }, trigger: { timestamp: NOW_MS + 60_000 } },
    ]);
  });

  it('lose their card and its schedule when it is switched off', async () => {
    await lockScreen.setAirports(props, ['EHAM']);

    await lockScreen.setAirports(props, []);

    expect([...listDisplayed(), ...listScheduled()]).toEqual([]);
  });
});

describe('a tap', () => {
  it('reports its link', async () => {
    await lockScreen.showCard(card);
    const listener = jest.fn();
    const unsubscribe = lockScreen.subscribeToLinks(listener);

    fakeNotifyKit.emit({ type: EventType.PRESS, detail: { notification: listDisplayed()[0] } });
    unsubscribe();

    expect(listener).toHaveBeenCalledWith(card.props.link);
  });

  it('that launched the app gives the initial link', async () => {
    await lockScreen.showCard(buildSlotCard());
    fakeNotifyKit.initialNotification = listDisplayed()[0];

    expect(await lockScreen.getInitialLink()).toBe('rampside://boards');
  });
});
