import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Badges or an age, shown opposite `title`. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text variant="label" role="heading">
            {title}
          </Text>
          <View style={styles.accessory}>{accessory}</View>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    accessory: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  }),
);
