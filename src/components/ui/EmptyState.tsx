import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** A drawing to show instead of an icon. */
  illustration?: ReactNode;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon: Icon, illustration, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={styles.iconCircle}>
          <Icon size={30} color={colors.accent} />
        </View>
      )}
      <View style={styles.textBlock}>
        <Text variant="code" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="secondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xxl,
    },
    iconCircle: { padding: 20, borderRadius: RADIUS.pill, backgroundColor: getTint(colors.accent) },
    textBlock: { maxWidth: 340, alignSelf: 'center', gap: SPACING.sm },
    centered: { textAlign: 'center' },
  }),
);
