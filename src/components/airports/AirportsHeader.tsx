import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { refreshMountedWeather } from '@/hooks/useAirportWeather';
import { useNow } from '@/hooks/useNow';
import { usePinnedWeatherStatus } from '@/hooks/usePinnedWeatherStatus';
import { formatAge, formatZuluTime, MINUTE_MS } from '@/lib/format/time';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';
import { OfflineBanner } from './OfflineBanner';

/** The title, the time of the last refresh, and the offline banner, which stays in view while the list scrolls. */
export function AirportsHeader({ onSearch }: { onSearch: () => void }): ReactElement {
  const queryClient = useQueryClient();
  const nowMs = useNow(MINUTE_MS);
  const { isOffline, fetchedAtMs } = usePinnedWeatherStatus();
  const updateText = fetchedAtMs === null ? '' : ` · updated ${formatAge(nowMs - fetchedAtMs)}`;
  return (
    <>
      <ScreenHeader title="Airports" subtitle={formatZuluTime(nowMs) + updateText}>
        <IconButton icon={Plus} label="Search airports" variant="primary" onPress={onSearch} />
      </ScreenHeader>
      {isOffline && (
        <View style={styles.banner}>
          <OfflineBanner fetchedAtMs={fetchedAtMs} onRetry={() => refreshMountedWeather(queryClient)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.md },
});
