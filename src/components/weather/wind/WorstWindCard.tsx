import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatZuluTime } from '@/lib/format/time';
import { formatChangeLabel, formatForecastTime } from '@/lib/weather/forecastText';
import { computeForecastWind, describeForecastWind, hasDifferentWind } from '@/lib/weather/forecastWind';
import type { Exceedance } from '@/lib/weather/personalLimits';
import type { TafHour } from '@/lib/weather/tafHours';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import type { Wind } from '@/lib/wind/wind';
import { formatSpokenWind, formatWind, formatWindSector } from '@/lib/wind/windText';
import { createThemedStyles } from '@/theme/themeContext';
import { EstimatePill } from '../EstimatePill';
import { LimitWarnings } from '../LimitWarnings';
import { MissingReport } from '../MissingReport';
import { ReportAge } from '../ReportAge';
import { RunwayWindRows } from './RunwayWindRows';
import { UnknownRunwayNote } from './UnknownRunwayNote';
import { WindDial } from './WindDial';

function WindHeadline({ wind, isOld }: { wind: Wind; isOld: boolean }): ReactElement {
  const styles = useStyles();
  const { speedUnit } = useUnits();
  const sector = formatWindSector(wind);
  return (
    <>
      <View accessible role="img" aria-label={formatSpokenWind(wind, speedUnit)}>
        <Text variant="code" color={isOld ? 'secondary' : 'foreground'} style={styles.centered}>
          {formatWind(wind, speedUnit)}
        </Text>
      </View>
      {sector && <Text variant="support">{`Varying ${sector}`}</Text>}
    </>
  );
}

function ForecastWindChanges({ hour, summary }: { hour: TafHour; summary: WeatherSummary }): ReactElement {
  const { speedUnit } = useUnits();
  const changes = hour.changes.filter((change) => hasDifferentWind(change, hour.prevailing));
  return (
    <>
      {changes.map((change, index) => (
        <Text key={index} variant="support" color="foreground">
          {`${formatChangeLabel(change)}: ${describeForecastWind(computeForecastWind(change, summary), speedUnit)}`}
        </Text>
      ))}
    </>
  );
}

function describeMissingRunways({ airport, runways }: WeatherSummary): string | null {
  if (runways.isInUseKnown || runways.openRunways.length > 0) return null;
  return airport.runways.length === 0 ? 'No runway data for this airport' : 'The ATIS reports every runway closed';
}

interface WorstWindCardProps {
  summary: WeatherSummary;
  /** Replaces the reported wind. */
  forecastHour: TafHour | null;
  exceedances: Exceedance[];
  onClearForecast: () => void;
}

export function WorstWindCard({
  summary,
  forecastHour,
  exceedances,
  onClearForecast,
}: WorstWindCardProps): ReactElement {
  const styles = useStyles();
  const { airport, runways, nowMs } = summary;
  const reported = forecastHour ? null : summary.wind;
  const { wind, runwayWinds } = forecastHour
    ? computeForecastWind(forecastHour.prevailing, summary)
    : { wind: reported?.wind ?? null, runwayWinds: summary.runwayWinds };
  const isOld = reported?.isOld ?? false;
  const missingRunwaysText = describeMissingRunways(summary);
  return (
    <Card
      role="region"
      aria-label="Worst wind"
      title="Worst wind"
      accessory={<EstimatePill />}
      style={forecastHour && styles.forecastCard}
    >
      {forecastHour && (
        <Banner
          icon={Clock}
          color="accent"
          message={`Forecast for ${formatForecastTime(forecastHour.prevailing.fromMs)}`}
          action={{ label: 'Back to now', onPress: onClearForecast }}
        />
      )}
      {wind && (
        <WindDial
          airport={airport}
          activeRunways={runways.isInUseKnown ? runways.activeRunways : []}
          labelledIdents={runways.isInUseKnown ? undefined : runwayWinds.map((runway) => runway.ident)}
          northDeg={summary.northReference === 'magnetic' ? summary.variationDeg : 0}
          wind={wind}
          windColor={isOld ? 'secondary' : 'accent'}
        />
      )}
      {wind ? (
        <View style={styles.headline}>
          <WindHeadline wind={wind} isOld={isOld} />
          {reported && (
            <ReportAge
              time={reported}
              nowMs={nowMs}
              prefix={`${reported.source} ${formatZuluTime(reported.reportedAtMs)}`}
            />
          )}
          {forecastHour && (
            <Text variant="caption">{runways.isInUseKnown ? 'TAF, on the runways in use now' : 'TAF'}</Text>
          )}
        </View>
      ) : (
        <MissingReport
          title="Wind not known"
          explanation={
            forecastHour ? 'The TAF gives no wind for this hour.' : 'No report gives a wind for this airport.'
          }
        />
      )}
      {missingRunwaysText && <Text variant="support">{missingRunwaysText}</Text>}
      {!runways.isInUseKnown && missingRunwaysText === null && <UnknownRunwayNote icao={airport.icao} nowMs={nowMs} />}
      {wind && <RunwayWindRows wind={wind} runwayWinds={runwayWinds} isOld={isOld} />}
      {forecastHour && <ForecastWindChanges hour={forecastHour} summary={summary} />}
      <LimitWarnings exceedances={exceedances} nowMs={nowMs} isSingleHour={forecastHour !== null} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    forecastCard: { borderColor: colors.accent },
    headline: { alignItems: 'center', gap: 2 },
    centered: { textAlign: 'center' },
  }),
);
