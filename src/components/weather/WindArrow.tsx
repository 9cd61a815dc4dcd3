import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Wind } from '@/lib/wind/wind';
import { useColors } from '@/theme/themeContext';

interface WindArrowProps {
  wind: Wind;
  /** The radius of the dial, whose centre is the origin. */
  radius: number;
  length: number;
  color: string;
}

/** An arrow on the upwind rim of a dial. A wind without a direction is a dashed rim, and a calm draws nothing. */
export function WindArrow({ wind, radius, length, color }: WindArrowProps): ReactElement | null {
  const colors = useColors();
  if (wind.kind === 'calm') return null;
  if (wind.kind !== 'directional') {
    return (
      <Circle
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeDasharray={[length / 4, length / 3]}
        strokeLinecap="round"
      />
    );
  }

  const tailY = -radius - length * 0.2;
  const halfWidth = length * 0.4;
  const outline = `M0 ${tailY + length} L${-halfWidth} ${tailY} L0 ${tailY + length * 0.26} L${halfWidth} ${tailY} Z`;
  return (
    <Path
      d={outline}
      transform={`rotate(${wind.directionDeg})`}
      fill={color}
      stroke={colors.card}
      strokeWidth={length / 16}
      strokeLinejoin="round"
    />
  );
}
