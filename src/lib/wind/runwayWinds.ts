import { orderBy } from 'es-toolkit';

import type { Runway } from '../airports/airport';
import { getAngleDifferenceDeg } from '../geo/angles';
import { convertWind } from './northReference';
import type { RunwayRole, RunwaySelection } from './runwaySelection';
import type { Wind } from './wind';
import { computeWindComponents, type WindComponents } from './windComponents';

export interface RunwayWind extends WindComponents {
  ident: string;
  /** Null when the runway in use is not known. */
  role: RunwayRole | null;
  trueHeadingDeg: number;
  isHeadingEstimated: boolean;
  /** The downwind end. Set only when the runway in use is not known. */
  oppositeEnd: { ident: string; tailKt: number } | null;
}

function computeOpenRunwayWind({ ends: [first, second], isHeadingEstimated }: Runway, trueWind: Wind): RunwayWind {
  const isSecondIntoWind =
    trueWind.kind === 'directional' && getAngleDifferenceDeg(trueWind.directionDeg, second.trueHeadingDeg) < 90;
  const [intoWindEnd, downwindEnd] = isSecondIntoWind ? [second, first] : [first, second];
  return {
    ident: intoWindEnd.ident,
    role: null,
    trueHeadingDeg: intoWindEnd.trueHeadingDeg,
    isHeadingEstimated,
    ...computeWindComponents(trueWind, intoWindEnd.trueHeadingDeg),
    oppositeEnd: {
      ident: downwindEnd.ident,
      tailKt: computeWindComponents(trueWind, downwindEnd.trueHeadingDeg).tailKt,
    },
  };
}

/** Returns one entry for each selected runway, largest crosswind first. Pass `wind` in the reference of its report. */
export function computeRunwayWinds(wind: Wind, selection: RunwaySelection, variationDeg: number): RunwayWind[] {
  const trueWind = convertWind(wind, 'true', variationDeg);
  const runwayWinds: RunwayWind[] = selection.isInUseKnown
    ? selection.activeRunways.map((runway) => ({
        ...runway,
        ...computeWindComponents(trueWind, runway.trueHeadingDeg),
        oppositeEnd: null,
      }))
    : selection.openRunways.map((runway) => computeOpenRunwayWind(runway, trueWind));
  return orderBy(runwayWinds, ['crossKt', 'tailKt'], ['desc', 'desc']);
}
