import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { AirframeLegs } from '@/hooks/history/useAirframeLegs';
import type { TrafficSourceInfo } from '@/services/api/generated/types.gen';
import { SPACING } from '@/theme/metrics';

function describeRetention({ name, historyDays }: TrafficSourceInfo): string {
  const period = historyDays > 1 ? `${historyDays} days` : '24 hours';
  return `${name} keeps the last ${period}, so earlier flights can’t be fetched.`;
}

function EarlierDaysControl({ isLoading, hasFailed, load }: AirframeLegs['earlierDays']): ReactElement {
  if (hasFailed && !isLoading) {
    return <Banner message="Couldn’t load earlier days" action={{ label: 'Retry', onPress: load }} />;
  }
  const label = isLoading ? 'Loading earlier days…' : 'Load earlier days';
  return <Button variant="secondary" label={label} isLoading={isLoading} onPress={load} />;
}

export function DayListFooter({ legs: { items, source, earlierDays } }: { legs: AirframeLegs }): ReactElement {
  const hasUnloadedDays = earlierDays.unloadedCount > 0;
  const notes = [
    items.length > 0 && 'Swipe a flight or a day’s totals left to delete.',
    source && !hasUnloadedDays && describeRetention(source),
    source?.credit,
  ];
  return (
    <View style={styles.footer}>
      {hasUnloadedDays && <EarlierDaysControl {...earlierDays} />}
      {compact(notes).map((note) => (
        <Text key={note} variant="caption" style={styles.note}>
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  note: { textAlign: 'center' },
});
