import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@/theme/themeContext';

interface SplitViewProps {
  list: ReactNode;
  /** Null gives `list` the whole width, without mounting it again. */
  detail: ReactNode | null;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={detail ? styles.listPane : styles.fill}>{list}</View>
      {detail ? <View style={styles.fill}>{detail}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row' },
    listPane: { width: '46%', maxWidth: 410, borderRightWidth: 1, borderColor: colors.border },
    fill: { flex: 1 },
  }),
);
