import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { getTint } from '@/theme/colors';
import { useColors } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';

const SIZE = 200;
const CARDINAL_POINTS = [
  { label: 'N', x: 0, y: -88 },
  { label: 'E', x: 92, y: 4 },
  { label: 'S', x: 0, y: 96 },
  { label: 'W', x: -92, y: 4 },
];

/** A wind dial of an imaginary airport. */
export function EmptyAirportsIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
      <Circle r={78} fill={colors.card} stroke={colors.border} />
      {range(0, 360, 10).map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-78}
          y2={angleDeg % 30 === 0 ? -71 : -74}
          transform={`rotate(${angleDeg})`}
          stroke={getTint(colors.secondary, 0.5)}
        />
      ))}
      {CARDINAL_POINTS.map(({ label, x, y }) => (
        <Text key={label} x={x} y={y} textAnchor="middle" fontFamily={FONTS.bold} fontSize={11} fill={colors.secondary}>
          {label}
        </Text>
      ))}
      <G transform="rotate(250)">
        <Path d="M0 0 L-33 -70.7 A78 78 0 0 1 33 -70.7 Z" fill={getTint(colors.accent)} />
        <Path
          d="M-33 -70.7 A78 78 0 0 1 33 -70.7"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path
          d="M0 -60 L-9 -82 L0 -76 L9 -82 Z"
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </G>
      <Rect x={-16} y={-40} width={8} height={80} rx={2} transform="rotate(3)" fill={getTint(colors.secondary, 0.35)} />
      <G transform="rotate(58)">
        <Rect x={-5} y={-46} width={10} height={92} rx={2} fill={colors.foreground} />
        <Line y1={-40} y2={40} stroke={colors.card} strokeDasharray={[5, 4]} />
      </G>
    </Svg>
  );
}
