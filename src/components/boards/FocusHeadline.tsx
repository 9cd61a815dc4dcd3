import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatBoardTime, getExpectedTime } from '@/lib/boards/boardTime';
import { hasCountdown } from '@/lib/boards/countdown';
import { isCompleted, isLate } from '@/lib/boards/flightStatus';
import { formatDuration, MINUTE_MS } from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';
import type { ColorName } from '@/theme/colors';
import { CountdownText } from './CountdownText';
import { LargeTime } from './LargeTime';

/** The large line of a focus card: the countdown, the time that matters, or why there is none. */
export function FocusHeadline({ flight }: { flight: SlotFlight }): ReactElement {
  if (flight.status === 'cancelled')
    return <Notice title="Cancelled" color="urgent" message="Your airline can tell you what happens next." />;
  if (flight.status === 'diverted')
    return (
      <Notice
        title="Diverted"
        color="urgent"
        message="It is landing at another airport. Tap the flight number to find it on the map."
      />
    );
  if (hasCountdown(flight)) return <CountdownText tobt={flight.tobt} tsat={flight.tsat} />;
  if (flight.direction === 'arr' || isCompleted(flight)) return <EventTime flight={flight} />;
  // `focus` is set once the server has looked up the flight's slot times.
  const title = flight.focus ? 'No TOBT yet' : 'Checking TOBT…';
  return <Notice title={title} message="The countdown starts once it is set." />;
}

function Notice({ title, message, color }: { title: string; message: string; color?: ColorName }): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="code" color={color}>
        {title}
      </Text>
      <Text variant="support">{message}</Text>
    </View>
  );
}

function EventTime({ flight }: { flight: SlotFlight }): ReactElement {
  const time = getExpectedTime(flight);
  const label = describeEvent(flight, Date.parse(time) - useNow(MINUTE_MS));
  return <LargeTime label={label} value={formatBoardTime(time)} color={isLate(flight) ? 'warning' : 'foreground'} />;
}

function describeEvent({ status, actual }: SlotFlight, remainingMs: number): string {
  if (status === 'departed') return actual ? 'Off-block at' : 'Was due to leave at';
  if (status === 'landed') return actual ? 'Landed at' : 'Was due to land at';
  return remainingMs >= MINUTE_MS ? `Lands in ${formatDuration(remainingMs)}` : 'Due to land at';
}

const styles = StyleSheet.create({ block: { flexShrink: 1 } });
