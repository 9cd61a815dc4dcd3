import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, HttpStatus, Logger } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { type ApiError, createApiError, ParameterException } from './api-error.js';
import { logUnexpectedError } from './logging.js';

const BODY_PARSER_ERROR_PREFIX = 'FST_ERR_CTP_';

/** Gives every failure the `ApiError` shape. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const body = this.convertToApiError(exception);
    host.switchToHttp().getResponse<FastifyReply>().status(body.statusCode).send(body);
  }

  private convertToApiError(exception: unknown): ApiError {
    if (exception instanceof HttpException) {
      return createApiError(exception.getStatus(), exception.message, getParameter(exception));
    }
    logUnexpectedError(this.logger, 'Request failed', exception);
    return createApiError(HttpStatus.INTERNAL_SERVER_ERROR, 'The server could not complete the request');
  }
}

function getParameter(exception: HttpException): string | null {
  if (exception instanceof ParameterException) return exception.parameter;
  const { cause } = exception;
  const isBodyError =
    cause instanceof Error && 'code' in cause && String(cause.code).startsWith(BODY_PARSER_ERROR_PREFIX);
  return isBodyError ? 'body' : null;
}
