import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsPinLimitReached, useIsPinned } from '@/hooks/usePinnedAirports';
import type { Airport } from '@/lib/airports/airport';
import { formatDistance } from '@/lib/format/units';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

export const CODE_TILE_SIZE = { width: 64, height: 46 };

interface AirportResultRowProps {
  airport: Airport;
  distanceNm?: number;
  onPress: (airport: Airport) => void;
}

export function AirportResultRow({ airport, distanceNm, onPress }: AirportResultRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isPinned = useIsPinned(airport.icao);
  const ActionIcon = useIsPinLimitReached() ? ChevronRight : Plus;
  const distance = distanceNm === undefined ? null : formatDistance(distanceNm);
  const locality = compact([airport.city, airport.stateCode, airport.country]).join(', ');
  const description = compact([distance, locality, isPinned && 'pinned']).join(' · ');

  return (
    <Touchable style={styles.row} onPress={() => onPress(airport)}>
      <View style={styles.body}>
        <View style={styles.codes}>
          <Text variant="strong" maxFontSizeMultiplier={1.4}>
            {airport.icao}
          </Text>
          {airport.iata !== null && (
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {airport.iata}
            </Text>
          )}
        </View>
        <View style={styles.names}>
          <Text variant="strong">{airport.name}</Text>
          <Text variant="support">{description}</Text>
        </View>
      </View>
      {isPinned ? <Check size={20} color={colors.good} /> : <ActionIcon size={20} color={colors.accent} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.md,
      rowGap: SPACING.xs,
    },
    codes: {
      minWidth: CODE_TILE_SIZE.width,
      minHeight: CODE_TILE_SIZE.height,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.muted,
    },
    names: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 1 },
  }),
);
