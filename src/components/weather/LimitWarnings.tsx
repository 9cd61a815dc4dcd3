import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/useUnits';
import { describeExceedance } from '@/lib/weather/limitText';
import type { Exceedance } from '@/lib/weather/personalLimits';
import { getTint } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

interface LimitWarningsProps {
  exceedances: Exceedance[];
  nowMs: number;
  /** True for the exceedances of one forecast hour, which may have begun earlier. */
  isSingleHour?: boolean;
}

/** Draws nothing when no limit is exceeded: the app never says that conditions are within limits. */
export function LimitWarnings({ exceedances, nowMs, isSingleHour = false }: LimitWarningsProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const units = useUnits();
  if (exceedances.length === 0) return null;
  return (
    <View style={styles.container}>
      <TriangleAlert size={15} color={colors.warning} style={styles.icon} />
      <View style={styles.texts}>
        {exceedances.map((exceedance) => (
          <Text key={exceedance.kind} variant="support" color="warning">
            {describeExceedance(exceedance, units, nowMs, isSingleHour ? 'at' : 'from')}
          </Text>
        ))}
        <Text variant="caption">Unofficial estimate</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.tile,
      backgroundColor: getTint(colors.warning, 0.09),
    },
    icon: { marginTop: 2 },
    texts: { flex: 1, gap: SPACING.xs },
  }),
);
