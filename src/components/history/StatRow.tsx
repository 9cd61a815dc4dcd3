import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat } from '@/components/ui/Stat';
import { SPACING } from '@/theme/metrics';

/** Sizes each value by its content, so that "12 h 45 min" stays on the row where equal columns would wrap it. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1 },
});
