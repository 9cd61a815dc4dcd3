import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/theme/themeContext';

/** A scroll view passes its content and style to its `refreshControl` on Android, so other props are forwarded. */
interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<void>;
}

/** Spins only for a refresh that the user pulled, not for periodic ones. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      onRefresh={startRefresh}
      {...props}
    />
  );
}
