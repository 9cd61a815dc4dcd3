import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';

/** The padding and width of a screen's scrolling column, for lists that bring their own scroll view. */
export function useScrollContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { ...CONTENT_COLUMN_STYLE, paddingBottom: bottom + SPACING.xl };
}

/** A scrolling column of cards. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
