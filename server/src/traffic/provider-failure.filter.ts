import { type ArgumentsHost, Catch, type ExceptionFilter, HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { createApiError } from '../common/api-error.js';
import { UpstreamError } from '../upstream/upstream-error.js';

/** Answers 503 when the provider is off, failing or out of budget and no cache can answer. */
@Catch(UpstreamError)
export class ProviderFailureFilter implements ExceptionFilter {
  catch(error: UpstreamError, host: ArgumentsHost): void {
    const body = createApiError(HttpStatus.SERVICE_UNAVAILABLE, `Traffic data is unavailable: ${error.message}`);
    host.switchToHttp().getResponse<FastifyReply>().status(body.statusCode).send(body);
  }
}
