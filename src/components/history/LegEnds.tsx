import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { MINUTE_MS } from '@/lib/format/time';
import { formatLegAge, LEG_STATUS_LABELS, type LegStatus } from '@/lib/history/legStatus';
import { describeArrival, describeDeparture, type LegEndText } from '@/lib/history/legText';
import type { Leg } from '@/services/api/generated/types.gen';
import { SPACING } from '@/theme/metrics';
import { AirportCode } from './AirportCode';
import { AltitudeChart } from './AltitudeChart';
import { STATUS_COLORS } from './statusColors';

const CHART_HEIGHT = 38;

interface LegEndProps {
  end: LegEndText;
  status: LegStatus;
  align: 'left' | 'right';
}

function LegEnd({ end, status, align }: LegEndProps): ReactElement {
  return (
    <View style={styles.end}>
      <Text variant="support" color={end.name ? 'secondary' : STATUS_COLORS[status]} style={{ textAlign: align }}>
        {end.name ?? LEG_STATUS_LABELS[status]}
      </Text>
      <Text style={{ textAlign: align }}>{end.time}</Text>
    </View>
  );
}

/** A leg's two airports and times, with its altitude profile between them. */
export function LegEnds({ leg, status }: { leg: Leg; status: LegStatus }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const arrival = status === 'inFlight' ? { name: null, time: formatLegAge(leg, nowMs) } : describeArrival(leg);
  return (
    <View>
      <View style={styles.codes}>
        <AirportCode icao={leg.fromIcao} align="left" />
        <View style={styles.chart}>
          <AltitudeChart leg={leg} />
        </View>
        <AirportCode icao={leg.toIcao} align="right" />
      </View>
      <View style={styles.ends}>
        <LegEnd end={describeDeparture(leg)} status={status} align="left" />
        <LegEnd end={arrival} status={status} align="right" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  chart: { flex: 1, height: CHART_HEIGHT, marginBottom: SPACING.xs },
  ends: { flexDirection: 'row', gap: SPACING.md },
  end: { flex: 1 },
});
