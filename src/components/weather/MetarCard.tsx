import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatZuluTime } from '@/lib/format/time';
import { UNIT_LABELS, type Units } from '@/lib/format/units';
import {
  describeCeiling,
  describeCloudLayer,
  describeRunwayVisualRange,
  formatPressure,
  formatTemperature,
  formatVisibility,
} from '@/lib/weather/conditionsText';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { convertWind } from '@/lib/wind/northReference';
import { readCodedWind } from '@/lib/wind/wind';
import { formatSpokenWind, formatWindDirection, formatWindSpeed } from '@/lib/wind/windText';
import type { DecodedGroup, MetarReport } from '@/services/api/generated';
import { FactRow } from './FactRow';
import { MissingReport } from './MissingReport';
import { NearestStation } from './NearestStation';
import { ReportAge } from './ReportAge';
import { StatGrid, type StatValue } from './StatGrid';

const UNKNOWN = 'Unknown';

function buildWindStat(metar: MetarReport, summary: WeatherSummary, { speedUnit }: Units): StatValue {
  const trueWind = readCodedWind(metar);
  if (trueWind === null) return { label: 'Wind', value: UNKNOWN };
  const wind = convertWind(trueWind, summary.northReference, summary.variationDeg);
  return {
    label: 'Wind',
    value: formatWindDirection(wind),
    detail: wind.kind === 'calm' ? null : formatWindSpeed(wind, speedUnit),
    spokenLabel: `Wind ${formatSpokenWind(wind, speedUnit)}`,
  };
}

function formatCelsius(temperatureC: number | null): string {
  return temperatureC === null ? UNKNOWN : `${formatTemperature(temperatureC)}C`;
}

function buildStats(metar: MetarReport, summary: WeatherSummary, units: Units): StatValue[] {
  const { visibilityM, visibilityQualifier, temperatureC, dewPointC, qnhHpa } = metar;
  return [
    buildWindStat(metar, summary, units),
    {
      label: 'Visibility',
      value: visibilityM === null ? UNKNOWN : formatVisibility(visibilityM, units.visibilityUnit, visibilityQualifier),
    },
    { label: 'Ceiling', ...describeCeiling(metar, units.altUnit) },
    { label: 'Temp', value: formatCelsius(temperatureC) },
    {
      label: 'Dew point',
      value: formatCelsius(dewPointC),
      detail:
        temperatureC === null || dewPointC === null ? null : `Spread ${formatTemperature(temperatureC - dewPointC)}`,
    },
    qnhHpa === null
      ? { label: 'QNH', value: UNKNOWN }
      : { label: 'QNH', value: formatPressure(qnhHpa, units.pressureUnit), detail: UNIT_LABELS[units.pressureUnit] },
  ];
}

function describeGroups(groups: DecodedGroup[]): string[] {
  return groups.map(({ description }) => upperFirst(description));
}

export function MetarCard({ summary }: { summary: WeatherSummary }): ReactElement {
  const units = useUnits();
  const { airport, metar, nowMs } = summary;
  if (metar === null) {
    return (
      <Card role="region" aria-label="METAR" title="METAR">
        <MissingReport title="No METAR" explanation="No observation has been received from this airport." />
        <NearestStation airport={airport} />
      </Card>
    );
  }

  const { report } = metar;
  const color = metar.isOld ? 'secondary' : 'foreground';
  const cloudLines = report.clouds.map((layer) => upperFirst(describeCloudLayer(layer, units.altUnit)));
  return (
    <Card
      role="region"
      aria-label="METAR"
      title="METAR"
      accessory={<ReportAge time={metar} nowMs={nowMs} prefix={formatZuluTime(metar.reportedAtMs)} />}
    >
      <Text variant="mono" color={color} selectable>
        {report.raw}
      </Text>
      <Divider />
      <StatGrid stats={buildStats(report, summary, units)} color={color} />
      <FactRow label="Weather" lines={describeGroups(report.weather)} color={color} />
      <FactRow label="Sky" lines={report.clearSky ? describeGroups([report.clearSky]) : cloudLines} color={color} />
      <FactRow
        label="RVR"
        lines={report.runwayVisualRanges.map((rvr) => describeRunwayVisualRange(rvr, units.visibilityUnit))}
        color={color}
      />
      <FactRow label="Recent" lines={describeGroups(report.recentWeather)} color={color} />
      {metar.isOld && <NearestStation airport={airport} />}
    </Card>
  );
}
