import { describe, expect, it } from 'vitest';
import { decodeText } from './atis.fixture.js';

describe('runway conditions', () => {
  it.each([
    ['RWY 8R CONDITION CODES 5 4 3 AT 0910Z, RWY 17 CONDITION CODES 0 1 2.', ['08R 5/4/3', '17 0/1/2']],
    ['RWY 17 CONDITION CODES, , 4 , , 4 , , 2 , AT 0910Z.', ['17 4/4/2']],
    ['RWY 17 CONDITION CODES. 3 3 3.', ['17 3/3/3']],
    ['RWY 17 CONDITION CODE, 554 AT 0910Z.', ['17 5/5/4']],
    ['RWY 17 RUNWAY CONDITION CODE FOUR FOUR TWO', ['17 4/4/2']],
    ['RWY 17 RWYCC FIRST PART 5 SECOND PART 3 THIRD PART 3', ['17 5/3/3']],
    ['RWY 17 RCR AT TIME 0910. RWYCC: 5/5/\r\n4', ['17 5/5/4']],
    ['RWY 17 RWYCC TOUCH DOWN 5 MID POINT 4 STOP END 3', ['17 5/4/3']],
    ['RWYCC RWY 17 AT TIME 0910 5/5/4 WET RWYCC RWY 8 AT 0915 3/3/3', ['17 5/5/4', '08 3/3/3']],
    ['RWY 17 RWYCC 4', ['17 4/4/4']],
    ['RWY 8L/8R/17 RWYCC 5/5/5', ['08L 5/5/5', '08R 5/5/5', '17 5/5/5']],
    ['DEPG RWY 3, RWY 8L, RWY 8R CONDITION CODES 5 5 5.', ['08R 5/5/5']],
    ['RSC 24 3/3/5 40 PCT 1/8IN SLUSH. RSC 05 6/6/6', ['24 3/3/5', '05 6/6/6']],
    ['/RSCD 07 555 0910 Z WET WET WET 06 666 0900 Z DRY DRY DRY', ['07 5/5/5', '06 6/6/6']],
    ['CONDITION CODES RWY 4 5 5 3, RWY 13 2 2 2.', ['04 5/5/3', '13 2/2/2']],
    ['LDG RWY 8. DEPG RWY 17. CONDITION CODES FOR ALL RWYS, 4, 4, 4.', ['08 4/4/4', '17 4/4/4']],
    ['LDG RWY 8. DEPG RWY 17. RWY COND CODE 5, 5, 5.', ['08 5/5/5', '17 5/5/5']],
    ['LDG RWY 8, 17. ALL RWYS COND CODE 5 5 5. RWY 8 COND CODE 3 3 3.', ['17 5/5/5', '08 3/3/3']],
    ['LDG RWY 8. RWY 7 100 PCT WET SNOW, RWYCC 3 3 3.', ['07 3/3/3']],
    ['LDG RWY 8. CONDITION CODES 4/4/4 FOR RWY 17 AT 0910Z.', ['17 4/4/4']],
    ['ALL RWYS COND CODE 5 5 5.', ['ALL 5/5/5']],
    ['RWY 17 RWYCC 5/5/5. RWY 17. 100 PERCENT WET.', ['17 5/5/5']],
    ['RWY 17 RWYCC 5/5/5. WIND RWY 17 160/05KT', ['17 5/5/5']],
    ['LDG RWY 8. RWY 17 RCR AT TIME 09\n10. RWYCC: 5/5/4', ['17 5/5/4']],
    ['LDG RWY 8. 4/4/3 75% SLUSH.', ['08 4/4/3']],
    ['LDG RWY 8. RWY 17, 5, 5, 4 WET.', ['17 5/5/4']],
    ['RWY 17 CONDITION CODE VALUES 5 4 4.', ['17 5/4/4']],
    ['/RSCD 07 LEFT 555 0910 Z WET 07 RIGHT 666 0900 Z DRY', ['07L 5/5/5', '07R 6/6/6']],
    ['LDG RWY 8. CTC TWR 1 2 4 POINT 5.', []],
    ['RSC 17 100 PCT DRY.', []],
    ['RWY 17 RCR 23 BRAKING ACTION GOOD', []],
  ])('reads the codes of %j', (text, expected) => {
    expect(decodeText(text).runwayConditions.map(({ runway, code }) => `${runway} ${code}`)).toEqual(expected);
  });

  it.each([
    ['RWY 17 RWYCC 5/5/5 WET/WET/WET', 'Wet'],
    ['RWY 17 RWYCC 3 3 3. ISSUED AT 0910. RWY 100 PCT 4MM DRY SNOW.', 'Dry snow'],
    ['RSC 17 2/2/3 50 PCT SLUSH AND 20 PCT COMPACTED SN.', 'Slush, compacted snow'],
    ['RWY 17 RWYCC 5/5/5. TWY D ICE.', null],
    ['RWY 17 RWYCC 5/5/5, RWY 8 RWYCC 1/1/1 ICE.', null],
  ])('reads the contaminant of %j', (text, expected) => {
    expect(decodeText(text).runwayConditions[0]?.contaminant).toBe(expected);
  });
});
