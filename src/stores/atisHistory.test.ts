import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@/lib/format/time';
import { buildAtis, getIsoTimeBefore, NOW_MS } from '../../test/builders/weather';
import { loadAtisHistory, recordAtisReports } from './atisHistory';

const LETTER_Q = buildAtis({ letter: 'Q', issuedAt: getIsoTimeBefore(120) });
const LETTER_R = buildAtis({ letter: 'R', issuedAt: getIsoTimeBefore(10) });

async function loadLetters(nowMs = NOW_MS) {
  return (await loadAtisHistory('EHAM', nowMs)).map((report) => report.letter);
}

describe('ATIS history', () => {
  it('lists each letter once, newest first', async () => {
    for (const report of [LETTER_Q, LETTER_R, LETTER_R]) await recordAtisReports([report], NOW_MS);
    expect(await loadLetters()).toEqual(['R', 'Q']);
  });

  it('loses neither of two concurrent records', async () => {
    await Promise.all([recordAtisReports([LETTER_Q], NOW_MS), recordAtisReports([LETTER_R], NOW_MS)]);
    expect(await loadLetters()).toEqual(['R', 'Q']);
  });

  it('omits a letter that was issued over 24 hours ago', async () => {
    await recordAtisReports([LETTER_Q, LETTER_R], NOW_MS);
    expect(await loadLetters(NOW_MS + 23 * HOUR_MS)).toEqual(['R']);
  });

  it('deletes the reports of an airport that had no new letter for 24 hours', async () => {
    await recordAtisReports([LETTER_R], NOW_MS);
    await recordAtisReports([buildAtis({ icao: 'KJFK' })], NOW_MS + 25 * HOUR_MS);
    expect(await AsyncStorage.getAllKeys()).toEqual(['atisHistory:KJFK']);
  });
});
