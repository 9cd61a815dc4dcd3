import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Airport } from '@/lib/airports/airport';
import { SPACING } from '@/theme/metrics';

interface AirportCardHeadingProps {
  airport: Airport;
  /** Shown beside the code. */
  category?: ReactNode;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function AirportCardHeading({ airport, category, children }: AirportCardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <View style={styles.codeRow}>
          <Text variant="code">{airport.icao}</Text>
          {category}
        </View>
        <Text variant="support">{airport.name}</Text>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  names: { flex: 1 },
  codeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  trailing: {
    maxWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs + 2,
  },
});
