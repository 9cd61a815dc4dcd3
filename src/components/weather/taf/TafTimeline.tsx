import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeHourCategory, formatForecastTime } from '@/lib/weather/forecastText';
import type { Exceedance } from '@/lib/weather/personalLimits';
import type { TafHour } from '@/lib/weather/tafHours';
import { getCategoryColor } from '@/theme/categoryColors';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

const MAX_AXIS_LABEL_COUNT = 5;
const BAR_HEIGHT = 30;
const MARK_HEIGHT = 6;

function Hatching({ color }: { color: string }): ReactElement {
  return (
    <Svg width="100%" height={MARK_HEIGHT}>
      <Line
        x2="200%"
        y1={MARK_HEIGHT / 2}
        y2={MARK_HEIGHT / 2}
        transform="skewX(-35)"
        stroke={color}
        strokeWidth={MARK_HEIGHT}
        strokeDasharray={[3, 2]}
      />
    </Svg>
  );
}

interface HourCellProps {
  hour: TafHour;
  isOverLimit: boolean;
  /** Null while no hour is selected. */
  isSelected: boolean | null;
  onPress: () => void;
}

function HourCell({ hour, isOverLimit, isSelected, onPress }: HourCellProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const label = `${formatForecastTime(hour.startMs)}, ${describeHourCategory(hour)}${isOverLimit ? ', limit exceeded' : ''}`;
  return (
    <Touchable role="radio" aria-checked={isSelected === true} aria-label={label} style={styles.cell} onPress={onPress}>
      <View style={styles.mark}>{isOverLimit && <View style={styles.limitDot} />}</View>
      <View
        style={[
          styles.bar,
          { backgroundColor: colors[getCategoryColor(hour.category)] },
          isSelected === false && styles.unselectedBar,
          isSelected && styles.selectedBar,
        ]}
      />
      <View style={styles.mark}>
        {hour.temporaryCategory && <Hatching color={colors[getCategoryColor(hour.temporaryCategory)]} />}
      </View>
    </Touchable>
  );
}

function Legend({ hasTemporary, hasExceedance }: { hasTemporary: boolean; hasExceedance: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {hasTemporary && (
        <View style={styles.legendItem}>
          <View style={styles.legendHatching}>
            <Hatching color={colors.secondary} />
          </View>
          <Text variant="caption">Worse at times</Text>
        </View>
      )}
      {hasExceedance && (
        <View style={styles.legendItem}>
          <View style={styles.limitDot} />
          <Text variant="caption">Limit exceeded</Text>
        </View>
      )}
    </View>
  );
}

interface TafTimelineProps {
  hours: TafHour[];
  exceedancesByHour: Exceedance[][];
  selectedHour: TafHour | null;
  onSelect: (hour: TafHour | null) => void;
}

export function TafTimeline({ hours, exceedancesByHour, selectedHour, onSelect }: TafTimelineProps): ReactElement {
  const styles = useStyles();
  const hoursPerLabel = Math.ceil(hours.length / MAX_AXIS_LABEL_COUNT);
  const hasTemporary = hours.some((hour) => hour.temporaryCategory !== null);
  const hasExceedance = exceedancesByHour.flat().length > 0;
  return (
    <View>
      <View role="radiogroup" aria-label="Forecast hour" style={styles.row}>
        {hours.map((hour, index) => (
          <HourCell
            key={hour.startMs}
            hour={hour}
            isOverLimit={Boolean(exceedancesByHour[index]?.length)}
            isSelected={selectedHour && hour === selectedHour}
            onPress={() => onSelect(hour === selectedHour ? null : hour)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {chunk(hours, hoursPerLabel).map(([hour, ...laterHours], index) => (
          <View key={index} style={{ flex: laterHours.length + 1 }}>
            {hour && laterHours.length >= Math.floor(hoursPerLabel / 2) && (
              <Text
                variant="caption"
                color={hour.isCurrent ? 'foreground' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {hour.isCurrent ? 'Now' : formatForecastTime(hour.startMs)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {(hasTemporary || hasExceedance) && <Legend hasTemporary={hasTemporary} hasExceedance={hasExceedance} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: { flex: 1, minHeight: MIN_TARGET_SIZE, gap: SPACING.xs, paddingHorizontal: 1, paddingBottom: SPACING.xs },
    mark: { height: MARK_HEIGHT, alignItems: 'center', overflow: 'hidden' },
    limitDot: {
      width: MARK_HEIGHT,
      height: MARK_HEIGHT,
      borderRadius: MARK_HEIGHT / 2,
      backgroundColor: colors.warning,
    },
    bar: { height: BAR_HEIGHT, borderRadius: 4 },
    unselectedBar: { opacity: 0.5 },
    selectedBar: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.foreground },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, paddingTop: SPACING.sm },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
    legendHatching: { width: 14 },
  }),
);
