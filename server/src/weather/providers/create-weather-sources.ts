import type { ConfigType } from '@nestjs/config';
import { UpstreamClient } from '../../upstream/upstream-client.js';
import type { upstreamConfig } from '../../upstream/upstream.config.js';
import type { weatherConfig } from '../weather.config.js';
import type { WeatherSources } from '../weather.sources.js';
import { AirframesAtisSource } from './airframes-atis.source.js';
import { FaaAtisSource } from './faa-atis.source.js';
import { HongKongAtisSource } from './hong-kong-atis.source.js';
import { MetarSource } from './metar.source.js';
import { NavCanadaAtisSource } from './nav-canada-atis.source.js';
import { TafSource } from './taf.source.js';

const MEBIBYTE = 1024 * 1024;
/** The TAF file, the largest, is about 5 MiB. */
const MAX_BULK_BYTES = 64 * MEBIBYTE;
const MAX_SINGLE_AIRPORT_BYTES = MEBIBYTE;

export function createWeatherSources(
  config: ConfigType<typeof weatherConfig>,
  { timeoutMs }: ConfigType<typeof upstreamConfig>,
): WeatherSources {
  const { aviationWeatherBaseUrl, faaAtisBaseUrl, hongKongAtisUrl, navCanadaAtisUrl } = config;
  const { navCanadaAirports, airframesBaseUrl, airframesApiKey } = config;
  const bulkClient = new UpstreamClient({ timeoutMs, maxBytes: MAX_BULK_BYTES });
  const airportClient = new UpstreamClient({ timeoutMs, maxBytes: MAX_SINGLE_AIRPORT_BYTES });
  return {
    metar: aviationWeatherBaseUrl ? new MetarSource(bulkClient, aviationWeatherBaseUrl) : null,
    taf: aviationWeatherBaseUrl ? new TafSource(bulkClient, aviationWeatherBaseUrl) : null,
    atis: {
      faa: faaAtisBaseUrl ? new FaaAtisSource(bulkClient, faaAtisBaseUrl) : null,
      hongKongCad: hongKongAtisUrl ? new HongKongAtisSource(airportClient, hongKongAtisUrl) : null,
      navCanada: navCanadaAtisUrl ? new NavCanadaAtisSource(airportClient, navCanadaAtisUrl, navCanadaAirports) : null,
      airframes:
        airframesBaseUrl && airframesApiKey
          ? new AirframesAtisSource(bulkClient, airframesBaseUrl, airframesApiKey)
          : null,
    },
  };
}
