import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal card: at the bottom of a phone, centred on a tablet. Android's back gesture closes it. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={!isWideLayout && styles.bottomAligned}
        contentContainerStyle={styles.container}
      >
        <View role="dialog" aria-label={title} style={styles.sheet}>
          <View style={styles.header}>
            <Text variant="code" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bottomAligned: { justifyContent: 'flex-end' },
    container: {
      width: '100%',
      maxWidth: 520,
      maxHeight: '94%',
      alignSelf: 'center',
      padding: SPACING.sm,
      shadowOpacity: 0,
      shadowColor: 'transparent',
    },
    sheet: {
      flexShrink: 1,
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.lg,
      paddingBottom: SPACING.sm,
    },
    title: { flex: 1 },
    content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  }),
);
