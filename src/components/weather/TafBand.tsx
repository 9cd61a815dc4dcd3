import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { describeOutlook } from '@/lib/weather/forecastText';
import type { TafHour } from '@/lib/weather/tafHours';
import { getCategoryColor } from '@/theme/categoryColors';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';

const BAND_HOUR_COUNT = 12;
const BAND_HEIGHT = 6;

/** The categories of the next hours, with the first change in words. Draws nothing without a valid TAF. */
export function TafBand({ hours }: { hours: TafHour[] }): ReactElement | null {
  const colors = useColors();
  const bandHours = hours.slice(0, BAND_HOUR_COUNT);
  const outlook = describeOutlook(bandHours);
  if (outlook === null) return null;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.band}>
        {bandHours.map(({ startMs, category, temporaryCategory }) => (
          <View key={startMs} style={[styles.hour, { backgroundColor: colors[getCategoryColor(category)] }]}>
            {temporaryCategory && (
              <View style={[styles.temporary, { backgroundColor: colors[getCategoryColor(temporaryCategory)] }]} />
            )}
          </View>
        ))}
      </View>
      <Text variant="caption">{`TAF · ${outlook}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs + 2 },
  band: { flexDirection: 'row', gap: 2 },
  hour: { flex: 1, height: BAND_HEIGHT, alignItems: 'flex-end', overflow: 'hidden', borderRadius: BAND_HEIGHT / 2 },
  temporary: { width: '40%', height: BAND_HEIGHT },
});
