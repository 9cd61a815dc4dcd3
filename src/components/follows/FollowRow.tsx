import { compact } from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plane from 'lucide-react-native/icons/plane';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenFollow } from '@/hooks/follows/useOpenFollow';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { FollowEntry } from '@/lib/follows/followEntry';
import { getFollowTitle, summarizeFollow } from '@/lib/follows/followText';
import { MINUTE_MS } from '@/lib/format/time';
import { stopFollow } from '@/stores/follows/followActions';
import { getTint } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';

const TILE_SIZE = 36;

export function FollowRow({ entry }: { entry: FollowEntry }): ReactElement {
  const services = useServices();
  const styles = useStyles();
  const colors = useColors();
  const openFollow = useOpenFollow();
  const title = getFollowTitle(entry);
  const { subtitle, status, detail, progress } = summarizeFollow(entry, useNow(MINUTE_MS));
  const CardIcon = entry.follow.kind === 'flight' ? Plane : Timer;
  const Icon = entry.follow.showCard ? CardIcon : BellRing;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={compact([`Following ${title}`, subtitle, status?.label, detail]).join(', ')}
        style={styles.summary}
        onPress={() => openFollow(entry)}
      >
        <View style={styles.tile}>
          <Icon size={18} color={colors.accent} />
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <View style={styles.names}>
              <Text variant="strong">{title}</Text>
              {subtitle && <Text variant="support">{subtitle}</Text>}
            </View>
            {status && <Pill label={status.label} color={status.tone === 'neutral' ? 'secondary' : status.tone} />}
          </View>
          <Text variant="support">{detail}</Text>
          {progress !== null && progress > 0 && (
            <View style={styles.track}>
              <View style={[styles.progress, { width: `${progress * 100}%` }]} />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label={`Stop following ${title}`}
        variant="plain"
        color="secondary"
        onPress={() => stopFollow(services, entry)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
    summary: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.tile,
      backgroundColor: getTint(colors.accent),
    },
    texts: { flex: 1, gap: 2 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    names: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
    track: { height: 4, marginVertical: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    progress: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  }),
);
