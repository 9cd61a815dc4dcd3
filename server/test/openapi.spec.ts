import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { OPENAPI_PATH, renderOpenApiDocument } from '../scripts/openapi-document.js';

it('keeps openapi.json current with the schemas', async () => {
  expect(await readFile(OPENAPI_PATH, 'utf8'), 'Run npm run generate:openapi').toBe(await renderOpenApiDocument());
});
