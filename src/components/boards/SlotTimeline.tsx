import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { getStartUpWindow } from '@/lib/boards/countdown';
import { MINUTE_MS } from '@/lib/format/time';
import { getTint } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';

const LEAD_MS = 30 * MINUTE_MS;
const TAIL_MS = 5 * MINUTE_MS;
const TRACK_HEIGHT = 8;

/** The last half hour before TOBT as a bar, with a mark at TOBT and the start-up window in green. */
export function SlotTimeline({ tobt, tsat }: { tobt: string; tsat: string | null }): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const tobtMs = Date.parse(tobt);
  const startUp = tsat === null ? null : getStartUpWindow(tsat);
  const startMs = tobtMs - LEAD_MS;
  const durationMs = Math.max(tobtMs, startUp?.endMs ?? tobtMs) + TAIL_MS - startMs;
  const toPercent = (spanMs: number): DimensionValue => `${clamp(spanMs / durationMs, 0, 1) * 100}%`;

  return (
    <View aria-hidden style={styles.track}>
      {startUp && (
        <View
          style={[
            styles.span,
            styles.startUp,
            { left: toPercent(startUp.startMs - startMs), width: toPercent(startUp.endMs - startUp.startMs) },
          ]}
        />
      )}
      <View style={[styles.span, styles.elapsed, { width: toPercent(nowMs - startMs) }]} />
      <View style={[styles.tobtMark, { left: toPercent(LEAD_MS) }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.muted },
    span: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
    startUp: { backgroundColor: getTint(colors.good, 0.45) },
    elapsed: { backgroundColor: colors.accent },
    tobtMark: {
      position: 'absolute',
      top: -TRACK_HEIGHT / 2,
      width: 2,
      height: 2 * TRACK_HEIGHT,
      borderRadius: 1,
      backgroundColor: colors.foreground,
    },
  }),
);
