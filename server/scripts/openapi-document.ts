import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { LIVE_SOURCES } from '../src/live-sources.js';

export const OPENAPI_PATH = 'openapi.json';

/** Returns the text of the OpenAPI file. Preview mode reads the controllers without starting any provider. */
export async function renderOpenApiDocument(): Promise<string> {
  const app = await NestFactory.create(AppModule.register(LIVE_SOURCES), new FastifyAdapter(), {
    preview: true,
    logger: false,
    abortOnError: false,
  });
  const info = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Rampside API')
    .setDescription('An unknown value is null. Times are ISO 8601 in UTC. Codes are case-insensitive.')
    .setVersion('1.0.0')
    .build();
  const document = SwaggerModule.createDocument(app, info, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await app.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}
