import { convertSpeed, formatSpeed, type SpeedUnit, UNIT_LABELS } from '../format/units';
import { normalizeDeg } from '../geo/angles';
import type { RunwayWind } from './runwayWinds';
import { type DirectionalWind, getPeakSpeedKt, type Wind } from './wind';
import type { CrosswindSide } from './windComponents';

const SPOKEN_UNITS: Record<SpeedUnit, string> = { kt: 'knots', kmh: 'kilometres per hour' };
const KIND_LABELS = { calm: 'Calm', variable: 'Variable', unknownDirection: 'Direction unknown' };
const SIDE_LABELS: Record<CrosswindSide, string> = {
  left: 'From the left',
  right: 'From the right',
  either: 'From either side',
};

/** Rounds first, so that 359.6 and 0.4 are both "360". */
function formatDegrees(directionDeg: number): string {
  return String(normalizeDeg(Math.round(directionDeg)) || 360).padStart(3, '0');
}

/** "284°M", "Calm" or "Variable" */
export function formatWindDirection(wind: Wind): string {
  if (wind.kind !== 'directional') return KIND_LABELS[wind.kind];
  return `${formatDegrees(wind.directionDeg)}°${wind.reference === 'magnetic' ? 'M' : 'T'}`;
}

/** "12 kt" or "18 G28 kt" */
export function formatWindSpeed({ speedKt, gustKt, isLowerBound }: Wind, unit: SpeedUnit): string {
  const gustText = gustKt === null ? '' : ` G${convertSpeed(gustKt, unit)}`;
  return `${convertSpeed(speedKt, unit)}${gustText}${isLowerBound ? '+' : ''} ${UNIT_LABELS[unit]}`;
}

/** "210°T 18 G28 kt" */
export function formatWind(wind: Wind, unit: SpeedUnit): string {
  return wind.kind === 'calm' ? KIND_LABELS.calm : `${formatWindDirection(wind)} ${formatWindSpeed(wind, unit)}`;
}

/** "180° to 240°", or null without a sector. */
export function formatWindSector(wind: Wind): string | null {
  if (wind.kind !== 'directional' || wind.sector === null) return null;
  return `${formatDegrees(wind.sector.fromDeg)}° to ${formatDegrees(wind.sector.toDeg)}°`;
}

function formatSpokenDirection({ directionDeg, reference }: DirectionalWind): string {
  return `${formatDegrees(directionDeg)} degrees ${reference}`;
}

/** "280 degrees magnetic, 12 knots", for screen readers. */
export function formatSpokenWind(wind: Wind, unit: SpeedUnit): string {
  if (wind.kind === 'calm') return KIND_LABELS.calm;
  const direction = wind.kind === 'directional' ? formatSpokenDirection(wind) : KIND_LABELS[wind.kind];
  const gustText = wind.gustKt === null ? '' : `, gusting ${convertSpeed(wind.gustKt, unit)}`;
  const boundText = wind.isLowerBound ? ' or more' : '';
  return `${direction}, ${convertSpeed(wind.speedKt, unit)} ${SPOKEN_UNITS[unit]}${gustText}${boundText}`;
}

/** "13.9°W" */
export function formatVariation(variationDeg: number): string {
  const magnitude = Math.abs(variationDeg).toFixed(1);
  return Number(magnitude) === 0 ? '0°' : `${magnitude}°${variationDeg > 0 ? 'E' : 'W'}`;
}

/** "24 kt", or "about 24 kt" when the runway's heading is estimated. */
export function formatComponent(componentKt: number, runway: RunwayWind, unit: SpeedUnit): string {
  return `${runway.isHeadingEstimated ? 'about ' : ''}${formatSpeed(componentKt, unit)}`;
}

/** "Variable" and "Up to 3 kt from any side" */
export function describeUndirectedWind(wind: Wind, unit: SpeedUnit): { title: string; detail: string } {
  const detail =
    wind.kind === 'calm'
      ? 'No crosswind or tailwind'
      : `Up to ${formatSpeed(getPeakSpeedKt(wind), unit)} from any side`;
  return { title: formatWindDirection(wind), detail };
}

interface RunwayWindText {
  /** "Cross 24 kt" */
  title: string;
  /** "From the left · head 25 kt" */
  detail: string;
  /** "no tailwind" or "tailwind 8 kt" */
  tailwind: string;
  /** "Other end, 06: tailwind 28 kt" */
  oppositeEnd: string | null;
}

export function describeRunwayWind(runway: RunwayWind, unit: SpeedUnit): RunwayWindText {
  const { crossKt, side, headKt, tailKt, oppositeEnd } = runway;
  const describeTailwind = (componentKt: number): string =>
    componentKt > 0 ? `tailwind ${formatComponent(componentKt, runway, unit)}` : 'no tailwind';
  const sideText = side ? SIDE_LABELS[side] : 'Along the runway';
  return {
    title: `Cross ${formatComponent(crossKt, runway, unit)}`,
    detail: headKt === 0 && tailKt > 0 ? sideText : `${sideText} · head ${formatComponent(headKt, runway, unit)}`,
    tailwind: describeTailwind(tailKt),
    oppositeEnd: oppositeEnd && `Other end, ${oppositeEnd.ident}: ${describeTailwind(oppositeEnd.tailKt)}`,
  };
}
