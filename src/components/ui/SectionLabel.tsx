import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs } });
