import { getAtisId } from '@/lib/weather/atisReports';
import { buildAtis, getIsoTimeBefore, NOW_MS } from '../../test/builders/weather';
import { getPreviouslyReadId, isAtisUnread, markAtisRead, useAtisReadStore } from './atisReadStore';

const ARRIVAL_Q = buildAtis({ type: 'arrival', letter: 'Q', issuedAt: getIsoTimeBefore(40) });
const ARRIVAL_R = buildAtis({ type: 'arrival', letter: 'R' });

describe('ATIS read markers', () => {
  it('leaves the departure letter unread when the arrival letter is read', () => {
    markAtisRead(ARRIVAL_R, NOW_MS);
    expect(isAtisUnread(useAtisReadStore.getState(), buildAtis({ type: 'departure', letter: 'G' }))).toBe(true);
  });

  it('treats the same letter with a later time as unread', () => {
    markAtisRead(ARRIVAL_Q, NOW_MS);
    expect(isAtisUnread(useAtisReadStore.getState(), buildAtis({ type: 'arrival', letter: 'Q' }))).toBe(true);
  });

  it('keeps the earlier letter as the baseline when the current one is read again', () => {
    for (const report of [ARRIVAL_Q, ARRIVAL_R, ARRIVAL_R]) markAtisRead(report, NOW_MS);
    expect(getPreviouslyReadId(useAtisReadStore.getState(), ARRIVAL_R)).toBe(getAtisId(ARRIVAL_Q));
  });
});
