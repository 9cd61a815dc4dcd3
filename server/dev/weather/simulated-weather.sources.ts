import type { Airport } from '../../src/airports/airport.js';
import { ATIS_FEEDS, METAR_FEED, TAF_FEED } from '../../src/weather/feeds/feed-definitions.js';
import { isFaaAirport } from '../../src/weather/providers/faa-atis.source.js';
import { isHongKongAirport } from '../../src/weather/providers/hong-kong-atis.source.js';
import type { AtisProvider, AtisSource, ReportSource, WeatherSources } from '../../src/weather/weather.sources.js';
import type { ScenarioRegistry } from '../scenario/scenario.registry.js';
import type { WeatherSimulator } from './weather-simulator.js';

export function createSimulatedWeatherSources(simulator: WeatherSimulator, scenario: ScenarioRegistry): WeatherSources {
  function createSource<Report>(feedName: string, listReports: () => Report[]): ReportSource<Report> {
    return {
      fetchReports: async () => {
        scenario.throwIfFailing(feedName);
        return listReports();
      },
    };
  }

  function createAtisSource(provider: AtisProvider): AtisSource {
    const coversAirport = (airport: Airport): boolean => getAtisProvider(airport) === provider;
    return { ...createSource(ATIS_FEEDS[provider].name, () => simulator.listAtis(coversAirport)), coversAirport };
  }

  return {
    metar: createSource(METAR_FEED.name, () => simulator.listMetars()),
    taf: createSource(TAF_FEED.name, () => simulator.listTafs()),
    atis: {
      faa: createAtisSource('faa'),
      hongKongCad: createAtisSource('hongKongCad'),
      navCanada: createAtisSource('navCanada'),
      airframes: createAtisSource('airframes'),
    },
  };
}

export function getAtisProvider(airport: Airport): AtisProvider {
  if (isFaaAirport(airport)) return 'faa';
  if (isHongKongAirport(airport)) return 'hongKongCad';
  return airport.countryCode === 'CA' ? 'navCanada' : 'airframes';
}
