import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useRunwayUse } from '@/hooks/useRunwayUse';
import { formatAge } from '@/lib/format/time';
import { describeRunwayUse } from '@/lib/wind/runwayUseText';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

/** Shown where no current ATIS names a runway. Mounting it requests the runways that traffic is using. */
export function UnknownRunwayNote({ icao, nowMs }: { icao: string; nowMs: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const runwayUse = useRunwayUse(icao);
  const sentences = runwayUse ? describeRunwayUse(runwayUse, nowMs) : [];
  return (
    <View style={styles.note}>
      <Text variant="support">Runway in use not known</Text>
      {runwayUse?.observedAt && sentences.length > 0 && (
        <View style={styles.evidence}>
          <Radar size={18} color={colors.accent} />
          <View style={styles.sentences}>
            {sentences.map((sentence) => (
              <Text key={sentence}>{sentence}</Text>
            ))}
            <Text variant="caption">{`Estimated from traffic · ${formatAge(nowMs - Date.parse(runwayUse.observedAt))}`}</Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    note: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm + 2,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.muted,
    },
    evidence: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    sentences: { flex: 1, gap: 2 },
  }),
);
