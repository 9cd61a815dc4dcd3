import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SwipeRowTouchable, SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

interface DeletableCardProps {
  /** Shown behind the card during a swipe, and the name of the accessibility action. */
  deleteLabel: string;
  onDelete: () => void;
  onPress?: () => void;
  isSelected?: boolean;
  children: ReactNode;
}

/** Give it a `key` in a recycling list: a card that was swiped away must not be reused for the next item. */
export function DeletableCard({
  deleteLabel,
  onDelete,
  onPress,
  isSelected,
  children,
}: DeletableCardProps): ReactElement {
  const styles = useStyles();
  const contentProps = {
    style: styles.content,
    accessibilityActions: [{ name: 'delete', label: deleteLabel }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent): void => {
      if (nativeEvent.actionName === 'delete') onDelete();
    },
  };
  return (
    <SwipeToDelete label={deleteLabel} onDelete={onDelete}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        {onPress ? (
          <SwipeRowTouchable {...contentProps} onPress={() => onPress()}>
            {children}
          </SwipeRowTouchable>
        ) : (
          <View {...contentProps} accessible role="group">
            {children}
          </View>
        )}
      </Card>
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { padding: 0 },
    selectedCard: { borderColor: colors.accent },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md + 2 },
  }),
);
