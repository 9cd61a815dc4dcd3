import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useNow } from '@/hooks/useNow';
import { formatDuration, MINUTE_MS } from '@/lib/format/time';
import { formatDistance } from '@/lib/format/units';
import { formatDayTitle } from '@/lib/history/dayList';
import { getAirborneTimeMs } from '@/lib/history/legText';
import type { Leg } from '@/services/api/generated/types.gen';
import { deleteLegs } from '@/stores/history/historyActions';
import { SPACING } from '@/theme/metrics';
import { DeletableCard } from './DeletableCard';
import { StatRow } from './StatRow';

/** A day's title and totals. Swiping the totals deletes the day's legs. */
export function DayHeading({ icao24, date, legs }: { icao24: string; date: string; legs: Leg[] }): ReactElement {
  const title = formatDayTitle(date, useNow(MINUTE_MS));
  return (
    <View style={styles.heading}>
      <SectionLabel>{`${title} · local times`}</SectionLabel>
      <DeletableCard
        key={date}
        deleteLabel="Delete day"
        onDelete={() => void deleteLegs(icao24, legs, `${title} deleted`)}
      >
        <StatRow
          stats={[
            { label: 'Flights', value: String(legs.length) },
            { label: 'Airborne', value: formatDuration(sumBy(legs, getAirborneTimeMs)) },
            { label: 'Distance', value: formatDistance(sumBy(legs, ({ distanceNm }) => distanceNm)) },
          ]}
        />
      </DeletableCard>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
