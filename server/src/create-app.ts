import fastifyCompress from '@fastify/compress';
import fastifyRateLimit from '@fastify/rate-limit';
import { type DynamicModule, HttpException, HttpStatus } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { maxHeaderSize } from 'node:http';
import { type DestinationStream, pino } from 'pino';
import { createApiError } from './common/api-error.js';
import { ApiExceptionFilter } from './common/api-exception.filter.js';
import { addRequestLog, PinoLoggerService } from './common/logging.js';
import { RequestValidationPipe } from './common/request-validation.pipe.js';
import { skipCompression } from './common/serialized-json.js';
import { serverConfig } from './server.config.js';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const RATE_LIMIT_MAX_CLIENTS = 100_000;

/** Creates the HTTP application with its limits, validation, error shape and logs. It does not listen yet. */
export async function createApp(
  rootModule: DynamicModule,
  logDestination: DestinationStream,
): Promise<NestFastifyApplication> {
  const config = serverConfig();
  const logger = pino({ level: config.logLevel, base: null }, logDestination);
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // An overlong path value reaches its schema, whose error names the parameter.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: rejectMalformedUrl,
    skipMiddie: true,
  });
  const app = await NestFactory.create<NestFastifyApplication>(rootModule, adapter, {
    logger: new PinoLoggerService(logger),
    abortOnError: false,
  });

  addRequestLog(adapter.getInstance(), logger);
  app.useGlobalPipes(new RequestValidationPipe());
  app.useGlobalFilters(new ApiExceptionFilter());
  adapter.getInstance().addHook('onRoute', skipCompression);
  await app.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
  if (config.corsOrigins.length > 0) enableCors(app, config.corsOrigins);
  if (config.rateLimitPerMinute > 0) await enableRateLimit(app, config.rateLimitPerMinute);
  return app;
}

function rejectMalformedUrl(_error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  reply.status(HttpStatus.BAD_REQUEST).send(createApiError(HttpStatus.BAD_REQUEST, 'url: invalid encoding', 'url'));
}

function enableCors(app: NestFastifyApplication, origins: string[]): void {
  app.enableCors({
    origin: origins.includes('*') ? '*' : origins,
    methods: ['GET', 'PUT', 'POST', 'DELETE'],
    exposedHeaders: ['Date', 'ETag', 'Retry-After'],
  });
}

async function enableRateLimit(app: NestFastifyApplication, requestsPerMinute: number): Promise<void> {
  await app.register(fastifyRateLimit, {
    max: requestsPerMinute,
    timeWindow: millisecondsInMinute,
    cache: RATE_LIMIT_MAX_CLIENTS,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: () =>
      new HttpException(`At most ${requestsPerMinute} requests a minute are allowed`, HttpStatus.TOO_MANY_REQUESTS),
  });
}
