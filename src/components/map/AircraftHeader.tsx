import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { TabularText, Text } from '@/components/ui/Text';
import type { SelectedAircraft } from '@/hooks/map/useSelectedAircraft';
import { useNow } from '@/hooks/useNow';
import { PHASE_LABELS } from '@/lib/format/phases';
import { SECOND_MS } from '@/lib/format/time';
import { formatLastSeen, joinDetails } from '@/lib/map/aircraftText';
import { getPositionFreshness, type PositionFreshness } from '@/lib/map/positionAge';
import type { FlightPhase } from '@/services/api/generated/types.gen';
import { SPACING } from '@/theme/metrics';

interface AircraftHeaderProps {
  aircraft: SelectedAircraft;
  freshness: PositionFreshness;
  onClose: () => void;
}

function LastSeen({ seenAt }: { seenAt: string | null }): ReactElement {
  const nowMs = useNow(SECOND_MS);
  const isFresh = getPositionFreshness(seenAt, nowMs) === 'fresh';
  return (
    <TabularText variant="caption" color={isFresh ? 'secondary' : 'warning'}>
      {formatLastSeen(seenAt, nowMs)}
    </TabularText>
  );
}

function PhasePill({ phase, freshness }: { phase?: FlightPhase; freshness: PositionFreshness }): ReactElement | null {
  if (phase === 'landed') return <Pill label={PHASE_LABELS.landed} color="good" />;
  if (freshness === 'expired') return <Pill label="Last known" color="warning" />;
  return phase ? <Pill label={PHASE_LABELS[phase]} color={freshness === 'fresh' ? 'accent' : 'secondary'} /> : null;
}

export function AircraftHeader({
  aircraft: { position, detail },
  freshness,
  onClose,
}: AircraftHeaderProps): ReactElement {
  const title = position?.callsign ?? position?.registration ?? 'Aircraft';
  const airframe = joinDetails([position?.callsign && position.registration, detail?.typeName ?? position?.type]);
  const operator = joinDetails([detail?.airlineName, detail?.flightNumber]);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text variant="code" role="heading">
            {title}
          </Text>
          {position && <PhasePill phase={detail?.phase} freshness={freshness} />}
        </View>
        <IconButton icon={X} label="Close" variant="plain" color="secondary" style={styles.close} onPress={onClose} />
      </View>
      {airframe !== '' && <Text>{airframe}</Text>}
      <View style={styles.footnotes}>
        {operator !== '' && <Text variant="support">{operator}</Text>}
        {position && <LastSeen seenAt={position.seenAt} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  close: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
  footnotes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
