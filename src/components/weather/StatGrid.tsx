import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat } from '@/components/ui/Stat';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

export type StatValue = Omit<ComponentProps<typeof Stat>, 'style'>;

/** Three columns. A value that needs more room, as with large text, widens its cell and wraps the row. */
export function StatGrid({ stats, color }: { stats: StatValue[]; color?: ColorName }): ReactElement {
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <Stat key={stat.label} color={color} {...stat} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { minWidth: '33.3%', maxWidth: '100%', paddingRight: SPACING.sm },
});
