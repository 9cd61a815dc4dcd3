import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { LabelMarker } from '@/lib/map/markers';
import { getCategoryColor } from '@/theme/categoryColors';
import { getTint } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';
import { FONTS, TEXT_STYLES } from '@/theme/typography';

// The content of the markers that are not images. Each surface positions them in its own way.

const LABEL_TEXT_PROPS = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 };
const LARGE_CLUSTER_SIZE = 100;

/** The bottom centre of this view is the labelled position. */
export function LabelView({ kind, title, status, category, detail }: LabelMarker): ReactElement {
  const styles = useStyles();
  const statusColor = useColors()[category ? getCategoryColor(category) : 'warning'];
  return (
    <View style={styles.label}>
      <View style={styles.bubble}>
        <Text {...LABEL_TEXT_PROPS} style={styles.title}>
          {title}
        </Text>
        {status !== null && (
          <Text {...LABEL_TEXT_PROPS} style={[styles.title, { color: statusColor }]}>
            {status}
          </Text>
        )}
        {detail !== null && (
          <Text {...LABEL_TEXT_PROPS} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      <View style={kind === 'airport' ? styles.stem : styles.symbolClearance} />
    </View>
  );
}

export function ClusterView({ aircraftCount }: { aircraftCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clusterTarget}>
      <View style={[styles.cluster, aircraftCount >= LARGE_CLUSTER_SIZE && styles.largeCluster]}>
        <Text allowFontScaling={false} style={styles.count}>
          {aircraftCount}
        </Text>
      </View>
    </View>
  );
}

export function UserPositionView(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.userHalo}>
      <View style={styles.userDot} />
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    label: { alignItems: 'center', justifyContent: 'flex-end', minHeight: MIN_TARGET_SIZE },
    bubble: {
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 5,
      borderRadius: RADIUS.tile,
      borderWidth: 1,
      borderColor: getTint(colors.secondary, 0.4),
      backgroundColor: colors.card,
    },
    title: { ...TEXT_STYLES.caption, fontFamily: FONTS.heavy, color: colors.foreground },
    detail: { ...TEXT_STYLES.caption, color: colors.foreground },
    stem: { width: 1.5, height: 17, backgroundColor: colors.secondary },
    symbolClearance: { height: 17 },
    clusterTarget: { ...CENTERED, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    cluster: {
      ...CENTERED,
      width: 30,
      height: 30,
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: colors.accent,
      backgroundColor: colors.card,
    },
    largeCluster: { width: 40, height: 40 },
    count: { ...TEXT_STYLES.caption, fontFamily: FONTS.bold, color: colors.foreground },
    userHalo: {
      ...CENTERED,
      width: 30,
      height: 30,
      borderRadius: RADIUS.pill,
      backgroundColor: getTint(colors.accent, 0.25),
    },
    userDot: {
      width: 14,
      height: 14,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.accent,
    },
  }),
);
