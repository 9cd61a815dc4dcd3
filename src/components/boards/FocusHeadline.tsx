import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabularText, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatBoardTime, getExpectedTime } from '@/lib/boards/boardTime';
import { hasCountdown } from '@/lib/boards/countdown';
import { isCompleted, isLate } from '@/lib/boards/flightStatus';
import { formatDuration, MINUTE_MS } from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';
import { CountdownText } from './CountdownText';

/** The large line of a focus card: the countdown, the time that matters, or why there is none. */
export function FocusHeadline({ flight }: { flight: SlotFlight }): ReactElement {
  if (flight.status === 'cancelled') return <Notice title="Not flying" message="Your airline can tell you more." />;
  if (flight.status === 'diverted')
    return <Notice title="Landing elsewhere" message="Tap the flight number to find it on the map." />;
  if (hasCountdown(flight)) return <CountdownText tobt={flight.tobt} tsat={flight.tsat} />;
  if (flight.direction === 'arr' || isCompleted(flight)) return <EventTime flight={flight} />;
  // `focus` is set once the server has looked up the flight's slot times.
  const title = flight.focus ? 'No TOBT yet' : 'Checking TOBT…';
  return <Notice title={title} message="The countdown starts once it is set." />;
}

function Notice({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="code">{title}</Text>
      <Text variant="support">{message}</Text>
    </View>
  );
}

function EventTime({ flight }: { flight: SlotFlight }): ReactElement {
  const time = getExpectedTime(flight);
  const label = describeEvent(flight, Date.parse(time) - useNow(MINUTE_MS));
  return (
    <View style={styles.block}>
      <Text variant="label">{label}</Text>
      <TabularText variant="countdown" color={isLate(flight) ? 'warning' : 'foreground'} maxFontSizeMultiplier={1.3}>
        {formatBoardTime(time)}
      </TabularText>
    </View>
  );
}

function describeEvent({ status, actual }: SlotFlight, remainingMs: number): string {
  if (status === 'departed') return actual ? 'Off-block at' : 'Was due to leave at';
  if (status === 'landed') return actual ? 'Landed at' : 'Was due to land at';
  return remainingMs >= MINUTE_MS ? `Lands in ${formatDuration(remainingMs)}` : 'Due to land at';
}

const styles = StyleSheet.create({ block: { flexShrink: 1 } });
