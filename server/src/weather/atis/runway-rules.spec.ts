import { describe, expect, it } from 'vitest';
import { decodeText } from './atis.fixture.js';

describe('runways in use', () => {
  it.each([
    ['ILS RWY 26L APCH IN USE. DEPG RWY 35.', '26L', '35'],
    ['ARRIVALS EXPECT VISUAL APCH RWY 8R, RWY 17, RNAV Y RWY 8L.', '08R 17 08L', ''],
    ['LNDG AND DEPG RWYS 5, 14.', '05 14', '05 14'],
    ['LOC 12, HARBOR VISUAL 7L, DEP 3.', '12 07L', '03'],
    ['SIMUL APCHS IN USE VIS 9L, VIS 10.', '09L 10', ''],
    ['SIMUL DEPS IN USE, EXPECT 2C, 31.', '', '02C 31'],
    ['RUNWAYS 11 AND 20 IN USE.', '11 20', '11 20'],
    ['RWY 11 AND RWY 20 ARE THE ACTIVE RWYS.', '11 20', '11 20'],
    ['DEPG RWYS 7L FULL LENGTH AND 7R AT KILO.', '', '07L 07R'],
    ['DEPG RWY 12, TWR FREQ 119.1, RWY 21.', '', '12 21'],
    ['DEPARTING RUNWAY 2 1 LEFT, RY3.', '', '21L 03'],
    ['LANDING RUNWAYS ONE NINER LEFT AND RIGHT.', '19L 19R', ''],
    ['ARRIVALS, RWY 13L/C.', '13L 13C', ''],
    ['MAIN LANDING RWY 23 R. SECONDARY LANDING RWY 19.', '23R 19', ''],
    ['EXP ILS RWY14R APP DEP RWY14L DEP FREQ 124.8', '14R', '14L'],
    ['ARR RWY03L RWY04 DEP RWY03R TRL 110', '03L 04', '03R'],
    ['LDG\r\nRWY 32 PRI AND 29 SRY DEP\r\nRWY 25', '32 29', '25'],
    ['RWY IN USE FOR ARR 12 AND FOR DEP 30', '12', '30'],
    ['RWY 02 FOR LANDING RWY 07 FOR TAKE-OFF', '02', '07'],
    ['RWY: 12 FOR DEP, 12 AND 05 FOR ARR', '12 05', '12'],
    ['RWY: 19L AND R ARR. 19L DEP', '19L 19R', '19L'],
    ['APCH: EXP RNP APCH\nRWY: 30\nWIND: 290/12', '30', '30'],
    ['ESMS DEP ATIS B 0620Z RWY 17 TRL 60', '', '17'],
    ['ESMS ARR ATIS B 0620Z ILS. RWY 17 RWY 17 RWYCC 5 5 5.', '17', ''],
    ['RWY 15 IN USE EXP ILS RWY 15 L APP DEP RWY 15 R', '15L', '15R'],
    ['VISUAL APCHS ARE BEING CONDUCTED TO RWY 6 AND RWY 15R.', '06 15R', ''],
    ['LANDING AND DEPARTING SOUTH, RWYS 19L AND 19R.', '19L 19R', '19L 19R'],
    ['DEPG RWY 13R, RWY 4L INTERSECTION KILO.', '', '13R 04L'],
    ['DEPARTURES EXPECT EITHER RWY 18C OR RWY 18L.', '', '18C 18L'],
    ['DEPG RWY 16L. RWY 16R. RWY 17. BIRD ACTIVITY.', '', '16L 16R 17'],
    ['DEPG RWY 16L. RWY 17. RWYCC 5 5 5.', '', '16L'],
    ['DEPARTING RWY 9, 27 CLSD.', '', '09'],
    ['LANDING RWYS 9, 12, 4, 22 CLSD.', '09 12', ''],
    ['ILS RWY 6 CIRCLE TO RWY 1 IN USE.', '01', ''],
    ['EXPECT ILS RWY 6, CIRCLE TO RWY 1 AVBL ON REQ.', '06', ''],
    ['RWY 32L ARR RWY 32R DEP', '32L', '32R'],
    ['RWY 5 DEPARTURES, RWY 14 ARRIVALS, RWY 23 ARRIVALS.', '14 23', '05'],
    ['ARR RWY 32L DEP RWY 32R ARR RWY 5', '32L 05', '32R'],
    ['LANDING RWY 22 LAHSO NOT AUTHORIZED.', '22', ''],
    ['DEPG RWY 7L, 11,200 FT AVBL.', '', '07L'],
    ['DEPG RWY 7L, 3 CRANES EAST OF THE FIELD.', '', '07L'],
    ['DEPG RWY 7L AVAILABLE LENGTH 8000 FT.', '', '07L'],
    ['DEPG RWY 7L, RWY 16 NOTAMS TWY D CLSD', '', '07L 16'],
    ['SIMUL APCHS IN USE VIS 9L VIS 10.', '09L 10', ''],
    ['DEPG RWY 16L. RWY 12 RWY 30 CLSD.', '', '16L'],
    ['RWY 8 RUNWAY CONDITION CODE 5 5 5. DEPG RWY 17.', '', '17'],
    ['RWY 8 DEPARTURES TURN LEFT AT 400 FT. DEPG RWY 17.', '', '17'],
    ['ils rwy 9 apch in use', '09', ''],
  ])('reads %j', (text, arrivals, departures) => {
    const { arrivalRunways, departureRunways } = decodeText(text);

    expect([arrivalRunways.join(' '), departureRunways.join(' ')]).toEqual([arrivals, departures]);
  });

  it.each([
    'RWY 17 CLSD.',
    'ILS RWY 17 GS OTS.',
    'NOTAMS... ILS RWY 17, RWY 8 PAPI OTS.',
    'RNAV Z RWY 17 APCH NOT AUTHORIZED.',
    'VISUAL APCH RWY 17 AVBL ON REQ.',
    'OR RWY 17 UPON REQUEST.',
    'EXP RWY 17 AFTER 2100Z.',
    'FM TIME 2100, EXP RWY 17 FOR ARR AND DEP.',
    'EXPECT RWY 17 IN 15 MINUTES.',
    'ALTERNATION AT 1500 LANDING RWY WILL BE 17.',
    'EXPECT RWY 17 CLOSURE.',
    'JETS DO NOT DEPART RWY 17.',
    'ARRIVALS MAY BE ASKED TO CIRCLE TO RWY 17.',
    'TWR FREQ FOR RWY 17 IS 118.5.',
    'RWY 17 CONDITION CODES 5 5 5.',
    'RWY17 RUNWAY CONDITION CODES:5/5/5',
    'BIRDS ON FINAL APPROACH TO RWY 17.',
    'CRANE NEAR DEPARTURE END OF RWY 17.',
    'WHEN ILS RWY 17 APCH IN USE, REDUCE SPEED.',
    'ARRIVALS ON RWY 17 SHALL VACATE VIA TWY D.',
    'ACFT DEPG RWY 17 CTC TWR WHEN READY.',
    'NO DEPARTURES RWY 17.',
    'RWY 17 NOT IN USE.',
    'RWY 17 IN USE FOR TAXI ONLY.',
    'RWY 17 DEPARTURES, CAUTION OBSTACLES.',
    'LDG RWY 17 EXP LAHSO TWY D.',
    'LANDING RWY 17 TO HOLD SHORT OF RWY 8 NOT AUTHORIZED.',
    'DEPARTURES RWY 17 FROM TWY D PROHIBITED.',
    'POOR BRAKING REPORTED BY A320 LANDING RWY 17.',
    'VIS 10 KM.',
  ])('finds no further active runway in %j', (notice) => {
    expect(decodeText(`LANDING RWY 26, ${notice}`).activeRunways).toEqual(['26']);
  });
});

describe('closed runways', () => {
  it.each([
    ['RWY 8L/26R CLSD.', '08L 26R'],
    ['RWY 17, 35 CLSD, RWY 3-21 CLOSED.', '17 35 03 21'],
    ['RWY 12 RWY 30 CLSD.', '12 30'],
    ['RWY 13C IS CLSD FOR MAINT.', '13C'],
    ['RWY 14 UNUSABLE DUE TO WORK IN PROGRESS', '14'],
    ['DEPG RWY 9, RWY 4 CLSD.', '04'],
    ['DEPG RWY 9, 27 CLSD.', '27'],
    ['RWY 9 FOR DEP RWY 4, 22 CLSD.', '04 22'],
    ['TWY D NORTH OF RWY 17 CLSD.', ''],
    ['TWY D BTN TWY F AND RWY 17 CLSD.', ''],
    ['RWY 17 RUN UP PAD CLSD.', ''],
    ['RNAV RWY 17 UNAVAILABLE.', ''],
    ['RWY 17 CLSD FM 2200Z.', ''],
    ['RWY 17 CLSD TO ACFT OVER 12500 LBS.', ''],
  ])('reads %j', (text, expected) => {
    expect(decodeText(text).closedRunways.join(' ')).toBe(expected);
  });
});
