import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTrafficSource } from '@/hooks/map/useTrafficSource';
import { getTint } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { createThemedStyles } from '@/theme/themeContext';

import { MapLegend } from './MapLegend';

interface MapFooterProps {
  isVisible: boolean;
  /** False leaves only the provider's credit, for the strip above a sheet. */
  hasControls: boolean;
  isLocating: boolean;
  onLocate: () => void;
}

export function MapFooter({ isVisible, hasControls, isLocating, onLocate }: MapFooterProps): ReactElement {
  const styles = useStyles();
  const source = useTrafficSource(isVisible);
  return (
    <>
      {hasControls && (
        <View style={styles.controls}>
          <MapLegend source={source} />
          <IconButton
            icon={LocateFixed}
            label="Centre on my location"
            color="accent"
            disabled={isLocating}
            style={styles.locateButton}
            onPress={onLocate}
          />
        </View>
      )}
      {source && (
        <View style={styles.credit}>
          <Text variant="caption" allowFontScaling={false} style={styles.creditText}>
            {source.credit}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    controls: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
    locateButton: {
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: MAP_CONTROL_SHADOW,
    },
    credit: {
      alignSelf: 'flex-end',
      paddingHorizontal: 6,
      borderRadius: RADIUS.tile,
      backgroundColor: getTint(colors.background, 0.85),
      pointerEvents: 'none',
    },
    creditText: { fontSize: 10 },
  }),
);
