import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatLabelledLocalTime } from '@/lib/format/time';
import { describeConditions } from '@/lib/weather/conditionsText';
import { formatChangeLabel, formatForecastTime } from '@/lib/weather/forecastText';
import { computeForecastWind, describeForecastWind, hasDifferentWind } from '@/lib/weather/forecastWind';
import type { Forecast, TafHour } from '@/lib/weather/tafHours';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { getCategoryColor } from '@/theme/categoryColors';
import { SPACING } from '@/theme/metrics';
import { SmallWindDial } from '../SmallWindDial';

interface ForecastRowProps {
  label: string;
  forecast: Forecast;
  summary: WeatherSummary;
  showsWind: boolean;
}

function ForecastRow({ label, forecast, summary, showsWind }: ForecastRowProps): ReactElement {
  const units = useUnits();
  const forecastWind = computeForecastWind(forecast, summary);
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.labelRow}>
          <Pill label={forecast.category ?? 'Unknown'} color={getCategoryColor(forecast.category)} />
          <Text variant="support">{label}</Text>
        </View>
        <Text>{describeConditions(forecast.conditions, units) || 'No visibility or cloud given'}</Text>
        {showsWind && <Text variant="support">{describeForecastWind(forecastWind, units.speedUnit)}</Text>}
      </View>
      {showsWind && <SmallWindDial summary={summary} forecast={forecastWind} />}
    </View>
  );
}

interface TafHourPanelProps {
  hour: TafHour;
  summary: WeatherSummary;
  onSelect: (hour: TafHour | null) => void;
}

/** The selected hour in words. Its buttons are the full-size alternative to the timeline's narrow hours. */
export function TafHourPanel({ hour, summary, onSelect }: TafHourPanelProps): ReactElement {
  const units = useUnits();
  const index = summary.tafHours.indexOf(hour);
  const previousHour = summary.tafHours[index - 1] ?? null;
  const nextHour = summary.tafHours[index + 1] ?? null;
  const { prevailing } = hour;
  const prevailingText = describeConditions(prevailing.conditions, units);
  // A deterioration prevails from the start of its BECMG group, so that group can repeat the prevailing conditions.
  const changes = hour.changes.filter(
    (change) => hasDifferentWind(change, prevailing) || describeConditions(change.conditions, units) !== prevailingText,
  );
  return (
    <>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.title}>
          <Text variant="value">{`Forecast ${formatForecastTime(prevailing.fromMs)}`}</Text>
          <Text variant="support">{formatLabelledLocalTime(prevailing.fromMs, summary.airport.timeZone)}</Text>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label="Previous hour"
            disabled={!previousHour}
            onPress={() => onSelect(previousHour)}
          />
          <IconButton icon={ChevronRight} label="Next hour" disabled={!nextHour} onPress={() => onSelect(nextHour)} />
          <IconButton icon={X} label="Close forecast" onPress={() => onSelect(null)} />
        </View>
      </View>
      <ForecastRow label="Prevailing" forecast={prevailing} summary={summary} showsWind />
      {changes.map((change, changeIndex) => (
        <ForecastRow
          key={changeIndex}
          label={formatChangeLabel(change)}
          forecast={change}
          summary={summary}
          showsWind={hasDifferentWind(change, prevailing)}
        />
      ))}
      <Text variant="caption">Runway winds are an unofficial estimate</Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
