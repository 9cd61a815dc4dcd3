import type { LiveActivityLayout, WidgetFamily } from 'expo-widgets';
import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { SECOND_MS } from '@/lib/format/time';
import type { AirportWidgetProps } from '@/lib/lockScreen/airportCard';
import type { FollowCard } from '@/services/api/generated';
import { FollowCardLayout } from '@/widgets/FollowCardLayout';
import { IosAirportLayout } from '@/widgets/IosAirportLayout';
import { getWidgetPropsAt } from '@/widgets/widgetTimeline';
import { evaluateLayout } from './evaluateLayout';
import { SYSTEM_COLORS } from './systemColors';
import { mergeModifiers, SWIFT_UI_MODIFIERS, type Modifier } from './swiftUiModifiers';
import { SWIFT_UI_VIEWS } from './swiftUiViews';

const PREVIEW_GLOBALS = { ...SWIFT_UI_VIEWS, ...SWIFT_UI_MODIFIERS };
const renderAirportLayout = evaluateLayout(IosAirportLayout, PREVIEW_GLOBALS);
const renderFollowCardLayout = evaluateLayout(FollowCardLayout, PREVIEW_GLOBALS);

interface HostProps {
  onOpenLink: (link: string) => void;
}

function getRootModifiers(root: ReactNode): Modifier {
  return mergeModifiers(isValidElement<{ modifiers?: Modifier[] }>(root) ? root.props.modifiers : []);
}

function useSystemColorScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

function useActivityLayout({ props }: FollowCard): LiveActivityLayout {
  const nowMs = useNow(SECOND_MS);
  const isStale = props.staleAtMs !== null && nowMs >= props.staleAtMs;
  return renderFollowCardLayout(props, { colorScheme: useSystemColorScheme(), isStale });
}

/** Draws the container that the modifiers of `root` describe and opens its link, as iOS does. */
function LayoutContainer({
  root,
  style,
  onOpenLink,
}: HostProps & { root: ReactNode; style: StyleProp<ViewStyle> }): ReactElement {
  const { link, containerColor } = getRootModifiers(root);
  return (
    <Touchable style={[{ backgroundColor: containerColor }, style]} onPress={() => link && onOpenLink(link)}>
      {root}
    </Touchable>
  );
}

interface WidgetHostProps extends HostProps {
  widget: AirportWidgetProps;
  family: Extract<WidgetFamily, 'accessoryRectangular' | 'systemSmall' | 'systemMedium'>;
  /** The widget is set to the pin with this index. */
  pinIndex: number;
}

export function WidgetHost({ widget, family, pinIndex, onOpenLink }: WidgetHostProps): ReactElement {
  const props = getWidgetPropsAt(widget, useNow(SECOND_MS));
  const root = renderAirportLayout(props, {
    widgetFamily: family,
    colorScheme: useSystemColorScheme(),
    configuration: { airport: props.cards[pinIndex]?.icao ?? null },
  });
  return <LayoutContainer root={root} style={styles[family]} onOpenLink={onOpenLink} />;
}

export function ActivityBanner({ card, onOpenLink }: HostProps & { card: FollowCard }): ReactElement {
  return <LayoutContainer root={useActivityLayout(card).banner} style={styles.banner} onOpenLink={onOpenLink} />;
}

/** Shows the compact, the minimal and the expanded presentation together. */
export function DynamicIsland({ card, onOpenLink }: HostProps & { card: FollowCard }): ReactElement {
  const layout = useActivityLayout(card);
  return (
    <Touchable style={styles.islands} onPress={() => onOpenLink(getRootModifiers(layout.compactLeading).link ?? '')}>
      <View style={styles.smallIslands}>
        <View style={[styles.island, styles.compact]}>
          {layout.compactLeading}
          {layout.compactTrailing}
        </View>
        <View style={[styles.island, styles.minimal]}>{layout.minimal}</View>
      </View>
      <View style={[styles.island, styles.expanded]}>
        <View style={styles.expandedTop}>
          {layout.expandedLeading}
          {layout.expandedTrailing}
        </View>
        {layout.expandedBottom}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  accessoryRectangular: {
    flex: 1,
    maxWidth: 172,
    height: 72,
    paddingHorizontal: 11,
    borderRadius: 14,
    backgroundColor: SYSTEM_COLORS.material,
  },
  systemSmall: { flex: 1, height: 164, padding: 16, borderRadius: 22 },
  systemMedium: { flex: 1, height: 164, padding: 16, borderRadius: 22 },
  banner: { borderRadius: 22 },
  islands: { gap: 8 },
  smallIslands: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  island: { borderRadius: 36, backgroundColor: SYSTEM_COLORS.island },
  compact: {
    width: 250,
    height: 37,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  minimal: { width: 37, height: 37, alignItems: 'center', justifyContent: 'center' },
  expanded: { gap: 8, padding: 16 },
  expandedTop: { flexDirection: 'row', justifyContent: 'space-between' },
});
