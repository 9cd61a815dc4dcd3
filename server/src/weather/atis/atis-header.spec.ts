import { describe, expect, it } from 'vitest';
import { parseAtisHeader } from './atis-header.js';

describe('parseAtisHeader', () => {
  it.each([
    ['GRR ATIS INFO C 0953Z. 24008KT', 'C', 'combined', '0953'],
    ['GRR DEP INFO Z 2353Z SPECIAL.', 'Z', 'departure', '2353'],
    ['EHGG ARR ATIS L\r\n0925Z', 'L', 'arrival', '0925'],
    ['LEVC ATIS DEP B 0700Z', 'B', 'departure', '0700'],
    ['GRR ARR/DEP INFO D 0953Z', 'D', 'combined', '0953'],
    ['ATIS YMHB F 040915', 'F', 'combined', '0915'],
    ['ATIS ECHO TIME 1020', 'E', 'combined', '1020'],
    ['Eelde information X-ray 10:25 UTC', 'X', 'combined', '1025'],
    ['RWY 23 IN USE. RWYCC 5/5/5 AT 0610Z. CONFIRM ATIS G', 'G', 'combined', null],
    ['SERVICE NOT AVAILABLE', null, 'combined', null],
  ])('reads %j', (text, letter, type, time) => {
    expect(parseAtisHeader(text)).toEqual({ letter, type, time });
  });
});
