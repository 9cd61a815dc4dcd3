import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlotBell } from '@/components/follows/SlotBell';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { AGE_INTERVAL_MS, formatBoardDate, isBoardDataOld, isScheduledAfter } from '@/lib/boards/boardTime';
import { hasCountdown } from '@/lib/boards/countdown';
import { describeFlightStatus, formatFlightRoute, isDisrupted } from '@/lib/boards/flightStatus';
import { hyphenateRegistration } from '@/lib/boards/registration';
import { formatAge, HOUR_MS } from '@/lib/format/time';
import type { SlotFlight } from '@/services/api/generated';
import { useFocusStore } from '@/stores/focusStore';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { FocusHeadline } from './FocusHeadline';
import { FocusPinButton } from './FocusPinButton';
import { FocusStats } from './FocusStats';
import { GateSign } from './GateSign';
import { SlotDetails } from './SlotDetails';
import { SlotTimeline } from './SlotTimeline';

interface FocusCardProps {
  flight: SlotFlight;
  onOpen: (flight: SlotFlight) => void;
}

export function FocusCard({ flight, onOpen }: FocusCardProps): ReactElement {
  const isUtc = useFocusStore((focus) => focus.isUtc) && hasCountdown(flight);
  const isTomorrow = isScheduledAfter(flight, formatBoardDate(useNow(HOUR_MS)));
  const registration = flight.registration && hyphenateRegistration(flight.registration);
  const subtitle = compact([formatFlightRoute(flight), isTomorrow && 'Tomorrow', registration]).join(' · ');

  return (
    <Card role="group" aria-label={`Focus flight ${flight.flightNo}`}>
      <View style={styles.header}>
        <Touchable
          accessibilityHint="Shows the aircraft on the map"
          style={styles.identity}
          onPress={() => onOpen(flight)}
        >
          <View style={styles.title}>
            <Text variant="code">{flight.flightNo}</Text>
            <GateSign flight={flight} />
          </View>
          <Text variant="support">{subtitle}</Text>
        </Touchable>
        <View style={styles.actions}>
          <SlotBell flight={flight} variant="card" />
          <FocusPinButton flight={flight} />
        </View>
      </View>
      <View style={styles.headline}>
        <FocusHeadline flight={flight} />
        {!isDisrupted(flight) && <Pill {...describeFlightStatus(flight)} />}
      </View>
      {hasCountdown(flight) && <SlotTimeline tobt={flight.tobt} tsat={flight.tsat} />}
      <FocusStats flight={flight} isUtc={isUtc} />
      {hasCountdown(flight) && <SlotDetails flight={flight} isUtc={isUtc} />}
      <AgeWarning fetchedAt={flight.slotFetchedAt ?? flight.fetchedAt} />
    </Card>
  );
}

function AgeWarning({ fetchedAt }: { fetchedAt: string }): ReactElement | null {
  const nowMs = useNow(AGE_INTERVAL_MS);
  if (!isBoardDataOld(fetchedAt, nowMs)) return null;
  return (
    <Text variant="support" color="warning">
      Last updated {formatAge(nowMs - Date.parse(fetchedAt))}. These times may have changed.
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  identity: { flex: 1, minHeight: MIN_TARGET_SIZE },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
