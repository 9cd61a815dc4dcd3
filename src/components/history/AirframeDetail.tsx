import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAirframeLegs, type AirframeLegs } from '@/hooks/history/useAirframeLegs';
import { useNow } from '@/hooks/useNow';
import { useOpenMap } from '@/hooks/useOpenMap';
import { formatAge, MINUTE_MS } from '@/lib/format/time';
import { getAirframeSubtitle, getAirframeTitle, type Airframe } from '@/lib/history/airframe';
import { formatDateRange, type DayListItem } from '@/lib/history/dayList';
import { CardList } from './CardList';
import { DayHeading } from './DayHeading';
import { DayListFooter } from './DayListFooter';
import { DayListPlaceholder } from './DayListPlaceholder';
import { LegCard } from './LegCard';

function RefreshFailure({ legs, refreshedAtMs }: { legs: AirframeLegs; refreshedAtMs: number | null }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const isOffline = legs.failure === 'offline';
  const age = refreshedAtMs === null ? '' : ` – updated ${formatAge(nowMs - refreshedAtMs)}`;
  return (
    <Banner
      icon={isOffline ? WifiOff : undefined}
      message={`${isOffline ? 'Offline' : 'Couldn’t refresh'}${age}`}
      action={{ label: 'Retry', onPress: legs.refresh }}
    />
  );
}

/** An airframe's days and legs, as a screen of its own or beside the list. */
export function AirframeDetail({ airframe, onBack }: { airframe: Airframe; onBack?: () => void }): ReactElement {
  const { icao24, latestLeg, refreshedAtMs } = airframe;
  const legs = useAirframeLegs(airframe);
  const openMap = useOpenMap();
  const hasFailureNotice = legs.failure !== null && legs.items.length > 0;

  function renderCard(item: DayListItem): ReactElement {
    switch (item.type) {
      case 'day':
        return <DayHeading icao24={icao24} date={item.date} legs={item.legs} />;
      case 'leg':
        return <LegCard leg={item.leg} />;
      case 'unavailable':
        return (
          <Banner
            icon={CalendarOff}
            color="secondary"
            message={`${formatDateRange(item)}: flights may be missing. The data provider no longer has them.`}
          />
        );
    }
  }

  return (
    <>
      <ScreenHeader title={getAirframeTitle(airframe)} subtitle={getAirframeSubtitle(airframe)} onBack={onBack}>
        <IconButton
          icon={MapIcon}
          label="Show last position on map"
          onPress={() => openMap({ icao24, ...latestLeg?.lastPosition, seenAt: latestLeg?.lastSeenAt })}
        />
      </ScreenHeader>
      <CardList
        data={legs.items}
        getKey={(item) => item.key}
        getItemType={(item) => item.type}
        renderCard={renderCard}
        header={hasFailureNotice ? <RefreshFailure legs={legs} refreshedAtMs={refreshedAtMs} /> : null}
        footer={legs.isLoading || (legs.failure && !hasFailureNotice) ? null : <DayListFooter legs={legs} />}
        placeholder={<DayListPlaceholder legs={legs} />}
        onRefresh={legs.refresh}
      />
    </>
  );
}
