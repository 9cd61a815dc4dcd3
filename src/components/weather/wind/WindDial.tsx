import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { Airport } from '@/lib/airports/airport';
import { LABEL_HEIGHT, LABEL_WIDTH, layOutRunwayLabels } from '@/lib/wind/runwayLabels';
import { getPolarPoint, layOutRunways, type RunwayLayout } from '@/lib/wind/runwayLayout';
import type { ActiveRunway } from '@/lib/wind/runwaySelection';
import type { Wind } from '@/lib/wind/wind';
import { getSectorWidthDeg } from '@/lib/wind/windComponents';
import type { WindSector } from '@/services/api/generated';
import { type ColorName, getTint } from '@/theme/colors';
import { useColors } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';
import { WindArrow } from '../WindArrow';

const SIZE = 256;
const RADIUS = 108;
const RUNWAY_RADIUS = 72;
const COMPASS_LABEL_RADIUS = 121;
const ARROW_LENGTH = 26;
const FONT_SIZE = 11;
/** Centres capitals and digits vertically on their anchor. */
const BASELINE_OFFSET = FONT_SIZE * 0.36;
const COMPASS_POINTS = ['N', 'E', 'S', 'W'];

function buildTickPath(stepDeg: number, length: number): string {
  const ticks = range(0, 360, stepDeg).map((bearingDeg) => {
    const outer = getPolarPoint(bearingDeg, RADIUS);
    const inner = getPolarPoint(bearingDeg, RADIUS - length);
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  });
  return ticks.join('');
}

const MINOR_TICK_PATH = buildTickPath(10, 4);
const MAJOR_TICK_PATH = buildTickPath(30, 8);

function Sector({ sector, color }: { sector: WindSector; color: string }): ReactElement {
  const from = getPolarPoint(sector.fromDeg, RADIUS);
  const to = getPolarPoint(sector.toDeg, RADIUS);
  const arc = `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 ${getSectorWidthDeg(sector) > 180 ? 1 : 0} 1 ${to.x} ${to.y}`;
  return (
    <G>
      <Path d={`${arc}L0 0Z`} fill={getTint(color, 0.16)} />
      <Path d={arc} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  );
}

function RunwayStrip({ layout: [first, second], isActive }: { layout: RunwayLayout; isActive: boolean }): ReactElement {
  const colors = useColors();
  const line = { x1: first.x, y1: first.y, x2: second.x, y2: second.y };
  if (!isActive) return <Line {...line} stroke={getTint(colors.secondary, 0.42)} strokeWidth={5} />;
  return (
    <G>
      <Line {...line} stroke={colors.card} strokeWidth={9} />
      <Line {...line} stroke={colors.foreground} strokeWidth={7} />
      <Line {...line} stroke={colors.card} strokeWidth={1} strokeDasharray={[4, 4]} strokeDashoffset={4} />
    </G>
  );
}

interface DialLabelProps {
  text: string | null;
  x: number;
  y: number;
  color: string;
}

function DialLabel({ text, x, y, color }: DialLabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={FONTS.bold}
      fontSize={FONT_SIZE}
      fill={color}
    >
      {text}
    </SvgText>
  );
}

interface WindDialProps {
  airport: Airport;
  activeRunways: ActiveRunway[];
  /** The runway ends to name. Defaults to the active ones. */
  labelledIdents?: string[];
  /** The true bearing at the top of the dial: 0, or the variation for magnetic north. `wind` must use the same north. */
  northDeg: number;
  wind: Wind | null;
  windColor?: ColorName;
}

/** The airport's runways to scale, with the wind's arrow and sector. Decorative: the text below it says the same. */
export function WindDial({
  airport,
  activeRunways,
  labelledIdents,
  northDeg,
  wind,
  windColor = 'accent',
}: WindDialProps): ReactElement {
  const colors = useColors();
  const activeIdents = activeRunways.map((runway) => runway.ident);
  const layouts = layOutRunways(airport, activeRunways, northDeg, RUNWAY_RADIUS);
  const activeLayouts = layouts.filter((ends) =>
    ends.some(({ ident }) => ident !== null && activeIdents.includes(ident)),
  );
  const inactiveLayouts = layouts.filter((layout) => !activeLayouts.includes(layout));
  return (
    <View aria-hidden style={styles.dial}>
      <Svg width="100%" height="100%" viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={getTint(colors.muted, 0.6)} stroke={colors.border} />
        <Path d={MINOR_TICK_PATH} stroke={getTint(colors.secondary, 0.35)} />
        <Path d={MAJOR_TICK_PATH} stroke={getTint(colors.secondary, 0.7)} />
        {COMPASS_POINTS.map((text, index) => (
          <DialLabel
            key={text}
            text={text}
            color={colors.secondary}
            {...getPolarPoint(index * 90, COMPASS_LABEL_RADIUS)}
          />
        ))}
        {wind?.kind === 'directional' && wind.sector && <Sector sector={wind.sector} color={colors[windColor]} />}
        {[...inactiveLayouts, ...activeLayouts].map((layout, index) => (
          <RunwayStrip key={index} layout={layout} isActive={index >= inactiveLayouts.length} />
        ))}
        {wind && <WindArrow wind={wind} radius={RADIUS} length={ARROW_LENGTH} color={colors[windColor]} />}
        {layOutRunwayLabels(layouts, labelledIdents ?? activeIdents).map(({ ident, x, y }, index) => (
          <G key={index}>
            <Rect
              x={x - LABEL_WIDTH / 2}
              y={y - LABEL_HEIGHT / 2}
              width={LABEL_WIDTH}
              height={LABEL_HEIGHT}
              rx={4}
              fill={getTint(colors.card, 0.9)}
            />
            <DialLabel text={ident} x={x} y={y} color={colors.foreground} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { width: '100%', maxWidth: SIZE, aspectRatio: 1, alignSelf: 'center' } });
