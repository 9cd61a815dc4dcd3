import { z } from 'zod';
import { defineConfig, listVariable, textVariable, urlVariable } from '../common/config.js';
import { icaoSchema } from '../common/icao.schema.js';

export const weatherConfig = defineConfig(
  'weather',
  z
    .object({
      AVIATION_WEATHER_BASE_URL: urlVariable('https://aviationweather.gov'),
      FAA_ATIS_BASE_URL: urlVariable('https://atis.info/api'),
      HONG_KONG_ATIS_URL: urlVariable('https://atis.cad.gov.hk/ATIS/ATISweb/atis.php'),
      NAV_CANADA_ATIS_URL: urlVariable(),
      NAV_CANADA_AIRPORTS: listVariable('CYYZ,CYVR,CYUL,CYYC,CYEG,CYOW,CYWG,CYHZ').pipe(z.array(icaoSchema)),
      AIRFRAMES_BASE_URL: urlVariable('https://api.airframes.io'),
      AIRFRAMES_API_KEY: textVariable(),
    })
    .transform((env) => ({
      aviationWeatherBaseUrl: env.AVIATION_WEATHER_BASE_URL,
      faaAtisBaseUrl: env.FAA_ATIS_BASE_URL,
      hongKongAtisUrl: env.HONG_KONG_ATIS_URL,
      navCanadaAtisUrl: env.NAV_CANADA_ATIS_URL,
      navCanadaAirports: env.NAV_CANADA_AIRPORTS,
      airframesBaseUrl: env.AIRFRAMES_BASE_URL,
      airframesApiKey: env.AIRFRAMES_API_KEY,
    })),
);
