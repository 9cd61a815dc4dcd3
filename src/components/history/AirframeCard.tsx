import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { MINUTE_MS } from '@/lib/format/time';
import { getAirframeSubtitle, getAirframeTitle, type Airframe, type LegSummary } from '@/lib/history/airframe';
import { formatLegAge, getLegStatus, LEG_STATUS_LABELS } from '@/lib/history/legStatus';
import { AIRCRAFT_OUTLINE_PATH, AIRCRAFT_OUTLINE_SIZE } from '@/lib/map/aircraftOutline';
import { deleteAirframe } from '@/stores/history/historyActions';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';
import { DeletableCard } from './DeletableCard';
import { STATUS_COLORS } from './statusColors';

const SYMBOL_SIZE = 16;

interface AirframeCardProps {
  airframe: Airframe;
  /** True while the airframe's days are shown beside the list. */
  isSelected: boolean;
  onOpen: (icao24: string) => void;
}

function RouteLine({ leg, isInFlight }: { leg: LegSummary; isInFlight: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isInFlight ? colors.accent : colors.secondary;
  const viewBox = `0 0 ${AIRCRAFT_OUTLINE_SIZE} ${AIRCRAFT_OUTLINE_SIZE}`;
  return (
    <View style={styles.route}>
      <Text variant="strong" color={leg.fromIcao ? 'foreground' : 'secondary'}>
        {leg.fromIcao ?? 'Unknown'}
      </Text>
      <View style={[styles.line, isInFlight && styles.activeLine]} />
      <View aria-hidden style={styles.symbol}>
        <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox={viewBox}>
          <Path d={AIRCRAFT_OUTLINE_PATH} fill={color} />
        </Svg>
      </View>
      <Text variant="strong" color={leg.toIcao ? 'foreground' : 'secondary'}>
        {leg.toIcao ?? (isInFlight ? 'En route' : 'Unknown')}
      </Text>
    </View>
  );
}

export const AirframeCard = memo(function AirframeCard({
  airframe,
  isSelected,
  onOpen,
}: AirframeCardProps): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const { icao24, latestLeg, refreshedAtMs } = airframe;
  const status = latestLeg && getLegStatus(latestLeg, nowMs);
  const subtitle = getAirframeSubtitle(airframe);
  return (
    <DeletableCard
      key={icao24}
      deleteLabel="Delete aircraft"
      isSelected={isSelected}
      onDelete={() => void deleteAirframe(airframe)}
      onPress={() => onOpen(icao24)}
    >
      <View>
        <View style={styles.row}>
          <Text variant="code">{getAirframeTitle(airframe)}</Text>
          {status && <Pill label={LEG_STATUS_LABELS[status]} color={STATUS_COLORS[status]} />}
        </View>
        {subtitle !== '' && <Text variant="support">{subtitle}</Text>}
      </View>
      {latestLeg ? (
        <View style={styles.latestLeg}>
          <RouteLine leg={latestLeg} isInFlight={status === 'inFlight'} />
          <View style={styles.row}>
            <Text variant="caption">{latestLeg.callsign ?? 'No callsign'}</Text>
            <Text variant="caption">{formatLegAge(latestLeg, nowMs)}</Text>
          </View>
        </View>
      ) : (
        <Text variant="support">{refreshedAtMs === null ? 'Flights not loaded yet' : 'No flights yet'}</Text>
      )}
    </DeletableCard>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
    latestLeg: { gap: 2, paddingTop: SPACING.xs },
    route: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
    line: { flex: 1, height: 1.5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    activeLine: { backgroundColor: colors.accent },
    symbol: { transform: [{ rotate: '90deg' }] },
  }),
);
