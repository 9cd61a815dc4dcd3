import { z } from 'zod';
import { defineConfig, integerVariable, listVariable, textVariable } from './common/config.js';

export const serverConfig = defineConfig(
  'server',
  z
    .object({
      HOST: textVariable(),
      PORT: integerVariable(3000, { max: 65_535 }),
      LOG_LEVEL: textVariable().pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']).nullable()),
      RATE_LIMIT_PER_MINUTE: integerVariable(600),
      TRUSTED_PROXIES: listVariable(),
      CORS_ORIGINS: listVariable(),
    })
    .transform((env) => ({
      host: env.HOST ?? '127.0.0.1',
      port: env.PORT,
      logLevel: env.LOG_LEVEL ?? 'info',
      rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
      trustedProxies: env.TRUSTED_PROXIES,
      corsOrigins: env.CORS_ORIGINS,
    })),
);
