import { clamp } from 'es-toolkit';
import Plane from 'lucide-react-native/icons/plane';
import Timer from 'lucide-react-native/icons/timer';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { SECOND_MS } from '@/lib/format/time';
import { getTint, PALETTES } from '@/theme/colors';
import { mergeModifiers, type Modifier } from './swiftUiModifiers';

interface ViewProps {
  modifiers?: Modifier[];
  children?: ReactNode;
}

interface StackProps extends ViewProps {
  spacing?: number;
  alignment?: keyof typeof ALIGNMENTS;
}

interface TimerProps {
  timerInterval: { lower: Date; upper: Date };
  countsDown?: boolean;
}

const DEFAULT_SPACING = 8;
const ALIGNMENTS = {
  center: 'center',
  leading: 'flex-start',
  trailing: 'flex-end',
  firstTextBaseline: 'baseline',
} as const;

function Spacer(): ReactElement {
  return <View style={styles.spacer} />;
}

/** In SwiftUI, a stack that holds a spacer takes all the room that it is offered along its axis. */
function hasSpacer(children: ReactNode): boolean {
  return Children.toArray(children).some((child) => isValidElement(child) && child.type === Spacer);
}

function fillsWidth(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) =>
      isValidElement<ViewProps>(child) &&
      ((child.type === HStack && hasSpacer(child.props.children)) || fillsWidth(child.props.children)),
  );
}

function HStack({ spacing = DEFAULT_SPACING, alignment = 'center', modifiers, children }: StackProps): ReactElement {
  const layout = { gap: spacing, alignItems: ALIGNMENTS[alignment] };
  return (
    <View style={[styles.row, layout, hasSpacer(children) && styles.stretched, mergeModifiers(modifiers).style]}>
      {children}
    </View>
  );
}

function VStack({ spacing = DEFAULT_SPACING, alignment = 'center', modifiers, children }: StackProps): ReactElement {
  const layout = { gap: spacing, alignItems: ALIGNMENTS[alignment], flexGrow: hasSpacer(children) ? 1 : 0 };
  return (
    <View style={[styles.column, layout, fillsWidth(children) && styles.stretched, mergeModifiers(modifiers).style]}>
      {children}
    </View>
  );
}

function ZStack({ children }: ViewProps): ReactElement {
  return <View style={styles.layers}>{children}</View>;
}

/** Ticks as the system's timer does: "3:48", or "1:03:48" from an hour. */
function TimerText({ timerInterval: { lower, upper }, countsDown }: TimerProps): ReactElement {
  const nowMs = clamp(useNow(SECOND_MS), lower.getTime(), upper.getTime());
  const durationMs = countsDown ? upper.getTime() - nowMs : nowMs - lower.getTime();
  const clock = new Date(durationMs).toISOString().slice(11, 19);
  return <NativeText role="timer">{clock.replace(/^(00:)?0?/, '')}</NativeText>;
}

function Text({ modifiers, children, timerInterval, countsDown }: ViewProps & Partial<TimerProps>): ReactElement {
  const { style, lineCount } = mergeModifiers(modifiers);
  return (
    <NativeText numberOfLines={lineCount} style={[styles.text, style]}>
      {timerInterval ? <TimerText timerInterval={timerInterval} countsDown={countsDown} /> : children}
    </NativeText>
  );
}

function ProgressView({ value, modifiers }: ViewProps & { value: number }): ReactElement {
  const backgroundColor = mergeModifiers(modifiers).style?.color;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${value * 100}%`, backgroundColor }]} />
    </View>
  );
}

function Image({ systemName, size, color }: { systemName: string; size: number; color: string }): ReactElement {
  return systemName === 'airplane' ? <Plane size={size} color={color} /> : <Timer size={size} color={color} />;
}

/** The SwiftUI views that the layouts use, drawn with React Native. */
export const SWIFT_UI_VIEWS = {
  AccessoryWidgetBackground: () => null,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
};

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
  row: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  column: { flexShrink: 1, maxWidth: '100%' },
  stretched: { alignSelf: 'stretch' },
  layers: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1, maxWidth: '100%' },
  track: { alignSelf: 'stretch', borderRadius: 2, backgroundColor: getTint(PALETTES.dim.secondary, 0.25) },
  bar: { height: 4, borderRadius: 2 },
});
