import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { formatVariation } from '@/lib/wind/windText';
import { playSelectionHaptic } from '@/services/haptics';
import { clearMagOverride, setMagOverride, useSettingsStore } from '@/stores/settingsStore';
import { SPACING } from '@/theme/metrics';

export function MagneticWindControl({
  summary: { airport, northReference, variationDeg },
}: {
  summary: WeatherSummary;
}): ReactElement {
  const hasOverride = useSettingsStore((settings) => settings.magOverride[airport.icao] !== undefined);
  const isMagnetic = northReference === 'magnetic';

  function toggleReference(): void {
    playSelectionHaptic();
    setMagOverride(airport.icao, !isMagnetic);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Button
          label="MAG WND"
          icon={Compass}
          variant={isMagnetic ? 'primary' : 'secondary'}
          accessibilityHint={`Shows winds in degrees ${isMagnetic ? 'true' : 'magnetic'}`}
          onPress={toggleReference}
        />
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="strong">{isMagnetic ? 'Magnetic winds' : 'True winds'}</Text>
          <Text variant="support">{`Variation ${formatVariation(variationDeg)}`}</Text>
        </View>
      </View>
      {hasOverride && (
        <Button
          label="Reset to automatic"
          variant="plain"
          style={styles.reset}
          onPress={() => clearMagOverride(airport.icao)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  texts: { flexGrow: 1, maxWidth: '100%' },
  reset: { marginBottom: -SPACING.sm },
});
