import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { MINUTE_MS } from '@/lib/format/time';
import { getLegStatus, LEG_STATUS_LABELS, type LegStatus } from '@/lib/history/legStatus';
import { formatLegDuration, listTrailLabels } from '@/lib/history/legText';
import type { Leg } from '@/services/api/generated/types.gen';
import { deleteLegs } from '@/stores/history/historyActions';
import { SPACING } from '@/theme/metrics';
import { DeletableCard } from './DeletableCard';
import { LegEnds } from './LegEnds';
import { STATUS_COLORS } from './statusColors';

/** The last entry takes the status's colour when it is the present phase or an uncertain landing. */
function PhaseTrail({ leg, status }: { leg: Leg; status: LegStatus }): ReactElement {
  const labels = [...listTrailLabels(leg), ...(status === 'probablyLanded' ? [LEG_STATUS_LABELS[status]] : [])];
  const isEmphasized = status === 'inFlight' || status === 'probablyLanded';
  return (
    <Text variant="caption">
      {labels
        .slice(0, -1)
        .map((label) => `${label} · `)
        .join('')}
      <Text variant="caption" color={isEmphasized ? STATUS_COLORS[status] : 'secondary'}>
        {labels.at(-1)}
      </Text>
    </Text>
  );
}

export const LegCard = memo(function LegCard({ leg }: { leg: Leg }): ReactElement {
  const navigation = useNavigation();
  const status = getLegStatus(leg, useNow(MINUTE_MS));
  const { id, icao24, date, callsign } = leg;
  return (
    <DeletableCard
      key={id}
      deleteLabel="Delete flight"
      onDelete={() => void deleteLegs(icao24, [leg], `${callsign ?? 'Flight'} deleted`)}
      onPress={() => navigation.navigate('LegTrack', { icao24, date, legId: id })}
    >
      <View style={styles.heading}>
        <Text variant="strong">{callsign ?? 'No callsign'}</Text>
        <Text variant="support">{formatLegDuration(leg)}</Text>
      </View>
      <LegEnds leg={leg} status={status} />
      <PhaseTrail leg={leg} status={status} />
    </DeletableCard>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
