import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { PALETTES } from '@/theme/colors';
import { evaluateLayout } from '../../dev/lockScreen/evaluateLayout';
import { buildFlightCard, buildSlotCard, getLocalTimeMs } from '../../test/builders/cards';
import { renderLayout } from '../../test/renderLayout';
import { FollowCardLayout } from './FollowCardLayout';

const layout = evaluateLayout(FollowCardLayout, { ...views, ...modifiers });
const { activityBackgroundTint, foregroundStyle, widgetURL } = modifiers;

function renderCard({ props }, environment = {}, section = 'banner') {
  return renderLayout(layout(props, { colorScheme: 'light', ...environment })[section]);
}

const WAITING = {
  status: 'waiting',
  statusLabel: 'Waiting',
  detailLabel: 'Not transmitting yet',
  subtitle: null,
  origin: null,
  destination: null,
  departureAtMs: null,
  arrivalAtMs: null,
  progress: 0,
  delayLabel: null,
  lastSeenAtMs: null,
};
const NO_SIGNAL = { status: 'no-signal', statusLabel: 'No signal', statusTone: 'warning' };
const LANDED = {
  status: 'landed',
  statusLabel: 'Landed',
  isArrivalEstimated: false,
  progress: 1,
  detailLabel: 'Belt 15',
};
const CANCELLED = { status: 'cancelled', statusLabel: 'Cancelled', statusTone: 'urgent' };

describe('the flight card', () => {
  it.each([
    ['airborne', {}, 'KL1002|PH-BXA|Descent|LHR|13:29|about 14:19|AMS|Lands in about 12 min|Last seen 14:06|On time'],
    ['waiting', WAITING, 'KL1002|Waiting|Not transmitting yet'],
    [
      'without signal',
      NO_SIGNAL,
      'KL1002|PH-BXA|No signal|LHR|13:29|about 14:19|AMS|Lands in about 12 min|Last seen 14:06|On time',
    ],
    ['landed', LANDED, 'KL1002|PH-BXA|Landed|LHR|13:29|14:19|AMS|Belt 15|On time'],
    [
      'cancelled',
      { ...WAITING, ...CANCELLED, detailLabel: 'Check with the airline' },
      'KL1002|Cancelled|Check with the airline',
    ],
  ])('reads correctly when %s', async (_, overrides, expectedTexts) => {
    expect((await renderCard(buildFlightCard(overrides))).texts.join('|')).toBe(expectedTexts);
  });

  it('shows the progress of the flight', async () => {
    expect((await renderCard(buildFlightCard())).views).toContainEqual(expect.objectContaining({ value: 0.8 }));
  });

  it('replaces its phase and remaining time once it is stale', async () => {
    const { texts } = await renderCard(buildFlightCard(), { isStale: true });

    expect(texts).toEqual(expect.arrayContaining(['Not current', 'No update since 14:07']));
    expect(texts).not.toContain('Descent');
  });

  it.each([
    ['the ETA', {}, '~14:19'],
    ['a lost signal', NO_SIGNAL, 'No signal'],
    ['the landing', LANDED, 'Landed'],
  ])('shows %s in the compact Dynamic Island', async (_, overrides, expectedText) => {
    expect((await renderCard(buildFlightCard(overrides), {}, 'compactTrailing')).texts).toEqual([expectedText]);
  });
});

