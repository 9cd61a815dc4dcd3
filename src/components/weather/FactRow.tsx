import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface FactRowProps {
  label: string;
  lines: string[];
  color?: ColorName;
}

/** A label beside one or more lines of text. Draws nothing without lines. */
export function FactRow({ label, lines, color }: FactRowProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View accessible style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text color={color} style={styles.text}>
        {lines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  label: { minWidth: '33.3%', paddingRight: SPACING.sm },
  text: { flexGrow: 1, flexBasis: '66%' },
});
