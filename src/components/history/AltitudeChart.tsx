import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { buildAltitudeProfile, PROFILE_SIZE } from '@/lib/history/altitudeProfile';
import type { Leg } from '@/services/api/generated/types.gen';
import { getTint } from '@/theme/colors';
import { useColors } from '@/theme/themeContext';

/** The margin keeps the strokes at the edges whole. */
const VIEW_BOX = `-1 -4 ${PROFILE_SIZE + 2} ${PROFILE_SIZE + 8}`;
const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinejoin: 'round',
  vectorEffect: 'non-scaling-stroke',
} as const;

/** Fills its parent. */
export function AltitudeChart({ leg }: { leg: Leg }): ReactElement {
  const colors = useColors();
  const profile = buildAltitudeProfile(leg);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Line {...STROKE_PROPS} x2={PROFILE_SIZE} y1={PROFILE_SIZE} y2={PROFILE_SIZE} stroke={colors.border} />
        {profile && (
          <>
            <Path d={profile.areaPath} fill={getTint(colors.accent, 0.16)} />
            <Path {...STROKE_PROPS} d={profile.receivedPath} stroke={colors.accent} />
            <Path {...STROKE_PROPS} d={profile.gapPath} stroke={colors.accent} strokeDasharray={[3, 3]} />
          </>
        )}
      </Svg>
    </View>
  );
}
