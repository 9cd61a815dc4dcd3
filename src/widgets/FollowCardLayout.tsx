import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { CardTone, FlightCardProps, SlotCardProps } from '@/services/api/generated';

// A layout is serialised and runs in the widget runtime, where these are globals and nothing can be imported.
declare const { HStack, Image, ProgressView, Spacer, Text, VStack }: typeof import('@expo/ui/swift-ui');
declare const {
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
}: typeof import('@expo/ui/swift-ui/modifiers');

type CardColors = Record<CardTone | 'card' | 'foreground', string>;
type TextStyle = NonNullable<Parameters<typeof Text>[0]['modifiers']>;

/** The `FlightCard` and `SlotCard` Live Activities. They are one function because layouts cannot share code. */
export function FollowCardLayout(
  props: FlightCardProps | SlotCardProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // A push replaces all props, so these cannot be passed in. A test compares them with the theme.
  const DIM = {
    card: '#14141B',
    foreground: '#F2F2F5',
    neutral: '#A1A1AE',
    accent: '#A394FF',
    good: '#3DDC84',
    warning: '#FBBF24',
    urgent: '#FF6B6B',
  };
  const BRIGHT = {
    card: '#FFFFFF',
    foreground: '#16161D',
    neutral: '#62626F',
    accent: '#5B45E0',
    good: '#0A7038',
    warning: '#935400',
    urgent: '#BA2424',
  };
  const GATE_COLOR = '#FFD02B';
  const MAX_LATE_MS = 12 * 60 * 60 * 1000;

  const isDim = props.palette === 'system' ? environment.colorScheme === 'dark' : props.palette === 'dim';
  const bannerColors = isDim || environment.isLuminanceReduced ? DIM : BRIGHT;
  const isFlightStale = 'progress' in props && environment.isStale === true;
  const statusLabel = isFlightStale ? 'Not current' : props.statusLabel;
  const statusTone = isFlightStale ? 'warning' : props.statusTone;

  const formatTime = (timeMs: number): string => new Date(timeMs).toTimeString().slice(0, 5);
  function getStyle(size: number, weight: 'medium' | 'bold' | 'heavy', color: string): TextStyle {
    return [font({ size, weight }), monospacedDigit(), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.75)];
  }
  function renderText(
    text: string | null,
    size: number,
    weight: 'medium' | 'bold' | 'heavy',
    color: string,
  ): ReactElement | null {
    return text ? <Text modifiers={getStyle(size, weight, color)}>{text}</Text> : null;
  }
  function renderBadge(text: string, color: string, fill: string, radius: number): ReactElement {
    return (
      <HStack
        modifiers={[padding({ horizontal: 8, vertical: 3 }), background(fill), cornerRadius(radius), layoutPriority(1)]}
      >
        {renderText(text, 12, 'bold', color)}
      </HStack>
    );
  }
  function renderStatus(colors: CardColors): ReactElement {
    return renderBadge(statusLabel, colors[statusTone], `${colors[statusTone]}21`, 10);
  }
  const gateSign = props.gate ? renderBadge(props.gate, BRIGHT.foreground, GATE_COLOR, 6) : null;

  function renderFlight(flight: FlightCardProps, colors: CardColors): ReactElement {
    const isCurrent = !isFlightStale && flight.status !== 'no-signal';
    const arrivalColor = isCurrent ? colors[flight.delayTone] : colors.neutral;
    const arrivalPrefix = flight.isArrivalEstimated ? 'about ' : '';
    const hasLastSeen = flight.lastSeenAtMs !== null && flight.status !== 'landed';
    const lastSeenLabel = hasLastSeen ? `Last seen ${formatTime(flight.lastSeenAtMs ?? 0)}` : null;
    return (
      <VStack spacing={8}>
        {flight.origin || flight.destination ? (
          <HStack spacing={6} alignment="firstTextBaseline">
            {renderText(flight.origin ?? '–', 24, 'heavy', colors.foreground)}
            {renderText(
              flight.departureAtMs === null ? null : formatTime(flight.departureAtMs),
              15,
              'bold',
              colors.neutral,
            )}
            <Spacer />
            {renderText(
              flight.arrivalAtMs === null ? null : arrivalPrefix + formatTime(flight.arrivalAtMs),
              15,
              'bold',
              arrivalColor,
            )}
            {renderText(flight.destination ?? '–', 24, 'heavy', colors.foreground)}
          </HStack>
        ) : null}
        {flight.progress !== null && (
          <ProgressView value={flight.progress} modifiers={[tint(isCurrent ? colors.accent : colors.neutral)]} />
        )}
        <HStack spacing={8} alignment="firstTextBaseline">
          <VStack alignment="leading" spacing={1}>
            {renderText(
              isFlightStale ? `No update since ${formatTime(flight.updatedAtMs)}` : flight.detailLabel,
              14,
              'medium',
              colors.foreground,
            )}
            {renderText(lastSeenLabel, 11, 'medium', isCurrent ? colors.neutral : colors.warning)}
          </VStack>
          <Spacer />
          {renderText(flight.delayLabel, 14, 'bold', arrivalColor)}
        </HStack>
      </VStack>
    );
  }

  /** The stale date of a slot card is the next change of its countdown. */
  function getCountdown(slot: SlotCardProps): SlotCardProps['countdown'] {
    if (!environment.isStale || slot.countdown === 'none') return slot.countdown;
    return slot.countdown === 'normal' ? 'red' : 'late';
  }

  function renderSlotTime(
    slot: SlotCardProps,
    colors: CardColors,
    size: number,
    alignment: 'leading' | 'trailing',
  ): ReactElement | null {
    const countdown = getCountdown(slot);
    const isOff = slot.status === 'cancelled' || slot.status === 'diverted';
    if (countdown === 'none' || slot.tobtAtMs === null)
      return renderText(slot.timeLabel, size, 'heavy', isOff ? colors.neutral : colors.foreground);

    const color = countdown === 'normal' ? colors.foreground : colors.urgent;
    const style = getStyle(size, 'heavy', color).concat(multilineTextAlignment(alignment));
    const tobt = new Date(slot.tobtAtMs);
    if (countdown !== 'late') {
      const start = new Date(Math.min(slot.updatedAtMs, slot.tobtAtMs));
      return <Text timerInterval={{ lower: start, upper: tobt }} countsDown modifiers={style} />;
    }
    return (
      <Text modifiers={style}>
        +<Text timerInterval={{ lower: tobt, upper: new Date(slot.tobtAtMs + MAX_LATE_MS) }} countsDown={false} />
        {alignment === 'leading' ? ' late' : ''}
      </Text>
    );
  }

  function renderSlot(slot: SlotCardProps, colors: CardColors): ReactElement {
    const renderSlotLabel = (name: string, time: string | null): ReactElement | null =>
      time ? (
        <HStack spacing={5}>
          {renderText(name, 13, 'medium', colors.neutral)}
          {renderText(time, 14, 'bold', colors.foreground)}
        </HStack>
      ) : null;
    const countdownCaption = slot.detailLabel ?? (getCountdown(slot) === 'late' ? 'Past TOBT' : 'Until TOBT');
    const timeCaption = slot.detailLabel ? `Amsterdam time · ${slot.detailLabel}` : 'Amsterdam time';
    return (
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={0}>
          {renderSlotTime(slot, colors, 38, 'leading')}
          {renderText(slot.countdown === 'none' ? timeCaption : countdownCaption, 13, 'medium', colors.neutral)}
        </VStack>
        <Spacer />
        <VStack alignment="trailing" spacing={2} modifiers={[layoutPriority(1)]}>
          {renderSlotLabel('TOBT', slot.tobtLabel)}
          {renderSlotLabel('TSAT', slot.tsatLabel)}
        </VStack>
      </HStack>
    );
  }

  const renderBody = (colors: CardColors): ReactElement =>
    'progress' in props ? renderFlight(props, colors) : renderSlot(props, colors);

  /** The one value for the smallest presentations: the countdown, the ETA or the status. */
  function renderSummary(colors: CardColors): ReactElement | null {
    if (props.status === 'cancelled' || props.status === 'diverted' || isFlightStale)
      return renderText(statusLabel, 13, 'bold', colors[statusTone]);
    if (!('progress' in props)) return renderSlotTime(props, colors, 14, 'trailing');
    return props.status === 'airborne' && props.arrivalAtMs !== null
      ? renderText(`~${formatTime(props.arrivalAtMs)}`, 14, 'bold', colors[props.delayTone])
      : renderText(statusLabel, 13, 'bold', colors[statusTone]);
  }

  const link = widgetURL(props.link);
  const bannerStyle = [padding({ horizontal: 16, vertical: 14 }), activityBackgroundTint(bannerColors.card), link];
  const symbolName = 'progress' in props ? 'airplane' : 'timer';
  const isUrgent = 'countdown' in props && ['red', 'late'].includes(getCountdown(props));

  // The Dynamic Island is always black, so it takes the dim colours.
  return {
    banner: (
      <VStack spacing={8} modifiers={bannerStyle}>
        <HStack spacing={6}>
          <HStack modifiers={[layoutPriority(1)]}>
            {renderText(props.title, 16, 'heavy', bannerColors.foreground)}
          </HStack>
          {renderText(props.subtitle, 13, 'medium', bannerColors.neutral)}
          <Spacer />
          {renderStatus(bannerColors)}
          {gateSign}
        </HStack>
        {renderBody(bannerColors)}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={6} modifiers={bannerStyle}>
        {renderText(props.title, 15, 'heavy', bannerColors.foreground)}
        <Spacer />
        {renderSummary(bannerColors)}
      </HStack>
    ),
    compactLeading: (
      <HStack modifiers={[padding({ leading: 4 }), link]}>{renderText(props.title, 13, 'bold', DIM.foreground)}</HStack>
    ),
    // Timer text takes all the width that it is offered, so the frame limits it.
    compactTrailing: (
      <HStack modifiers={[frame({ maxWidth: 62, alignment: 'trailing' }), link]}>{renderSummary(DIM)}</HStack>
    ),
    minimal: (
      <Image systemName={symbolName} size={14} color={DIM[isUrgent ? 'urgent' : statusTone]} modifiers={[link]} />
    ),
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 8, top: 4 })]}>
        {renderText(props.title, 16, 'heavy', DIM.foreground)}
        {gateSign}
      </HStack>
    ),
    expandedTrailing: <HStack modifiers={[padding({ trailing: 4, top: 4 })]}>{renderStatus(DIM)}</HStack>,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 }), link]}>{renderBody(DIM)}</VStack>,
  };
}
