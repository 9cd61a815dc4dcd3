import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatZuluTime } from '@/lib/format/time';
import { type RunwayCodes, selectRunwayCondition } from '@/lib/weather/runwayCondition';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { type ColorName, getTint } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { EstimatePill } from './EstimatePill';
import { MissingReport } from './MissingReport';
import { ReportAge } from './ReportAge';

/** Indexed by the runway condition code. */
const CODE_COLORS: ColorName[] = ['urgent', 'urgent', 'urgent', 'warning', 'warning', 'good', 'good'];

function RunwayCodesRow({
  runwayCodes: { runway, codes, description },
  isOld,
}: {
  runwayCodes: RunwayCodes;
  isOld: boolean;
}): ReactElement {
  const colors = useColors();
  const isAllRunways = runway === 'ALL';
  const label = `${isAllRunways ? 'All runways' : `Runway ${runway}`}, condition codes ${codes.join(', ')}. ${description}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Text variant="strong" style={styles.runway}>
        {isAllRunways ? 'All' : runway}
      </Text>
      <View style={styles.body}>
        <View style={styles.codes}>
          {codes.map((code, index) => {
            const color = isOld ? 'secondary' : (CODE_COLORS[code] ?? 'secondary');
            return (
              <View key={index} style={[styles.code, { backgroundColor: getTint(colors[color]) }]}>
                <Text variant="strong" color={color}>
                  {code}
                </Text>
              </View>
            );
          })}
        </View>
        <Text variant="support">{description}</Text>
      </View>
    </View>
  );
}

export function RunwayConditionCard({ summary: { metar, atis, nowMs } }: { summary: WeatherSummary }): ReactElement {
  const condition = selectRunwayCondition(
    metar?.report ?? null,
    atis.map(({ report }) => report),
    nowMs,
  );
  return (
    <Card role="region" aria-label="Runway condition" title="Runway condition" accessory={<EstimatePill />}>
      {condition === null && (
        <MissingReport title="No report" explanation="This does not mean that the runway is dry." />
      )}
      {condition?.source === 'ATIS' &&
        condition.runways.map((runwayCodes) => (
          <RunwayCodesRow key={runwayCodes.runway} runwayCodes={runwayCodes} isOld={condition.isOld} />
        ))}
      {condition?.source === 'METAR' && (
        <Text color={condition.isOld ? 'secondary' : 'foreground'}>{condition.states.join('\n')}</Text>
      )}
      {condition && (
        <ReportAge
          time={condition}
          nowMs={nowMs}
          prefix={`${condition.source} ${formatZuluTime(condition.reportedAtMs)}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  runway: { minWidth: 36, paddingTop: SPACING.xs },
  body: { flex: 1, gap: SPACING.xs },
  codes: { flexDirection: 'row', gap: SPACING.xs },
  code: { flex: 1, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.tile - 3 },
});
