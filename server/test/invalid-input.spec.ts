import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { createInjectOptions, SAMPLE_REQUESTS, type SampleRequest } from './support/sample-requests.js';
import { startApp } from './support/start-app.js';

const LOCATIONS = ['path', 'query', 'headers', 'body'] as const;
const INVALID_VALUES = { blank: ' ', huge: '9'.repeat(5000), repeated: ['1', '2'] };

/** Returns `request` with each of its parameters in turn missing or invalid. */
function listInvalidVariants(request: SampleRequest) {
  return LOCATIONS.flatMap((location) => {
    const values: Record<string, unknown> = request[location] ?? {};
    return Object.keys(values).flatMap((parameter) => {
      const variants = Object.entries(INVALID_VALUES).map(([fault, value]) => ({
        fault,
        values: { ...values, [parameter]: value },
      }));
      // Without a path value the address names no route, which is a 404.
      if (location !== 'path') {
        variants.push({ fault: 'missing', values: omit(values, [parameter]) });
        variants.push({ fault: 'empty', values: { ...values, [parameter]: '' } });
      }
      return variants.map((variant) => ({
        parameter,
        fault: variant.fault,
        options: createInjectOptions({ ...request, [location]: variant.values }),
      }));
    });
  });
}

describe('invalid input', () => {
  it('is tried on every route of the OpenAPI file', () => {
    const operations = Object.entries(openApiDocument.paths).flatMap(([route, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${route}`),
    );

    expect(SAMPLE_REQUESTS.map(({ method, route }) => `${method} ${route}`).toSorted()).toEqual(operations.toSorted());
  });

  it.each(SAMPLE_REQUESTS.filter((request) => LOCATIONS.some((location) => request[location])))(
    'to $method $route gets a short 400 that names the parameter',
    async (request) => {
      const { app } = await startApp();

      for (const { parameter, fault, options } of listInvalidVariants(request)) {
        const response = await app.inject(options);

        expect({ fault, ...response.json(), isShort: response.body.length < 500 }).toMatchObject({
          fault,
          statusCode: 400,
          parameter: expect.stringMatching(`^${parameter}`),
          isShort: true,
        });
      }
    },
  );

  it.each([
    ['malformed JSON', 'application/json', '{"palette":', 400],
    ['an empty body', 'application/json', '', 400],
    ['JSON that is not an object', 'application/json', '7', 400],
    ['another media type', 'application/xml', '<follows/>', 415],
    ['a body above 256 KiB', 'application/json', `"${'a'.repeat(256 * 1024)}"`, 413],
  ])('such as %s is refused naming the body', async (_description, contentType, body, statusCode) => {
    const { app } = await startApp();

    const response = await app.inject({
      method: 'PUT',
      url: '/follows',
      headers: { 'content-type': contentType },
      body,
    });

    expect(response.json()).toMatchObject({ statusCode, parameter: 'body' });
  });

  it.each([
    ['a malformed address', '/airport/%E0%A4/weather', { statusCode: 400, parameter: 'url' }],
    ['an unknown route', '/airports', { statusCode: 404, parameter: null }],
  ])('such as %s gets the shared error shape', async (_description, url, expected) => {
    const { app } = await startApp();

    expect((await app.inject(url)).json()).toMatchObject(expected);
  });
});
