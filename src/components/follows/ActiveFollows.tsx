import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFollowStore } from '@/stores/follows/followStore';
import { SPACING } from '@/theme/metrics';
import { DeliveryNotice } from './DeliveryNotice';
import { FollowRow } from './FollowRow';

/** More rows would push the first airport off a phone's screen. */
const COLLAPSED_ROW_COUNT = 3;

export function ActiveFollows(): ReactElement | null {
  const entries = useFollowStore((follows) => follows.entries);
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  // Flights come before airports, which are followed for days.
  const sortedEntries = sortBy(entries, [({ follow }) => follow.kind === 'airport', ({ follow }) => follow.startedAt]);
  // The button has the height of one row, so it never hides just one.
  const isCollapsible = entries.length > COLLAPSED_ROW_COUNT + 1;
  const shownEntries = isCollapsible && !isExpanded ? sortedEntries.slice(0, COLLAPSED_ROW_COUNT) : sortedEntries;
  return (
    <View style={styles.section}>
      <SectionLabel>Following</SectionLabel>
      <DeliveryNotice />
      <RowGroup>
        {shownEntries.map((entry) => (
          <FollowRow key={entry.follow.id} entry={entry} />
        ))}
        {isCollapsible && (
          <Button
            variant="plain"
            label={isExpanded ? 'Show fewer' : `Show all ${entries.length}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
