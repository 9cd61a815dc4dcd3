import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatLocalTime } from '@/lib/format/time';
import { formatDistance } from '@/lib/format/units';
import { AIRCRAFT_OUTLINE_PATH, AIRCRAFT_OUTLINE_SIZE } from '@/lib/map/aircraftOutline';
import type { AircraftDetail, FlightRoute, RouteAirport } from '@/services/api/generated/types.gen';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

interface RouteProgressProps {
  route: FlightRoute;
  detail: AircraftDetail;
  /** False hides the estimates, which an old position does not support. */
  hasSignal: boolean;
}

function formatEvent(verb: string, time: string | null, isEstimated: boolean): string | null {
  return time === null ? null : `${verb} ${isEstimated ? 'about ' : ''}${formatLocalTime(time)}`;
}

function getAirportName({ city, name }: RouteAirport): string {
  return city ?? name;
}

export function RouteProgress({ route, detail, hasSignal }: RouteProgressProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { origin, destination, progress, remainingNm, eta } = route;
  const percent = Math.round(progress * 100);
  const departure = formatEvent('Off', detail.offAt, detail.isOffAtEstimated);
  const landing = formatEvent('Landed', detail.onAt, detail.isOnAtEstimated);
  const estimate = hasSignal ? formatEvent('Lands', eta, true) : null;

  return (
    <View>
      <View style={styles.row}>
        <Text variant="value">{origin.iata ?? origin.icao}</Text>
        <View
          accessible
          role="progressbar"
          aria-label="Route flown"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.bar}
        >
          <View style={[styles.flown, { flexGrow: percent }]} />
          <Svg width={AIRCRAFT_OUTLINE_SIZE} height={AIRCRAFT_OUTLINE_SIZE}>
            <Path d={AIRCRAFT_OUTLINE_PATH} fill={colors.foreground} transform="rotate(90 12 12)" />
          </Svg>
          <View style={[styles.remaining, { flexGrow: 100 - percent }]} />
        </View>
        <Text variant="value">{destination.iata ?? destination.icao}</Text>
      </View>
      <View style={styles.captions}>
        <View style={styles.column}>
          <Text variant="support">{getAirportName(origin)}</Text>
          {departure !== null && (
            <Text variant="support" color="foreground">
              {departure}
            </Text>
          )}
        </View>
        <View style={styles.column}>
          <Text variant="support" style={styles.trailing}>
            {estimate === null
              ? getAirportName(destination)
              : `${formatDistance(remainingNm)} to ${getAirportName(destination)}`}
          </Text>
          {(landing ?? estimate) !== null && (
            <Text variant="support" color="foreground" style={styles.trailing}>
              {landing ?? estimate}
            </Text>
          )}
        </View>
      </View>
      {(departure ?? landing ?? estimate) !== null && <Text variant="caption">Times in your time zone</Text>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
    flown: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
    remaining: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
    column: { flexGrow: 1, flexShrink: 1 },
    trailing: { textAlign: 'right' },
  }),
);
