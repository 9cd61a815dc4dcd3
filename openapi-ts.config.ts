import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: process.env.API_TYPES_DIRECTORY ?? 'src/services/api/generated' },
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
  logs: { file: false, level: 'silent' },
});
