import type { LoggerService } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';
import type { Level, Logger } from 'pino';

/** Sends Nest's log calls to pino. */
export class PinoLoggerService implements LoggerService {
  constructor(private readonly logger: Logger) {}

  debug(message: unknown, ...details: unknown[]): void {
    this.write('debug', message, details);
  }

  log(message: unknown, ...details: unknown[]): void {
    this.write('info', message, details);
  }

  warn(message: unknown, ...details: unknown[]): void {
    this.write('warn', message, details);
  }

  error(message: unknown, ...details: unknown[]): void {
    this.write('error', message, details);
  }

  /** Nest passes the logger's context as the last of `details`. */
  private write(level: Level, message: unknown, details: unknown[]): void {
    this.logger[level]({ context: details.at(-1) }, String(message));
  }
}

/** Logs the method, route pattern, status and duration of each request; never an address, path value or query. */
export function addRequestLog(fastify: FastifyInstance, logger: Logger): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.info({
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

/** Logs an error's type and stack frames. Its message can quote request data, so it appears at debug level only. */
export function logUnexpectedError(logger: LoggerService, summary: string, thrown: unknown): void {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  logger.error([`${summary}: ${error.name}`, ...frames].join('\n'));
  logger.debug?.(error.message);
}
