import { z } from 'zod';
import { defineConfig, textVariable } from '../common/config.js';

export const databaseConfig = defineConfig(
  'database',
  z
    .object({
      DATABASE_URL: textVariable().pipe(
        z
          .string()
          .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
          .nullable(),
      ),
    })
    .transform((env) => ({ url: env.DATABASE_URL })),
);
