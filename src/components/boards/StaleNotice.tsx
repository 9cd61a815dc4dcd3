import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { BoardState } from '@/hooks/boards/useBoard';
import { useNow } from '@/hooks/useNow';
import { AGE_INTERVAL_MS, formatBoardTime, isBoardDataOld } from '@/lib/boards/boardTime';
import type { SlotFlight } from '@/services/api/generated';
import { SPACING } from '@/theme/metrics';

interface StaleNoticeProps {
  /** Any flight on screen; all of a list come from one poll. */
  flight: SlotFlight;
  failure: BoardState['failure'];
  onRetry: () => void;
}

/** Tags the list when the app's request failed, the server's poll failed, or the data is old for another reason. */
export function StaleNotice({ flight, failure, onRetry }: StaleNoticeProps): ReactElement | null {
  const nowMs = useNow(AGE_INTERVAL_MS);
  if (failure === null && !flight.isStale && !isBoardDataOld(flight.fetchedAt, nowMs)) return null;
  return (
    <View aria-live="polite" style={styles.notice}>
      <Pill label="stale" color="warning" />
      <Text variant="support" style={styles.message}>
        {failure === 'offline' ? 'Offline – showing' : 'Showing'} data from {formatBoardTime(flight.fetchedAt)}
      </Text>
      <Button label="Retry" variant="plain" style={styles.retry} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  retry: { paddingHorizontal: SPACING.sm },
});
