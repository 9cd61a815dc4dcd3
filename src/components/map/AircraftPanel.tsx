import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { SPACING } from '@/theme/metrics';

import { AircraftDetails, type AircraftDetailsProps } from './AircraftDetails';

/** The tablet's counterpart of `AircraftSheet`. */
export function AircraftPanel(props: AircraftDetailsProps): ReactElement {
  return (
    <Card role="complementary" aria-label="Selected aircraft" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <AircraftDetails {...props} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, padding: 0, boxShadow: MAP_CONTROL_SHADOW },
  content: { padding: SPACING.lg },
});
