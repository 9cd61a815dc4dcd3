import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatAltitude, METERS_PER_FT, type AltitudeUnit } from '@/lib/format/units';
import { ALTITUDE_BANDS, BAND_FLOOR_FT, type AltitudeBand } from '@/lib/map/altitudeBands';
import { MARKER_IMAGE_SIZE_PT, type AircraftSymbol } from '@/lib/map/markers';
import type { TrafficSourceInfo } from '@/services/api/generated/types.gen';
import { MARKER_IMAGES } from '@/services/map/markerImages';
import { MAP_COLORS, MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, usePaletteName } from '@/theme/themeContext';

const MAX_SCALE_FONT_MULTIPLIER = 1.2;

function getScaleLabels(unit: AltitudeUnit): Record<AltitudeBand, string> {
  const formatFloor = (floorFt: number): string =>
    `${unit === 'ft' ? floorFt / 1000 : ((floorFt * METERS_PER_FT) / 1000).toFixed(1)}k`;
  const { medium, high, veryHigh } = BAND_FLOOR_FT;
  return {
    ground: 'GND',
    low: '0',
    medium: formatFloor(medium),
    high: formatFloor(high),
    veryHigh: `${formatFloor(veryHigh)} ${unit}`,
  };
}

function listSymbolMeanings(unit: AltitudeUnit): [AircraftSymbol, string][] {
  const { medium, high, veryHigh } = BAND_FLOOR_FT;
  return [
    ['veryHigh', `${formatAltitude(veryHigh, unit)} and above`],
    ['high', `From ${formatAltitude(high, unit)}`],
    ['medium', `From ${formatAltitude(medium, unit)}`],
    ['low', `Below ${formatAltitude(medium, unit)}`],
    ['ground', 'On the ground (when zoomed in), or altitude unknown'],
    ['stale', 'Not seen for over a minute'],
    ['expired', 'Last known position, over 5 minutes old'],
  ];
}

/** The altitude scale, and a button that opens the full key. */
export function MapLegend({ source }: { source: TrafficSourceInfo | null }): ReactElement {
  const styles = useStyles();
  const paletteName = usePaletteName();
  const { altUnit } = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const scaleLabels = getScaleLabels(altUnit);

  return (
    <>
      <View style={styles.legend}>
        <View aria-hidden style={styles.scale}>
          {ALTITUDE_BANDS.map((band) => (
            <View key={band} style={styles.band}>
              <View style={[styles.swatch, { backgroundColor: MAP_COLORS[paletteName].altitude[band] }]} />
              <Text variant="caption" maxFontSizeMultiplier={MAX_SCALE_FONT_MULTIPLIER}>
                {scaleLabels[band]}
              </Text>
            </View>
          ))}
        </View>
        <IconButton icon={Info} label="Map legend" variant="plain" color="secondary" onPress={() => setIsOpen(true)} />
      </View>
      <Sheet title="Map legend" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          {listSymbolMeanings(altUnit).map(([symbol, meaning]) => (
            <View key={symbol} style={styles.meaning}>
              <View aria-hidden>
                <Image source={MARKER_IMAGES[paletteName][symbol]} style={styles.symbol} />
              </View>
              <Text style={styles.meaningText}>{meaning}</Text>
            </View>
          ))}
        </View>
        <Text variant="support">
          A number is a group of aircraft; tap it to zoom in. A trail is dashed where the aircraft was not received. A
          thin circle marks the map radius, which you can change in Settings.
        </Text>
        {source && (
          <>
            <Divider />
            <ListRow title={source.name} description="Flight data" onPress={() => void Linking.openURL(source.url)} />
            <ListRow
              title={source.licenceName}
              description="Licence"
              onPress={() => void Linking.openURL(source.licenceUrl)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    legend: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: MAP_CONTROL_SHADOW,
    },
    scale: { flexShrink: 1, flexDirection: 'row', gap: 3, overflow: 'hidden' },
    band: { minWidth: 31, gap: 3, paddingTop: SPACING.xs },
    swatch: { height: 4, borderRadius: RADIUS.pill },
    meaning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    symbol: {
      width: MARKER_IMAGE_SIZE_PT,
      height: MARKER_IMAGE_SIZE_PT,
      marginVertical: -SPACING.xs,
      marginLeft: -SPACING.sm,
    },
    meaningText: { flex: 1 },
  }),
);
