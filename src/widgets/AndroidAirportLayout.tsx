import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { AirportCardEntry } from '../lib/lockScreen/airportCard';
import type { AndroidWidgetProps } from './widgetProps';

// A layout is serialised and runs in the widget runtime, where these are globals and nothing can be imported.
declare const { Box, Column, Text }: typeof import('@expo/ui/jetpack-compose');
declare const {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  openURL,
  padding,
}: typeof import('@expo/ui/jetpack-compose/modifiers');

/** Shows as many of the first pins as fit. */
export function AndroidAirportLayout(props: AndroidWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const GLANCE_MAX_CHILD_COUNT = 10;
  const MIN_WIDE_WIDTH_DP = 280;
  const VERTICAL_PADDING_DP = 6;

  const size = environment.widgetSize ?? { width: 0, height: 0 };
  const isWide = size.width >= MIN_WIDE_WIDTH_DP;
  const rowHeightDp = isWide ? 56 : 74;
  const fittingRowCount = Math.floor((size.height - 2 * VERTICAL_PADDING_DP) / rowHeightDp);
  const rowCount = Math.min(Math.max(fittingRowCount, 1), GLANCE_MAX_CHILD_COUNT);
  const nowMs = (environment.date ?? new Date()).getTime();
  const isDim = props.palette === 'system' ? environment.colorScheme === 'dark' : props.palette === 'dim';
  const colors = props.theme.palettes[isDim ? 'dim' : 'bright'];

  function renderText(text: string, fontSize: number, color: string): ReactElement {
    return (
      <Text color={color} maxLines={1} style={{ fontSize, fontWeight: 'bold' }}>
        {text}
      </Text>
    );
  }

  /** Glance offers no weights here, so the two ends of a line are overlaid. */
  function renderLine(start: ReactElement, end: ReactElement): ReactElement {
    return (
      <Box contentAlignment="centerStart" modifiers={[fillMaxWidth()]}>
        {start}
        <Box contentAlignment="centerEnd" modifiers={[fillMaxWidth()]}>
          {end}
        </Box>
      </Box>
    );
  }

  function renderAirport(timeline: AirportCardEntry[]): ReactElement | null {
    const card = timeline.filter((entry, index) => index === 0 || entry.startsAtMs <= nowMs).pop()?.card;
    if (!card) return null;
    const reportColor = card.isWindOld ? colors.warning : colors[props.theme.categoryColors[card.category]];
    const wind = renderText(card.windLabel, 15, card.isWindOld ? colors.secondary : colors.foreground);
    const report = renderText(card.reportLabel, 12, reportColor);
    return (
      <Column key={card.icao} modifiers={[fillMaxWidth(), padding(16, 5, 16, 5), openURL(card.link)]}>
        {renderLine(
          renderText(card.icao, 18, colors.foreground),
          renderText(card.letters, 18, card.isAtisOld ? colors.warning : colors.accent),
        )}
        {isWide ? renderLine(wind, report) : wind}
        {!isWide && report}
      </Column>
    );
  }

  return (
    <Column verticalAlignment="center" modifiers={[fillMaxSize(), background(colors.card), cornerRadius(16)]}>
      {props.timelines.slice(0, rowCount).map(renderAirport)}
      {props.timelines.length === 0 && (
        <Box contentAlignment="center" modifiers={[fillMaxSize(), openURL('rampside://search')]}>
          {renderText('Pin an airport', 15, colors.foreground)}
        </Box>
      )}
    </Column>
  );
}
