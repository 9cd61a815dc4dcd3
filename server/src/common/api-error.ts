import { HttpException, type HttpStatus } from '@nestjs/common';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const apiErrorSchema = z
  .object({
    statusCode: z.int(),
    error: z.string().describe('HTTP reason phrase.'),
    message: z.string(),
    parameter: z.string().nullable().describe('The path, query or body parameter at fault.'),
  })
  .meta({ id: 'ApiError' });

export type ApiError = z.infer<typeof apiErrorSchema>;

export function createApiError(statusCode: number, message: string, parameter: string | null = null): ApiError {
  return { statusCode, error: STATUS_CODES[statusCode] ?? 'Error', message, parameter };
}

/** A client error caused by one request parameter. */
export class ParameterException extends HttpException {
  constructor(
    status: HttpStatus,
    readonly parameter: string,
    reason: string,
  ) {
    super(`${parameter}: ${reason}`, status);
  }
}
