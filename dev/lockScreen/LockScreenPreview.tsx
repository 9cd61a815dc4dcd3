import { format } from 'date-fns/format';
import { range } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { formatLocalTime, MINUTE_MS } from '@/lib/format/time';
import { FONTS } from '@/theme/typography';
import { DeliveredNotifications } from './DeliveredNotifications';
import { ActivityBanner, DynamicIsland, WidgetHost } from './LayoutHosts';
import { simulatedLockScreen } from './simulatedLockScreen';
import { SYSTEM_COLORS } from './systemColors';

const PAGES = ['Lock Screen', 'Home Screen'] as const;
const WIDGETS_PER_ROW = 2;
const MIN_HEIGHT = 700;

/** An iPhone's Lock Screen and Home Screen. It runs the real iOS layouts, with the props that a phone would get. */
export function LockScreenPreview({ onOpenLink }: { onOpenLink: () => void }): ReactElement {
  const [page, setPage] = useState<(typeof PAGES)[number]>('Lock Screen');
  const { activities, widget } = useStore(simulatedLockScreen.store);
  const nowMs = useNow(MINUTE_MS);
  const visibleActivities = activities.filter(({ dismissesAtMs }) => dismissesAtMs === null || dismissesAtMs > nowMs);
  const islandActivity = activities.findLast(({ dismissesAtMs }) => dismissesAtMs === null);
  const pinIndexes = range(widget.timelines.length > 1 ? WIDGETS_PER_ROW : 1);

  function openLink(link: string): void {
    simulatedLockScreen.openLink(link);
    onOpenLink();
  }

  const renderWidgets = (family: 'accessoryRectangular' | 'systemSmall'): ReactElement[] =>
    pinIndexes.map((pinIndex) => (
      <WidgetHost key={pinIndex} widget={widget} family={family} pinIndex={pinIndex} onOpenLink={openLink} />
    ));

  return (
    <View role="region" aria-label={page} style={styles.screen}>
      <LinearGradient
        colors={SYSTEM_COLORS.wallpaper}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={styles.wallpaper}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {page === 'Lock Screen' ? (
          <>
            <View style={styles.clock}>
              <Text style={styles.date}>{format(nowMs, 'EEEE d MMMM')}</Text>
              <Text style={styles.time}>{formatLocalTime(nowMs)}</Text>
            </View>
            <View style={[styles.widgetRow, styles.accessories]}>{renderWidgets('accessoryRectangular')}</View>
            {visibleActivities.map(({ token, card }) => (
              <ActivityBanner key={token} card={card} onOpenLink={openLink} />
            ))}
            <DeliveredNotifications onPress={onOpenLink} />
          </>
        ) : (
          <View style={styles.homeScreen}>
            {islandActivity && <DynamicIsland card={islandActivity.card} onOpenLink={openLink} />}
            <View style={styles.widgetRow}>
              <WidgetHost widget={widget} family="systemMedium" pinIndex={0} onOpenLink={openLink} />
            </View>
            <View style={styles.widgetRow}>
              {renderWidgets('systemSmall')}
              {pinIndexes.length < WIDGETS_PER_ROW && <View style={styles.emptyCell} />}
            </View>
          </View>
        )}
      </ScrollView>
      <View style={styles.pages}>
        {PAGES.map((name) => (
          <Touchable
            key={name}
            style={[styles.page, name === page && styles.currentPage]}
            onPress={() => setPage(name)}
          >
            <Text variant="support" style={styles.pageName}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: 30,
    backgroundColor: SYSTEM_COLORS.wallpaper[1],
  },
  wallpaper: { position: 'absolute', inset: 0 },
  content: { flexGrow: 1, gap: 8, padding: 10 },
  clock: { alignItems: 'center', paddingTop: 44 },
  date: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 24, color: SYSTEM_COLORS.secondaryText },
  time: { fontFamily: FONTS.bold, fontSize: 88, lineHeight: 98, letterSpacing: -3, color: SYSTEM_COLORS.text },
  widgetRow: { flexDirection: 'row', justifyContent: 'center', gap: 12 },
  accessories: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 16 },
  homeScreen: { gap: 14 },
  emptyCell: { flex: 1, padding: 16 },
  pages: { flexDirection: 'row', justifyContent: 'center', paddingBottom: 12, paddingTop: 4 },
  page: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 18, borderRadius: 22 },
  currentPage: { backgroundColor: SYSTEM_COLORS.material },
  pageName: { color: SYSTEM_COLORS.text },
});
