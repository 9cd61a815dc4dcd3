import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { convertDirectionDeg } from '@/lib/wind/northReference';
import type { ForecastWind } from '@/lib/weather/forecastWind';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';
import { useColors } from '@/theme/themeContext';
import { WindArrow } from './WindArrow';

const SIZE = 52;
const RADIUS = 22;
const RUNWAY_HALF_LENGTH = 12;
const ARROW_LENGTH = 13;

interface SmallWindDialProps {
  summary: WeatherSummary;
  /** Replaces the reported wind. */
  forecast?: ForecastWind;
}

/** The wind against the runway with the largest crosswind. Decorative: the text beside it says the same. */
export function SmallWindDial({ summary, forecast }: SmallWindDialProps): ReactElement {
  const colors = useColors();
  const wind = forecast ? forecast.wind : summary.wind?.wind;
  const [runway] = (forecast ?? summary).runwayWinds;
  const isOld = !forecast && summary.wind?.isOld;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      <Circle r={RADIUS} fill={colors.muted} stroke={colors.border} />
      {runway && (
        <Line
          y1={-RUNWAY_HALF_LENGTH}
          y2={RUNWAY_HALF_LENGTH}
          transform={`rotate(${convertDirectionDeg(runway.trueHeadingDeg, 'true', summary.northReference, summary.variationDeg)})`}
          stroke={summary.runways.isInUseKnown ? colors.foreground : colors.secondary}
          strokeWidth={4.5}
        />
      )}
      {wind && (
        <WindArrow wind={wind} radius={RADIUS} length={ARROW_LENGTH} color={isOld ? colors.secondary : colors.accent} />
      )}
    </Svg>
  );
}