describe('the slot card', () => {
  async function renderTimer(overrides, environment) {
    return (await renderCard(buildSlotCard(overrides), environment)).views.find((view) => view.timerInterval);
  }

  it('has the system count down to TOBT', async () => {
    expect(await renderTimer()).toMatchObject({
      countsDown: true,
      timerInterval: { lower: getLocalTimeMs('14:07'), upper: getLocalTimeMs('14:20') },
    });
  });

  it('never passes an inverted range', async () => {
    const { timerInterval } = await renderTimer({ updatedAtMs: getLocalTimeMs('14:21') });

    expect(timerInterval).toEqual({ lower: getLocalTimeMs('14:20'), upper: getLocalTimeMs('14:20') });
  });

  it.each([
    ['normal', false, 'foreground'],
    ['normal', true, 'urgent'],
    ['red', false, 'urgent'],
  ])('draws a %s countdown with isStale %s in the %s colour', async (countdown, isStale, colorName) => {
    const timer = await renderTimer({ countdown }, { isStale });

    expect(timer.modifiers).toContainEqual(foregroundStyle(PALETTES.dim[colorName]));
  });

  it.each([
    ['late', false],
    ['red', true],
  ])('counts up from TOBT for a %s countdown with isStale %s', async (countdown, isStale) => {
    expect(await renderTimer({ countdown }, { isStale })).toMatchObject({
      countsDown: false,
      timerInterval: { lower: getLocalTimeMs('14:20') },
    });
  });

  it.each([
    ['counting down', {}, 'KL1017|London|Boarding|D24|Until TOBT|TOBT|14:20|TSAT|14:27'],
    ['late', { countdown: 'late' }, 'KL1017|London|Boarding|D24|+| late|Past TOBT|TOBT|14:20|TSAT|14:27'],
    [
      'without a TOBT',
      { countdown: 'none', tobtAtMs: null, tobtLabel: null, tsatLabel: null, detailLabel: 'No TOBT yet' },
      'KL1017|London|Boarding|D24|14:15|Amsterdam time · No TOBT yet',
    ],
    [
      'departed',
      { countdown: 'none', status: 'departed', statusLabel: 'Departed' },
      'KL1017|London|Departed|D24|14:15|Amsterdam time|TOBT|14:20|TSAT|14:27',
    ],
  ])('reads correctly when %s', async (_, overrides, expectedTexts) => {
    expect((await renderCard(buildSlotCard(overrides))).texts.join('|')).toBe(expectedTexts);
  });

  it('shows a cancellation in the compact Dynamic Island', async () => {
    const card = buildSlotCard({ ...CANCELLED, countdown: 'none' });

    expect((await renderCard(card, {}, 'compactTrailing')).texts).toEqual(['Cancelled']);
  });
});

describe.each([buildFlightCard, buildSlotCard].map((buildCard) => [buildCard().name, buildCard]))(
  '%s',
  (_, buildCard) => {
    it.each(['banner', 'bannerSmall', 'compactLeading', 'compactTrailing', 'minimal', 'expandedBottom'])(
      'opens its link from %s',
      async (section) => {
        const card = buildCard();

        expect((await renderCard(card, {}, section)).modifiers).toContainEqual(widgetURL(card.props.link));
      },
    );

    it.each([
      ['dim', 'light', 'dim'],
      ['bright', 'dark', 'bright'],
      ['system', 'dark', 'dim'],
      ['system', 'light', 'bright'],
    ])('with the %s theme on a %s phone has the %s background', async (palette, colorScheme, expectedPalette) => {
      const banner = await renderCard(buildCard({ palette }), { colorScheme });

      expect(banner.modifiers).toContainEqual(activityBackgroundTint(PALETTES[expectedPalette].card));
    });

    it('stays readable on the black Dynamic Island in the bright theme', async () => {
      const island = await renderCard(buildCard({ palette: 'bright' }), {}, 'expandedLeading');

      expect(island.modifiers).toContainEqual(foregroundStyle(PALETTES.dim.foreground));
    });
  },
);

it('holds exactly the colours of the theme', () => {
  const names = ['card', 'foreground', 'secondary', 'accent', 'good', 'warning', 'urgent'];
  const expectedColors = [PALETTES.dim, PALETTES.bright].flatMap((colors) => names.map((name) => colors[name]));

  expect(String(FollowCardLayout).match(/#[0-9A-F]{6}/g)).toEqual([...expectedColors, PALETTES.dim.gate]);
});
