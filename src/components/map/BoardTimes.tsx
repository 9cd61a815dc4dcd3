import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GateSign } from '@/components/boards/GateSign';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatBoardTime, isBoardDataOld } from '@/lib/boards/boardTime';
import { describeFlightStatus, isDisrupted } from '@/lib/boards/flightStatus';
import { MINUTE_MS } from '@/lib/format/time';
import { joinDetails } from '@/lib/map/aircraftText';
import type { SlotFlight } from '@/services/api/generated/types.gen';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

function formatLatestTime({ direction, scheduled, estimated, actual }: SlotFlight): string | null {
  if (actual !== null) return `${direction === 'arr' ? 'Landed' : 'Left'} ${formatBoardTime(actual)}`;
  const isChanged = estimated !== null && formatBoardTime(estimated) !== formatBoardTime(scheduled);
  return isChanged ? `Expected ${formatBoardTime(estimated)}` : null;
}

/** What the Schiphol board says about the selected aircraft's flight. */
export function BoardTimes({ flight }: { flight: SlotFlight }): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const isStale = flight.isStale || isBoardDataOld(flight.fetchedAt, nowMs);
  const status = describeFlightStatus(flight);
  const needsAttention = flight.status === 'delayed' || isDisrupted(flight);
  return (
    <View style={styles.tile}>
      <View style={styles.texts}>
        <Text variant="label">Schiphol board · local time</Text>
        <Text variant="support" color="foreground">
          {joinDetails([`Scheduled ${formatBoardTime(flight.scheduled)}`, formatLatestTime(flight)])}
        </Text>
        {needsAttention && (
          <Text variant="support" color={status.color}>
            {status.label}
          </Text>
        )}
      </View>
      {isStale && <Pill label="stale" color="warning" />}
      <GateSign flight={flight} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.muted,
    },
    texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  }),
);
