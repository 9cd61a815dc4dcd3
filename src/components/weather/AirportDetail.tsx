import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/airports/OfflineBanner';
import { DisclaimerFooter } from '@/components/app/Disclaimer';
import { AirportAlerts } from '@/components/follows/AirportAlerts';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAirport } from '@/hooks/useAirport';
import { type AirportWeatherState, useAirportWeather } from '@/hooks/useAirportWeather';
import { useNow } from '@/hooks/useNow';
import { useIsPinned } from '@/hooks/usePinnedAirports';
import { useWeatherSummary } from '@/hooks/useWeatherSummary';
import type { Airport } from '@/lib/airports/airport';
import { formatLabelledLocalTime, MINUTE_MS } from '@/lib/format/time';
import { pinAirport } from '@/stores/pinActions';
import { showToast } from '@/stores/toastStore';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';
import { AirportLinks } from './AirportLinks';
import { CategoryPill } from './CategoryPill';
import { FieldFactsCard } from './FieldFactsCard';
import { UnknownAirport } from './UnknownAirport';
import { WeatherSections } from './WeatherSections';
import { WeatherSkeleton } from './WeatherSkeleton';

/** Keeps the TAF under the user's finger when a tapped hour changes the height of the worst wind above it. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 };

/** Stays above the scrolling reports, so that it is seen with each of them. */
function RefreshFailure({
  state: { weather, failure, fetchedAtMs, isFetching, refresh },
}: {
  state: AirportWeatherState;
}): ReactElement {
  return (
    <View style={styles.failure}>
      {failure === 'offline' ? (
        <OfflineBanner fetchedAtMs={fetchedAtMs} onRetry={refresh} />
      ) : (
        <Banner
          message={weather ? 'Could not update the weather' : 'Could not load the weather'}
          action={{ label: isFetching ? 'Retrying…' : 'Retry', onPress: refresh }}
        />
      )}
    </View>
  );
}

function pinAndConfirm(airport: Airport): void {
  if (pinAirport(airport)) showToast({ message: `${airport.icao} pinned` });
}

function KnownAirport({ airport, onBack }: { airport: Airport; onBack?: () => void }): ReactElement {
  const { icao, name, timeZone } = airport;
  const weatherState = useAirportWeather(icao);
  const { weather, failure, refresh } = weatherState;
  const summary = useWeatherSummary(airport, weather);
  const isPinned = useIsPinned(icao);
  const localTime = formatLabelledLocalTime(useNow(MINUTE_MS), timeZone);
  // The pin button takes the room of the local time, which the field facts also give.
  const subtitle = isPinned ? `${name} · ${localTime}` : name;
  return (
    <>
      <ScreenHeader title={icao} subtitle={subtitle} onBack={onBack}>
        {summary && <CategoryPill metar={summary.metar} />}
        {!isPinned && (
          <IconButton icon={Pin} label={`Pin ${icao}`} variant="primary" onPress={() => pinAndConfirm(airport)} />
        )}
      </ScreenHeader>
      {failure && <RefreshFailure state={weatherState} />}
      <ScrollContent
        testID="airport-detail"
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        maintainVisibleContentPosition={summary ? SCROLL_ANCHOR : undefined}
      >
        {weather && summary ? <WeatherSections weather={weather} summary={summary} /> : !failure && <WeatherSkeleton />}
        <AirportLinks icao={icao} />
        <AirportAlerts icao={icao} />
        <FieldFactsCard airport={airport} metar={summary?.metar ?? null} />
        <DisclaimerFooter />
      </ScrollContent>
    </>
  );
}

interface AirportDetailProps {
  /** Any text; a code outside the airport table shows a way to search. */
  icao: string;
  /** Omitted beside the list on a tablet. */
  onBack?: () => void;
}

export function AirportDetail({ icao, onBack }: AirportDetailProps): ReactElement {
  const airport = useAirport(icao.trim());
  if (airport === null) return <UnknownAirport code={icao} onBack={onBack} />;
  return <KnownAirport key={airport.icao} airport={airport} onBack={onBack} />;
}

const styles = StyleSheet.create({
  failure: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.md },
});
