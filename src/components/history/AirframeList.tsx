import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useHistoryRefresh } from '@/hooks/history/useHistoryRefresh';
import type { Airframe } from '@/lib/history/airframe';
import { AIRFRAME_LIMIT_MESSAGE, MAX_AIRFRAME_COUNT, RETENTION_DAY_COUNT } from '@/lib/history/historyLimits';
import { AirframeCard } from './AirframeCard';
import { CardList } from './CardList';

interface AirframeListProps {
  airframes: Airframe[];
  selectedIcao24: string | null;
  onOpen: (icao24: string) => void;
}

export function AirframeList({ airframes, selectedIcao24, onOpen }: AirframeListProps): ReactElement {
  const { hasFailed, refresh } = useHistoryRefresh();

  function renderNotice(): ReactElement | null {
    if (hasFailed) return <Banner message="Couldn’t update flights" action={{ label: 'Retry', onPress: refresh }} />;
    return airframes.length >= MAX_AIRFRAME_COUNT ? <Banner message={AIRFRAME_LIMIT_MESSAGE} /> : null;
  }

  return (
    <>
      <ScreenHeader title="History" subtitle={`${airframes.length} aircraft · last ${RETENTION_DAY_COUNT} days`} />
      <CardList
        data={airframes}
        getKey={({ icao24 }) => icao24}
        renderCard={(airframe) => (
          <AirframeCard airframe={airframe} isSelected={airframe.icao24 === selectedIcao24} onOpen={onOpen} />
        )}
        header={renderNotice()}
        footer={
          <Text variant="caption" style={styles.hint}>
            {`Swipe left to delete. Flights stay on this device for ${RETENTION_DAY_COUNT} days.`}
          </Text>
        }
        onRefresh={refresh}
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
