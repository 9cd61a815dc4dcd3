import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { TabularText, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useUnits';
import type { Airport } from '@/lib/airports/airport';
import { formatLocalTime, formatZuluTime, MINUTE_MS } from '@/lib/format/time';
import { type AltitudeUnit, formatAltitude, METERS_PER_FT } from '@/lib/format/units';
import { computeDensityAltitudeFt } from '@/lib/weather/densityAltitude';
import { getSunTimes } from '@/lib/weather/sunTimes';
import type { MetarSummary } from '@/lib/weather/weatherSummary';
import { SPACING } from '@/theme/metrics';
import { EstimatePill } from './EstimatePill';
import { StatGrid, type StatValue } from './StatGrid';

const DENSITY_ALTITUDE_STEP_FT = 100;
const POLAR_LABELS = { polarDay: 'Polar day', polarNight: 'Polar night' };

function buildTimeStats(airport: Airport, nowMs: number): StatValue[] {
  const { sunriseMs, sunsetMs, polarState } = getSunTimes(airport, nowMs);
  const buildStat = (label: string, timeMs: number | null): StatValue =>
    timeMs === null
      ? { label, value: 'None', detail: polarState ? POLAR_LABELS[polarState] : 'Not today' }
      : { label, value: formatLocalTime(timeMs, airport.timeZone), detail: formatZuluTime(timeMs) };
  return [buildStat('Local time', nowMs), buildStat('Sunrise', sunriseMs), buildStat('Sunset', sunsetMs)];
}

function buildDensityAltitudeStat({ elevationFt }: Airport, metar: MetarSummary | null, unit: AltitudeUnit): StatValue {
  const label = 'Density altitude';
  if (elevationFt === null) return { label, value: 'Unknown' };
  if (metar === null || metar.isOld) return { label, value: 'Unknown', detail: 'No current METAR' };
  const { temperatureC, qnhHpa } = metar.report;
  if (temperatureC === null || qnhHpa === null) return { label, value: 'Unknown', detail: 'No temperature or QNH' };

  const altitudeFt = computeDensityAltitudeFt(elevationFt, temperatureC, qnhHpa);
  const roundedFt = Math.round(altitudeFt / DENSITY_ALTITUDE_STEP_FT) * DENSITY_ALTITUDE_STEP_FT;
  return { label, value: formatAltitude(roundedFt, unit), detail: `From METAR ${formatZuluTime(metar.reportedAtMs)}` };
}

export function FieldFactsCard({ airport, metar }: { airport: Airport; metar: MetarSummary | null }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const { altUnit } = useUnits();
  const stats = [
    ...buildTimeStats(airport, nowMs),
    {
      label: 'Elevation',
      value: airport.elevationFt === null ? 'Unknown' : formatAltitude(airport.elevationFt, altUnit),
    },
    buildDensityAltitudeStat(airport, metar, altUnit),
  ];
  return (
    <Card role="region" aria-label="Field facts" title="Field facts" accessory={<EstimatePill />}>
      <StatGrid stats={stats} />
      {airport.runways.length > 0 && (
        <>
          <Divider />
          <View style={styles.runways}>
            {airport.runways.map(({ ends: [first, second], lengthM }, index) => (
              <View key={index} accessible style={styles.runway}>
                <Text>{`Runway ${first.ident}/${second.ident}`}</Text>
                <TabularText color="secondary">
                  {lengthM === null ? 'Length unknown' : formatAltitude(lengthM / METERS_PER_FT, altUnit)}
                </TabularText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  runways: { gap: SPACING.sm },
  runway: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
