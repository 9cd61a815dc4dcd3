import type { AtisWind, MetarReport, WindSector } from '@/services/api/generated';

export type NorthReference = 'true' | 'magnetic';

interface WindSpeed {
  speedKt: number;
  gustKt: number | null;
  /** True when the report gives a lower bound, such as P99KT. */
  isLowerBound: boolean;
}

export interface DirectionalWind extends WindSpeed {
  kind: 'directional';
  directionDeg: number;
  sector: WindSector | null;
  /** The north of `directionDeg` and `sector`. */
  reference: NorthReference;
}

interface NonDirectionalWind extends WindSpeed {
  kind: 'calm' | 'variable' | 'unknownDirection';
}

export type Wind = DirectionalWind | NonDirectionalWind;

type WindFields = Pick<MetarReport, 'windDirTrueDeg' | 'windVariable' | 'windKt' | 'gustKt' | 'windQualifier'> &
  Partial<Pick<MetarReport, 'windSector'>>;

/** Returns the gust, or the mean speed if there is no gust. */
export function getPeakSpeedKt({ speedKt, gustKt }: WindSpeed): number {
  return Math.max(speedKt, gustKt ?? 0);
}

function createWind(
  { directionDeg, reference, variable, sector, speedKt, gustKt }: AtisWind,
  isLowerBound: boolean,
): Wind {
  const speed = { speedKt, gustKt, isLowerBound };
  if (getPeakSpeedKt(speed) === 0) return { kind: 'calm', ...speed };
  if (variable) return { kind: 'variable', ...speed };
  if (directionDeg === null) return { kind: 'unknownDirection', ...speed };
  return { kind: 'directional', directionDeg, sector, reference, ...speed };
}

/** Reads the wind of a METAR or a TAF group, which is always true. Returns null if the speed is not reported. */
export function readCodedWind(fields: WindFields): Wind | null {
  if (fields.windKt === null) return null;
  return createWind(
    {
      directionDeg: fields.windDirTrueDeg,
      reference: 'true',
      variable: fields.windVariable,
      speedKt: fields.windKt,
      gustKt: fields.gustKt,
      sector: fields.windSector ?? null,
    },
    fields.windQualifier === 'moreThan',
  );
}

/** Reads the wind of an ATIS in the reference that the server decoded from its text. */
export function readAtisWind(wind: AtisWind): Wind {
  return createWind(wind, false);
}
