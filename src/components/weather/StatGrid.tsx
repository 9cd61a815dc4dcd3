import type { ComponentProps, ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Stat } from '@/components/ui/Stat';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

export type StatValue = Omit<ComponentProps<typeof Stat>, 'style'>;

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

/** Three columns, or two with large text. A value that needs more room widens its cell and wraps the row. */
export function StatGrid({ stats, color }: { stats: StatValue[]; color?: ColorName }): ReactElement {
  const minWidth = PixelRatio.getFontScale() > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <Stat key={stat.label} color={color} {...stat} style={[styles.cell, { minWidth }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { maxWidth: '100%', paddingRight: SPACING.sm },
});
