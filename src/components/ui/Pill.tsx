import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, type ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';
import { Text } from './Text';

interface PillProps {
  label: string;
  color?: ColorName;
}

export function Pill({ label, color = 'secondary' }: PillProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  label: { fontFamily: FONTS.bold },
});
