import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { FlightDirection } from '@/services/api/generated';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

const OPTIONS = [
  { value: 'dep', label: 'Next departures' },
  { value: 'arr', label: 'Next arrivals' },
] as const;

interface DirectionSwitchProps {
  value: FlightDirection;
  onChange: (direction: FlightDirection) => void;
}

/** The heading of the upcoming flights, which also chooses between the two directions. */
export function DirectionSwitch({ value, onChange }: DirectionSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Upcoming flights" style={styles.group}>
      {OPTIONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onChange(option.value)}
          >
            <Text variant="strong" color={isSelected ? 'foreground' : 'secondary'}>
              {option.label}
            </Text>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.xl,
      paddingHorizontal: SPACING.xs,
      marginVertical: -SPACING.xs,
    },
    option: { minHeight: MIN_TARGET_SIZE, justifyContent: 'flex-end', gap: 6, paddingBottom: SPACING.xs },
    underline: { height: 3, borderRadius: 2 },
    selectedUnderline: { backgroundColor: colors.accent },
  }),
);
