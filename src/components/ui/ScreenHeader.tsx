import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Pass a component when the text ticks, so that only it renders again. */
  subtitle?: ReactNode;
  /** Adds the back button and uses the smaller title of a stacked screen. */
  onBack?: () => void;
  /** Buttons or a pill at the trailing edge. */
  children?: ReactNode;
}

/** Sits above a screen's scrolling content and has the same width and side padding. */
export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      <View style={styles.titles}>
        <Text variant={onBack ? 'code' : 'title'} role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="support" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
