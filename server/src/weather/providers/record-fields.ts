import { z } from 'zod';

const MAX_REPORT_LENGTH = 16_384;

export const reportTextSchema = z.string().max(MAX_REPORT_LENGTH).regex(/\S/);

/** An ISO 8601 time with a zone; the output is in UTC with milliseconds, so that such times sort as text. */
export const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

/** A missing or unreadable letter is null, and the decoder takes it from the text. */
export const atisLetterSchema = z
  .string()
  .regex(/^[A-Z]$/)
  .nullable()
  .catch(null);
