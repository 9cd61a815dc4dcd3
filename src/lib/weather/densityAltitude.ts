/** Constants of the troposphere in the International Standard Atmosphere. */
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const LAPSE_RATE_K_PER_FT = 0.0019812;
const PRESSURE_EXPONENT = 5.25588;

const ZERO_CELSIUS_K = 273.15;
const SCALE_HEIGHT_FT = SEA_LEVEL_TEMPERATURE_K / LAPSE_RATE_K_PER_FT;

/** Returns the height in the standard atmosphere that has the field's air density. Humidity is ignored. */
export function computeDensityAltitudeFt(elevationFt: number, temperatureC: number, qnhHpa: number): number {
  const qnhHeightFt = SCALE_HEIGHT_FT * (1 - (qnhHpa / SEA_LEVEL_PRESSURE_HPA) ** (1 / PRESSURE_EXPONENT));
  const pressureAltitudeFt = elevationFt + qnhHeightFt;
  const pressureRatio = (1 - pressureAltitudeFt / SCALE_HEIGHT_FT) ** PRESSURE_EXPONENT;
  const densityRatio = (pressureRatio * SEA_LEVEL_TEMPERATURE_K) / (temperatureC + ZERO_CELSIUS_K);
  return SCALE_HEIGHT_FT * (1 - densityRatio ** (1 / (PRESSURE_EXPONENT - 1)));
}
