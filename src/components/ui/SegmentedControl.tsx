import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import { getTint } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text color={isSelected ? 'foreground' : 'secondary'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS.button,
      backgroundColor: getTint(colors.secondary),
    },
    target: { flexGrow: 1, minWidth: 68, minHeight: MIN_TARGET_SIZE, padding: SEGMENT_INSET },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.button - SEGMENT_INSET,
    },
    selectedSegment: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${getTint(colors.onGate, 0.18)}` },
    label: { fontFamily: FONTS.bold, textAlign: 'center' },
  }),
);
