import { range } from 'es-toolkit';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Plane from 'lucide-react-native/icons/plane';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { BoardState } from '@/hooks/boards/useBoard';
import type { BoardTab } from '@/lib/boards/boardItems';
import { SPACING } from '@/theme/metrics';
import { RowFrame } from './RowFrame';

const SKELETON_ROW_COUNT = 7;

const TAB_TEXTS = {
  focus: { emptyTitle: 'No upcoming flights', searchLabel: 'Search upcoming flights' },
  departed: { emptyTitle: 'No recent departures', searchLabel: 'Search departed flights' },
  arrived: { emptyTitle: 'No recent arrivals', searchLabel: 'Search arrived flights' },
} satisfies Record<BoardTab, object>;

const OTHER_TABS: Record<BoardTab, BoardTab[]> = {
  focus: ['departed', 'arrived'],
  departed: ['focus', 'arrived'],
  arrived: ['focus', 'departed'],
};

interface BoardPlaceholderProps {
  tab: BoardTab;
  board: BoardState;
  query: string;
  onSelectTab: (tab: BoardTab) => void;
}

/** Shown in place of the rows: loading, failed, no search result or empty. */
export function BoardPlaceholder({ tab, board, query, onSelectTab }: BoardPlaceholderProps): ReactElement {
  if (board.failure !== null && !board.flights?.length) {
    const isOffline = board.failure === 'offline';
    return (
      <EmptyState
        icon={isOffline ? WifiOff : CloudAlert}
        title={isOffline ? 'You’re offline' : 'Couldn’t load the board'}
        message={
          isOffline ? 'The board will load when you reconnect.' : 'Schiphol’s flight data isn’t answering right now.'
        }
      >
        <Button label="Retry" icon={RefreshCw} onPress={board.refresh} />
      </EmptyState>
    );
  }
  if (board.flights === null) return <BoardSkeleton />;
  if (query === '') {
    return (
      <EmptyState
        icon={Plane}
        title={TAB_TEXTS[tab].emptyTitle}
        message="Flights appear here as soon as Schiphol lists them."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No matching flights"
      message="Try a flight number, city or registration, or look on another board."
    >
      <View>
        {OTHER_TABS[tab].map((otherTab) => (
          <Button
            key={otherTab}
            label={TAB_TEXTS[otherTab].searchLabel}
            variant="plain"
            onPress={() => onSelectTab(otherTab)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

function BoardSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading flights">
      {range(SKELETON_ROW_COUNT).map((index) => (
        <RowFrame key={index} isFirst={index === 0} isLast={index === SKELETON_ROW_COUNT - 1}>
          <View style={styles.skeletonRow}>
            <Skeleton width={42} />
            <View style={styles.skeletonLines}>
              <Skeleton width="70%" />
              <Skeleton width="35%" height={10} />
            </View>
            <Skeleton width={40} height={24} />
          </View>
        </RowFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    flex: 1,
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.md,
  },
  skeletonLines: { flex: 1, gap: SPACING.sm },
});
