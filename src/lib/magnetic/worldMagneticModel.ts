import { toDegrees, toRadians } from '../geo/angles';
import type { Coordinates } from '../geo/greatCircle';
import { GAUSS_COEFFICIENTS, MODEL_EPOCH_YEAR } from './coefficients.generated';

const WGS84_SEMI_MAJOR_AXIS_KM = 6378.137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const MODEL_REFERENCE_RADIUS_KM = 6371.2;
/** The east component divides by the cosine of the latitude, which is 0 at a pole. */
const MAX_LATITUDE_DEG = 89.9999;

interface GeocentricPosition {
  latRad: number;
  radiusKm: number;
}

interface LegendreTerm {
  value: number;
  /** Derivative with respect to latitude. */
  derivative: number;
}

const ZERO_TERM: LegendreTerm = { value: 0, derivative: 0 };

function toGeocentric(geodeticLatRad: number, altitudeKm: number): GeocentricPosition {
  const sinLat = Math.sin(geodeticLatRad);
  const curvatureRadiusKm = WGS84_SEMI_MAJOR_AXIS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);
  const axisDistanceKm = (curvatureRadiusKm + altitudeKm) * Math.cos(geodeticLatRad);
  const equatorDistanceKm = (curvatureRadiusKm * (1 - WGS84_ECCENTRICITY_SQUARED) + altitudeKm) * sinLat;
  return {
    latRad: Math.atan2(equatorDistanceKm, axisDistanceKm),
    radiusKm: Math.hypot(axisDistanceKm, equatorDistanceKm),
  };
}

/**
 * Returns a function that yields the Schmidt semi-normalised associated Legendre function of sin(`latRad`).
 * Each term is derived from those of lower degree, so calls must follow the order of `GAUSS_COEFFICIENTS`.
 */
function createLegendreSeries(latRad: number): (degree: number, order: number) => LegendreTerm {
  const sinLat = Math.sin(latRad);
  const cosLat = Math.cos(latRad);
  const termsByDegree: LegendreTerm[][] = [[{ value: 1, derivative: 0 }]];
  const getTerm = (degree: number, order: number): LegendreTerm => termsByDegree[degree]?.[order] ?? ZERO_TERM;

  function computeDiagonalTerm(degree: number): LegendreTerm {
    const previous = getTerm(degree - 1, degree - 1);
    const scale = degree === 1 ? 1 : Math.sqrt(1 - 1 / (2 * degree));
    return {
      value: scale * cosLat * previous.value,
      derivative: scale * (cosLat * previous.derivative - sinLat * previous.value),
    };
  }

  function computeInnerTerm(degree: number, order: number): LegendreTerm {
    const previous = getTerm(degree - 1, order);
    const secondPrevious = getTerm(degree - 2, order);
    const divisor = Math.sqrt(degree ** 2 - order ** 2);
    const previousWeight = (2 * degree - 1) / divisor;
    const secondPreviousWeight = Math.sqrt((degree - 1) ** 2 - order ** 2) / divisor;
    return {
      value: previousWeight * sinLat * previous.value - secondPreviousWeight * secondPrevious.value,
      derivative:
        previousWeight * (sinLat * previous.derivative + cosLat * previous.value) -
        secondPreviousWeight * secondPrevious.derivative,
    };
  }

  return (degree, order) => {
    const term = order === degree ? computeDiagonalTerm(degree) : computeInnerTerm(degree, order);
    (termsByDegree[degree] ??= []).push(term);
    return term;
  };
}

/**
 * Evaluates the World Magnetic Model as its technical report describes, and returns the declination, east positive.
 * `altitudeKm` is the height above the WGS 84 ellipsoid.
 */
export function computeDeclinationDeg(position: Coordinates, altitudeKm: number, decimalYear: number): number {
  const geodeticLatRad = toRadians(Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, position.lat)));
  const lonRad = toRadians(position.lon);
  const { latRad, radiusKm } = toGeocentric(geodeticLatRad, altitudeKm);
  const computeLegendreTerm = createLegendreSeries(latRad);
  const elapsedYears = decimalYear - MODEL_EPOCH_YEAR;

  let northNt = 0;
  let eastNt = 0;
  let downNt = 0;
  for (const { degree, order, g, h, gPerYear, hPerYear } of GAUSS_COEFFICIENTS) {
    const currentG = g + gPerYear * elapsedYears;
    const currentH = h + hPerYear * elapsedYears;
    const cosLon = Math.cos(order * lonRad);
    const sinLon = Math.sin(order * lonRad);
    const radialScale = (MODEL_REFERENCE_RADIUS_KM / radiusKm) ** (degree + 2);
    const harmonicNt = radialScale * (currentG * cosLon + currentH * sinLon);
    const { value, derivative } = computeLegendreTerm(degree, order);
    northNt -= harmonicNt * derivative;
    eastNt += (radialScale * order * (currentG * sinLon - currentH * cosLon) * value) / Math.cos(latRad);
    downNt -= (degree + 1) * harmonicNt * value;
  }

  const tiltRad = latRad - geodeticLatRad;
  const geodeticNorthNt = northNt * Math.cos(tiltRad) - downNt * Math.sin(tiltRad);
  return toDegrees(Math.atan2(eastNt, geodeticNorthNt));
}
