import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { AIRCRAFT_OUTLINE_PATH } from '@/lib/map/aircraftOutline';
import { getTint } from '@/theme/colors';
import { useColors } from '@/theme/themeContext';

const FLOWN_PATH =
  'M12 110C28 110 30 66 46 66H52C68 66 70 110 86 110C106 110 108 38 128 38H140C160 38 162 110 182 110' +
  'C202 110 204 62 220 44';
const STOP_POSITIONS = [12, 86, 182];

/** The altitude profile of an aircraft that starts the third leg of its day. */
export function EmptyHistoryIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={260} height={120} viewBox="0 0 260 120">
      <Line x1={2} x2={258} y1={110} y2={110} stroke={colors.border} strokeWidth={2} strokeLinecap="round" />
      <Path d={`${FLOWN_PATH}V110Z`} fill={getTint(colors.accent)} />
      <Path d={FLOWN_PATH} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      {STOP_POSITIONS.map((x) => (
        <Circle key={x} cx={x} cy={110} r={5} fill={colors.background} stroke={colors.accent} strokeWidth={2.5} />
      ))}
      <G transform="translate(234 29) rotate(43) scale(1.4) translate(-12 -12)">
        <Path d={AIRCRAFT_OUTLINE_PATH} fill={colors.foreground} />
      </G>
    </Svg>
  );
}
