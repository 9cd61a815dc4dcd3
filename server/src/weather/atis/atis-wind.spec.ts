import { describe, expect, it } from 'vitest';
import { decodeText } from './atis.fixture.js';

describe('ATIS wind', () => {
  it.each([
    ['31014G26KT 10SM', { directionDeg: 310, speedKt: 14, gustKt: 26, reference: 'magnetic' }],
    ['31014KT 280V350', { sector: { fromDeg: 280, toDeg: 350 } }],
    ['00000KT', { directionDeg: null, speedKt: 0, variable: false }],
    ['WIND CALM', { directionDeg: null, speedKt: 0, variable: false }],
    ['WIND VRB 3 KT', { directionDeg: null, speedKt: 3, variable: true }],
    ['WIND 000/08KT', { directionDeg: 360 }],
    ['WIND 140/17KT MAX29 MNM08', { directionDeg: 140, speedKt: 17, gustKt: 29 }],
    ['WIND 050 DEG, 9 KT, 19 KT MAX, 4 KT MNM.', { speedKt: 9, gustKt: 19 }],
    ['WIND 050 DEG 9 KT 19 KT MAX 4 KT MNM', { speedKt: 9, gustKt: 19 }],
    ['WIND RWY 26 LEFT 240/18KT', { directionDeg: 240, speedKt: 18 }],
    ['WIND 050/9KT VRB BTN 350/ AND 080/', { variable: false, sector: { fromDeg: 350, toDeg: 80 } }],
    ['WIND 190/15 KT / 27 KT', { gustKt: 27 }],
    ['WND 220 AT 12 GUSTS 21', { directionDeg: 220, speedKt: 12, gustKt: 21 }],
    ['240 DEG 7 KT VIS 8 KM', { directionDeg: 240, speedKt: 7 }],
    ['TRL 50 240 DEG, 7 KT, 19 KT MAX', { directionDeg: 240, speedKt: 7, gustKt: 19 }],
    ['WIND 220 DEG 5 MPS', { speedKt: 10 }],
    ['WIND 220 DEG TRUE 12 KT', { directionDeg: 220, reference: 'true' }],
    ['WND: 100/12, MAX XW 19 KTS', { speedKt: 12, gustKt: null }],
    ['WND: 340-020/14-24', { directionDeg: 360, speedKt: 14, gustKt: 24, sector: { fromDeg: 340, toDeg: 20 } }],
    ['WIND RWY 13L 120/06KT RWY 13R 150/14KT MAX25', { directionDeg: 120, speedKt: 6, gustKt: null }],
    ['WIND 120/06KT QNH 1004 TREND TEMPO 270/25KT MAX40', { directionDeg: 120, gustKt: null }],
    ['WIND 290/45KT AT 2000FT. WIND 250/12KT', { directionDeg: 250 }],
  ])('reads %j', (text, expected) => {
    expect(decodeText(`ATIS A 0950Z ${text}`).wind).toMatchObject(expected);
  });

  it.each([
    '/////KT 10SM CLR 04/M02 A3001 RMK PK WND 27030/0915',
    'LOW LEVEL WIND SHEAR ADZYS IN EFCT.',
    'WIND 1500FT 270/35KT',
    'WIND 1500FT 270 DEG 35 KT',
    'TREND TEMPO 27025KT',
    'WIND 470/10KT',
  ])('finds no surface wind in %j', (text) => {
    expect(decodeText(`ATIS A 0950Z ${text}`).wind).toBeNull();
  });
});
