import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { MINUTE_MS } from '@/lib/format/time';
import { isAtisUnread, useAtisReadStore } from '@/stores/atisReadStore';
import { PALETTES } from '@/theme/colors';
import { buildAtis, buildAtisLine, buildWeather, getIsoTimeBefore, NOW_MS } from '../../../../test/builders/weather';
import { pullToRefresh, renderAirportDetail } from '../../../../test/renderAirportDetail';

const ARRIVAL_Q = buildAtis({
  type: 'arrival',
  letter: 'Q',
  issuedAt: getIsoTimeBefore(42),
  lines: [buildAtisLine('QNH 1002.', 'qnh')],
});
const ARRIVAL_R = buildAtis({ type: 'arrival', letter: 'R', lines: [buildAtisLine('QNH 1001.', 'qnh')] });
const DEPARTURE_G = buildAtis({ type: 'departure', letter: 'G', lines: [buildAtisLine('DEP RWY 24.')] });

async function receiveLetterRAfterQ(beforeRefresh = async () => {}) {
  const { routes } = await renderAirportDetail('EHAM', { atis: ARRIVAL_Q });
  await beforeRefresh();
  routes['GET /airport/EHAM/weather'] = buildWeather({ atis: ARRIVAL_R });
  await pullToRefresh();
  await screen.findByText('Arrival R');
}

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('ATIS', () => {
  it('shows the source badge, the provider and the age', async () => {
    await renderAirportDetail('EHAM', { metar: null, atis: buildAtis({ source: 'official', provider: 'faa' }) });

    expect(screen.getByText('Official')).toBeOnTheScreen();
    expect(screen.getByText('FAA, via atis.info')).toBeOnTheScreen();
    expect(screen.getByText('12:55Z · 12 min ago')).toBeOnTheScreen();
  });

  it('turns old while the screen stays open', async () => {
    await renderAirportDetail('EHAM', { atis: buildAtis({ issuedAt: getIsoTimeBefore(60) }) });

    await act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(screen.getByText('12:07Z · Old · 1 h 1 min')).toBeOnTheScreen();
  });

  it('switches to the departure report', async () => {
    await renderAirportDetail('EHAM', { atis: ARRIVAL_R, departureAtis: DEPARTURE_G });

    await fireEvent.press(screen.getByRole('radio', { name: 'Departure G · new' }));

    expect(screen.getByText('DEP RWY 24.')).toBeOnTheScreen();
  });

  it('colours a closure', async () => {
    const line = { text: 'NOTE RWY 09 CLSD.', spans: [{ start: 5, end: 16, kind: 'closure' as const }], facts: [] };
    await renderAirportDetail('EHAM', { atis: buildAtis({ lines: [line] }) });

    expect(screen.getByText('RWY 09 CLSD')).toHaveStyle({ color: PALETTES.bright.urgent });
  });

  it('tells an unreachable feed from a missing ATIS', async () => {
    await renderAirportDetail('EHAM', { atisStatus: 'unreachable' });

    expect(screen.getByText('ATIS feed unreachable')).toBeOnTheScreen();
  });

  it('shares the text unchanged', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderAirportDetail('EHAM', { atis: ARRIVAL_R });

    await fireEvent.press(screen.getByRole('button', { name: 'Share ATIS' }));

    expect(share).toHaveBeenCalledWith({ message: 'QNH 1001.' });
  });

  it('summarises what a new letter changed', async () => {
    await receiveLetterRAfterQ();

    expect(await screen.findByText('Changed since Q: QNH')).toBeOnTheScreen();
  });

  it('leaves a letter unread when it arrives in the background', async () => {
    await receiveLetterRAfterQ(() => act(() => focusManager.setFocused(false)));

    expect(isAtisUnread(useAtisReadStore.getState(), ARRIVAL_R)).toBe(true);
  });

  it('opens a superseded letter', async () => {
    await receiveLetterRAfterQ();

    await fireEvent.press(screen.getByRole('button', { name: 'Earlier letters' }));
    await fireEvent.press(await screen.findByText('Superseded'));

    expect(screen.getByText('QNH 1002.')).toBeOnTheScreen();
  });
});
