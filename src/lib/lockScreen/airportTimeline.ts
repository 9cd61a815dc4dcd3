import { compact, uniq } from 'es-toolkit';
import type { AirportWeather } from '@/services/api/generated';
import type { Airport } from '../airports/airport';
import { formatZuluTime } from '../format/time';
import { ATIS_MAX_AGE_MS, METAR_MAX_AGE_MS } from '../weather/staleness';
import { summarizeWeather, type WeatherSettings, type WeatherSummary } from '../weather/weatherSummary';
import type { AirportCardEntry, AirportCardProps } from './airportCard';

function buildEmptyCard({ icao, name }: Airport): AirportCardProps {
  return {
    icao,
    name,
    link: `rampside://airport/${icao}`,
    letters: '',
    atisLabel: '',
    isAtisOld: false,
    windLabel: 'No weather yet',
    isWindOld: false,
    category: 'none',
    reportLabel: 'Open Rampside',
    conditionsLabel: '',
    accessibilityLabel: `${icao}, no weather yet`,
  };
}

function buildCard({ airport, metar, atis, missingAtisText, wind }: WeatherSummary): AirportCardProps {
  const category = metar && !metar.isOld ? metar.category : null;
  const isAtisOld = atis.some(({ isOld }) => isOld);
  const letters = atis.map(({ report }) => report.letter ?? '–').join(' / ') + (isAtisOld ? ' old' : '');
  const windReport = wind ?? metar;
  const reportStatus = windReport?.isOld ? 'Old' : (category ?? wind?.source ?? 'METAR');
  const reportLabel = windReport ? `${reportStatus} · ${formatZuluTime(windReport.reportedAtMs)}` : 'No METAR';
  const atisTimes = uniq(atis.map(({ reportedAtMs }) => formatZuluTime(reportedAtMs)));
  return {
    ...buildEmptyCard(airport),
    letters,
    atisLabel: missingAtisText ?? `ATIS ${atisTimes.join(' / ')}`,
    isAtisOld,
    windLabel: wind?.text ?? 'No wind report',
    isWindOld: windReport?.isOld ?? false,
    category: category ?? 'none',
    reportLabel,
    conditionsLabel: metar && !metar.isOld ? metar.conditionsText : '',
    accessibilityLabel: compact([airport.icao, letters && `ATIS ${letters}`, wind?.spokenText, reportLabel]).join(', '),
  };
}

/** Returns the first millisecond at which each report is old. */
function listExpiryTimesMs({ metar, atis }: WeatherSummary): number[] {
  return compact([
    metar && metar.reportedAtMs + METAR_MAX_AGE_MS + 1,
    ...atis.map(({ reportedAtMs }) => reportedAtMs + ATIS_MAX_AGE_MS + 1),
  ]);
}

/** Returns the card at `nowMs`, then one for each later moment at which a report grows old. */
export function buildAirportTimeline(
  airport: Airport,
  weather: AirportWeather | null,
  settings: WeatherSettings,
  nowMs: number,
): AirportCardEntry[] {
  if (!weather) return [{ startsAtMs: nowMs, card: buildEmptyCard(airport) }];
  const summary = summarizeWeather(airport, weather, settings, nowMs);
  const laterEntries = uniq(listExpiryTimesMs(summary))
    .filter((timeMs) => timeMs > nowMs)
    .sort((first, second) => first - second)
    .map((startsAtMs) => ({ startsAtMs, card: buildCard(summarizeWeather(airport, weather, settings, startsAtMs)) }));
  return [{ startsAtMs: nowMs, card: buildCard(summary) }, ...laterEntries];
}
