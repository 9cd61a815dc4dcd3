import { z } from 'zod';
import { defineConfig, integerVariable, textVariable, urlVariable } from '../common/config.js';

export const schipholConfig = defineConfig(
  'schiphol',
  z
    .object({
      SCHIPHOL_BASE_URL: urlVariable('https://api.schiphol.nl/public/public-flights/v4'),
      SCHIPHOL_TOKEN_URL: urlVariable('https://api.auth.schiphol.nl/oauth/token'),
      SCHIPHOL_CLIENT_ID: textVariable(),
      SCHIPHOL_CLIENT_SECRET: textVariable(),
      SCHIPHOL_REQUESTS_PER_MINUTE: integerVariable(80, { min: 1 }),
      SCHIPHOL_CDM_URL: urlVariable(),
      SCHIPHOL_CDM_LOOKUPS_PER_MINUTE: integerVariable(60, { min: 2 }),
    })
    .transform((env) => {
      const { SCHIPHOL_BASE_URL: baseUrl, SCHIPHOL_TOKEN_URL: tokenUrl, SCHIPHOL_CDM_URL: cdmUrl } = env;
      const { SCHIPHOL_CLIENT_ID: clientId, SCHIPHOL_CLIENT_SECRET: clientSecret } = env;
      return {
        board:
          baseUrl && tokenUrl && clientId && clientSecret
            ? { baseUrl, tokenUrl, clientId, clientSecret, requestsPerMinute: env.SCHIPHOL_REQUESTS_PER_MINUTE }
            : null,
        slotTimes: cdmUrl ? { url: cdmUrl, lookupsPerMinute: env.SCHIPHOL_CDM_LOOKUPS_PER_MINUTE } : null,
      };
    }),
);
