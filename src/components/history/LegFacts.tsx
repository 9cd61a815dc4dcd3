import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Pill } from '@/components/ui/Pill';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabularText, Text } from '@/components/ui/Text';
import { useTrafficSource } from '@/hooks/map/useTrafficSource';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useUnits';
import { PHASE_LABELS } from '@/lib/format/phases';
import { formatDuration, formatZuluTime, MINUTE_MS } from '@/lib/format/time';
import { formatAltitude, formatDistance } from '@/lib/format/units';
import { getMaxAltitudeFt } from '@/lib/history/altitudeProfile';
import { getLegStatus, LEG_STATUS_LABELS } from '@/lib/history/legStatus';
import { getAirborneTimeMs } from '@/lib/history/legText';
import type { Leg, PhaseChange } from '@/services/api/generated/types.gen';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';
import { LegEnds } from './LegEnds';
import { StatRow } from './StatRow';
import { STATUS_COLORS } from './statusColors';

const DOT_SIZE = 9;

function isTimeEstimated({ phase }: PhaseChange, index: number, leg: Leg): boolean {
  return (phase === 'takeoff' && index === 0 && leg.isOffAtEstimated) || (phase === 'landed' && leg.isOnAtEstimated);
}

function PhaseTimeline({ leg }: { leg: Leg }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {leg.phases.map((change, index) => (
        <View key={index} accessible role="group" style={styles.phase}>
          <View style={styles.rail}>
            <View style={[styles.railLine, index === 0 && styles.hidden]} />
            <View style={styles.dot} />
            <View style={[styles.railLine, index === leg.phases.length - 1 && styles.hidden]} />
          </View>
          <Text style={styles.phaseName}>{PHASE_LABELS[change.phase]}</Text>
          <TabularText variant="support" style={styles.phaseTime}>
            {`${isTimeEstimated(change, index, leg) ? 'about ' : ''}${formatZuluTime(change.at)}`}
          </TabularText>
        </View>
      ))}
    </View>
  );
}

/** The scrolling panel beside or below a leg's track. */
export function LegFacts({ leg }: { leg: Leg }): ReactElement {
  const styles = useStyles();
  const { altUnit } = useUnits();
  const source = useTrafficSource();
  const status = getLegStatus(leg, useNow(MINUTE_MS));
  const maxAltitudeFt = getMaxAltitudeFt(leg);
  const isWhole = leg.offAt !== null && leg.onAt !== null;
  return (
    <ScrollContent>
      <Card title="Local times" accessory={<Pill label={LEG_STATUS_LABELS[status]} color={STATUS_COLORS[status]} />}>
        <LegEnds leg={leg} status={status} />
        <Divider />
        <StatRow
          stats={[
            { label: isWhole ? 'Airborne' : 'Tracked', value: formatDuration(getAirborneTimeMs(leg)) },
            { label: 'Distance', value: formatDistance(leg.distanceNm) },
            { label: 'Highest', value: maxAltitudeFt === null ? '—' : formatAltitude(maxAltitudeFt, altUnit) },
          ]}
        />
      </Card>
      <Card title="Phases · UTC">
        <PhaseTimeline leg={leg} />
      </Card>
      {source && (
        <Text variant="caption" style={styles.credit}>
          {source.credit}
        </Text>
      )}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    phase: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    rail: { alignSelf: 'stretch', alignItems: 'center' },
    railLine: { flex: 1, width: 1.5, backgroundColor: colors.border },
    hidden: { opacity: 0 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
    phaseName: { flexGrow: 1, paddingVertical: SPACING.xs + 1 },
    phaseTime: { flexShrink: 1, textAlign: 'right' },
    credit: { textAlign: 'center' },
  }),
);
