import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card. A virtualised list cannot wrap its rows in one. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md + 2,
      paddingRight: SPACING.xs,
      borderWidth: 1,
      // The padding replaces the top border, because FlashList ignores a recycled row's height change of 1 pt.
      borderTopWidth: 0,
      paddingTop: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: { borderTopWidth: 1, paddingTop: 0, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  }),
);
