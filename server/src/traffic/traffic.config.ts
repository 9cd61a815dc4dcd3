import { z } from 'zod';
import { defineConfig, integerVariable, textVariable, urlVariable } from '../common/config.js';
import { ADSB_PROVIDERS } from './providers/adsb-providers.js';

const providerVariable = textVariable()
  .transform((value) => value ?? 'adsblol')
  .pipe(z.enum(['adsblol', 'flyitalyadsb']));

export const trafficConfig = defineConfig(
  'traffic',
  z
    .object({
      ADSB_PROVIDER: providerVariable,
      // Unset means the address of the provider; empty turns the source off.
      ADSB_BASE_URL: z.undefined().or(urlVariable()).optional(),
      ADSB_API_KEY: textVariable(),
      ADSB_CONTACT: textVariable().pipe(
        z
          .string()
          .regex(/^[ -~]+$/, 'expected printable ASCII')
          .nullable(),
      ),
      ADSB_REQUESTS_PER_MINUTE: integerVariable(0),
      ADSB_REQUESTS_PER_DAY: integerVariable(0),
      ADSB_HISTORY_DAYS: integerVariable(7, { min: 1, max: 90 }),
      ROUTES_BASE_URL: urlVariable('https://vrs-standing-data.adsb.lol'),
    })
    .transform((env) => {
      const provider = ADSB_PROVIDERS[env.ADSB_PROVIDER];
      return {
        provider,
        adsbBaseUrl: env.ADSB_BASE_URL === undefined ? provider.baseUrl : env.ADSB_BASE_URL,
        apiKey: env.ADSB_API_KEY,
        contact: env.ADSB_CONTACT,
        quota: {
          requestsPerMinute: env.ADSB_REQUESTS_PER_MINUTE || provider.freeQuota.requestsPerMinute,
          requestsPerDay: env.ADSB_REQUESTS_PER_DAY || provider.freeQuota.requestsPerDay,
        },
        historyDays: provider.hasDailyTraces ? env.ADSB_HISTORY_DAYS : 0,
        routesBaseUrl: env.ROUTES_BASE_URL,
      };
    }),
);
