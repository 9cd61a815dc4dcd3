import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useScrollContentStyle } from '@/components/ui/ScrollContent';
import { SPACING } from '@/theme/metrics';

/** A new item belongs in view at the top, so the list does not hold its first visible item in position. */
const POSITION_MAINTENANCE = { disabled: true };

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'getItemType'> {
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  /** A notice above the cards. */
  header: ReactElement | null;
  footer: ReactElement | null;
  placeholder?: ReactElement | null;
  onRefresh: () => Promise<void>;
}

export function CardList<Item>({
  getKey,
  renderCard,
  header,
  footer,
  placeholder,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const { maxWidth, paddingHorizontal, paddingBottom } = useScrollContentStyle();
  return (
    <View style={[styles.column, { maxWidth }]}>
      <FlashList
        {...listProps}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
        ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
        ListFooterComponent={footer}
        ListEmptyComponent={placeholder}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  item: { paddingBottom: SPACING.md },
});
