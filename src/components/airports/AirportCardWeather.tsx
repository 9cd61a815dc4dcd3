import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { AtisLetterTile } from '@/components/weather/AtisLetterTile';
import { AtisSourceBadge } from '@/components/weather/AtisSourceBadge';
import { CategoryPill } from '@/components/weather/CategoryPill';
import { LimitWarnings } from '@/components/weather/LimitWarnings';
import { ReportAge } from '@/components/weather/ReportAge';
import { SmallWindDial } from '@/components/weather/SmallWindDial';
import { TafBand } from '@/components/weather/TafBand';
import { useLimitAssessment } from '@/hooks/useLimitAssessment';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { SPACING } from '@/theme/metrics';
import { AirportCardHeading } from './AirportCardHeading';

/** In a narrower window the source and age take a line of their own. */
const MIN_TWO_COLUMN_WIDTH = 360;

interface SummaryProps {
  summary: WeatherSummary;
}

function CurrentConditions({ summary: { wind, metar, nowMs } }: SummaryProps): ReactElement {
  return (
    <View style={styles.conditions}>
      {wind ? (
        <View role="img" aria-label={`Wind ${wind.spokenText}`}>
          <Text variant="value" color={wind.isOld ? 'secondary' : 'foreground'}>
            {wind.text}
          </Text>
        </View>
      ) : (
        <Text variant="strong" color="secondary">
          No wind report
        </Text>
      )}
      {wind?.source === 'ATIS' && <Text variant="caption">Wind from the ATIS</Text>}
      {metar?.conditionsText ? <Text variant="support">{metar.conditionsText}</Text> : null}
      {metar?.isOld && <ReportAge prefix="METAR" time={metar} nowMs={nowMs} />}
    </View>
  );
}

/** One age stands for both ATIS letters, so it is the older one. Without an ATIS it is the age of the METAR. */
function ReportSource({ summary: { atis, metar, nowMs } }: SummaryProps): ReactElement | null {
  const style = useSafeAreaFrame().width < MIN_TWO_COLUMN_WIDTH ? styles.sourceLine : styles.sourceColumn;
  const oldestAtis = minBy(atis, ({ reportedAtMs }) => reportedAtMs);
  if (oldestAtis) {
    return (
      <View style={style}>
        <AtisSourceBadge source={oldestAtis.report.source} />
        <ReportAge time={oldestAtis} nowMs={nowMs} />
      </View>
    );
  }
  if (metar === null || metar.isOld) return null;
  return (
    <View style={style}>
      <Text variant="caption">METAR</Text>
      <ReportAge time={metar} nowMs={nowMs} />
    </View>
  );
}

export function AirportCardWeather({ summary }: SummaryProps): ReactElement {
  const { earliest: exceedances } = useLimitAssessment(summary);
  return (
    <>
      <AirportCardHeading airport={summary.airport} category={<CategoryPill metar={summary.metar} />}>
        {summary.atis.map((atis) => (
          <AtisLetterTile key={atis.report.type} atis={atis} />
        ))}
        {summary.missingAtisText !== null && (
          <Text variant="caption" style={styles.missingAtis}>
            {summary.missingAtisText}
          </Text>
        )}
      </AirportCardHeading>
      <View style={styles.windRow}>
        <SmallWindDial summary={summary} />
        <View style={styles.reports}>
          <CurrentConditions summary={summary} />
          <ReportSource summary={summary} />
        </View>
      </View>
      <TafBand hours={summary.tafHours} />
      <LimitWarnings exceedances={exceedances} nowMs={summary.nowMs} />
    </>
  );
}

const styles = StyleSheet.create({
  missingAtis: { flexShrink: 1, paddingTop: SPACING.xs + 2, textAlign: 'right' },
  windRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: -SPACING.xs },
  reports: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  conditions: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: '55%' },
  sourceLine: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  sourceColumn: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: 3 },
});
