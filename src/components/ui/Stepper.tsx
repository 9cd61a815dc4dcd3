import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import { getTint } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';
import { IconButton } from './IconButton';
import { TabularText } from './Text';

interface StepperProps {
  /** Completes "Increase …" and "Decrease …" for screen readers. */
  label: string;
  range: { min: number; max: number; step: number };
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  range: { min, max, step },
  value,
  formatValue,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();

  function changeValue(difference: number): void {
    playSelectionHaptic();
    onChange(clamp(value + difference, min, max));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <TabularText variant="strong" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </TabularText>
      <IconButton
        icon={Plus}
        variant="plain"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    stepper: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.button,
      backgroundColor: getTint(colors.secondary),
    },
    value: { flexShrink: 1, minWidth: 62, textAlign: 'center' },
  }),
);
