import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatLocalTime } from '@/lib/format/time';
import { joinDetails } from '@/lib/map/aircraftText';
import type { SlotFlight } from '@/services/api/generated/types.gen';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

function formatEvent(name: string, time: string | null): string | null {
  return time && `${name} ${formatLocalTime(time, 'Europe/Amsterdam')}`;
}

/** What the Schiphol board says about the selected aircraft's flight. */
export function BoardTimes({ flight }: { flight: SlotFlight }): ReactElement {
  const styles = useStyles();
  const { direction, scheduled, estimated, actual, belt, isStale } = flight;
  const latest = formatEvent(direction === 'arr' ? 'Landed' : 'Left', actual) ?? formatEvent('Expected', estimated);
  return (
    <View style={styles.tile}>
      <View style={styles.texts}>
        <Text variant="label">Schiphol board · local time</Text>
        <Text variant="support" color="foreground">
          {joinDetails([formatEvent('Scheduled', scheduled), latest, belt && `Belt ${belt}`])}
        </Text>
      </View>
      {isStale && <Pill label="stale" color="warning" />}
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
