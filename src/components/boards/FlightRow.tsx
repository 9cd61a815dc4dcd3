import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlotBell } from '@/components/follows/SlotBell';
import { TabularText, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatBoardTime, getDelayMin, getExpectedTime } from '@/lib/boards/boardTime';
import { describeFlightStatus, getCityName, isDisrupted, isLate } from '@/lib/boards/flightStatus';
import type { SlotFlight } from '@/services/api/generated';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { FocusPinButton } from './FocusPinButton';
import { GateSign } from './GateSign';
import { RowFrame } from './RowFrame';

const TIME_COLUMN_WIDTH = 46;
/** With less room beside the time, as with large text, the details wrap below it. */
const MIN_DETAILS_WIDTH = 116;

interface FlightRowProps {
  flight: SlotFlight;
  /** The codeshare number that the search matched. */
  codeshare: string | null;
  isFirst: boolean;
  isLast: boolean;
  onPress: (flight: SlotFlight) => void;
}

export const FlightRow = memo(function FlightRow({
  flight,
  codeshare,
  isFirst,
  isLast,
  onPress,
}: FlightRowProps): ReactElement {
  const status = describeFlightStatus(flight);
  const time = formatBoardTime(getExpectedTime(flight));
  const oldTime = getDelayMin(flight) === 0 ? null : formatBoardTime(flight.scheduled);
  const arrivalGate = flight.direction === 'arr' && flight.gate && !isDisrupted(flight) ? `Gate ${flight.gate}` : null;
  const note = codeshare ? `Also ${codeshare}` : arrivalGate;

  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      <Touchable
        accessibilityHint="Shows the aircraft on the map"
        style={styles.summary}
        onPress={() => onPress(flight)}
      >
        <View style={styles.columns}>
          <View style={styles.times}>
            <TabularText
              variant="strong"
              color={getTimeColor(flight)}
              style={flight.status === 'cancelled' && styles.struck}
            >
              {time}
            </TabularText>
            {oldTime && (
              <TabularText variant="caption" aria-label={`scheduled ${oldTime}`} style={styles.struck}>
                {oldTime}
              </TabularText>
            )}
          </View>
          <View style={styles.details}>
            <Text color="secondary">
              <Text variant="strong">{flight.flightNo}</Text> {getCityName(flight)}
            </Text>
            <Text variant="caption">
              <Text variant="caption" color={status.color}>
                {status.label}
              </Text>
              {note && ` · ${note}`}
            </Text>
          </View>
        </View>
        <GateSign flight={flight} />
      </Touchable>
      <SlotBell flight={flight} variant="row" />
      <FocusPinButton flight={flight} />
    </RowFrame>
  );
});

function getTimeColor(flight: SlotFlight): 'secondary' | 'warning' | 'foreground' {
  if (isDisrupted(flight)) return 'secondary';
  return isLate(flight) ? 'warning' : 'foreground';
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.xs,
  },
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  times: { minWidth: TIME_COLUMN_WIDTH },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_DETAILS_WIDTH },
  struck: { textDecorationLine: 'line-through' },
});
