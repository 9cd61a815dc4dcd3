import { z } from 'zod';

/** An airport code in any case; the output is upper case. */
export const icaoSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{4}$/, 'expected an ICAO code of 4 letters or digits')
  .toUpperCase();
