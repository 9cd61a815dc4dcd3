import { type ReactElement, useState } from 'react';
import { useLimitAssessment } from '@/hooks/useLimitAssessment';
import type { TafHour } from '@/lib/weather/tafHours';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import type { AirportWeather } from '@/services/api/generated';
import { playSelectionHaptic } from '@/services/haptics';
import { AtisCard } from './atis/AtisCard';
import { MetarCard } from './MetarCard';
import { RunwayConditionCard } from './RunwayConditionCard';
import { TafCard } from './taf/TafCard';
import { MagneticWindControl } from './wind/MagneticWindControl';
import { WorstWindCard } from './wind/WorstWindCard';

/** The reports of one airport. The selected TAF hour is shared by the TAF and the worst wind. */
export function WeatherSections({
  weather,
  summary,
}: {
  weather: AirportWeather;
  summary: WeatherSummary;
}): ReactElement {
  const { earliest, earliestForecast, byHour } = useLimitAssessment(summary);
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  const selectedIndex = summary.tafHours.findIndex((hour) => hour.startMs === selectedStartMs);
  const selectedHour = summary.tafHours[selectedIndex] ?? null;

  function selectHour(hour: TafHour | null): void {
    playSelectionHaptic();
    setSelectedStartMs(hour?.startMs ?? null);
  }

  return (
    <>
      <AtisCard summary={summary} isFeedUnreachable={weather.atisStatus === 'unreachable'} />
      <WorstWindCard
        summary={summary}
        forecastHour={selectedHour}
        exceedances={byHour[selectedIndex] ?? earliest}
        onClearForecast={() => selectHour(null)}
      />
      <RunwayConditionCard summary={summary} />
      <MetarCard summary={summary} />
      <TafCard
        taf={weather.taf}
        summary={summary}
        exceedancesByHour={byHour}
        exceedances={byHour[selectedIndex] ?? earliestForecast}
        selectedHour={selectedHour}
        onSelectHour={selectHour}
      />
      <MagneticWindControl summary={summary} />
    </>
  );
}
