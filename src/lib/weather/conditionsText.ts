import { upperFirst } from 'es-toolkit';

import type { CloudLayer, MetarReport, RunwayVisualRange, ValueQualifier } from '@/services/api/generated';

import {
  type AltitudeUnit,
  formatAltitude,
  formatInteger,
  HPA_PER_INHG,
  METERS_PER_FT,
  METERS_PER_SM,
  type PressureUnit,
  type Units,
  type VisibilityUnit,
} from '../format/units';
import type { Conditions } from './tafHours';

const COVER_LABELS = { FEW: 'few', SCT: 'scattered', BKN: 'broken', OVC: 'overcast', VV: 'vertical visibility' };
const CEILING_LABELS = { ...COVER_LABELS, VV: 'obscured' };
const CLOUD_TYPE_LABELS = { CB: 'cumulonimbus', TCU: 'towering cumulus' };
const MIN_KILOMETRE_VISIBILITY_M = 5000;
const SIXTEENTHS_PER_MILE = 16;
const RVR_STEP_FT = 100;

function formatQualifiedValue(value: string, unitLabel: string, qualifier: ValueQualifier | null): string {
  return `${qualifier === 'lessThan' ? '<' : ''}${value}${qualifier === 'moreThan' ? '+' : ''} ${unitLabel}`;
}

/** Rounds down, so that a converted visibility never looks better than the reported one. */
function formatTruncated(value: number): string {
  const factor = value < 1 ? 100 : value < 10 ? 10 : 1;
  return String(Math.floor(value * factor) / factor);
}

function formatSixteenths(sixteenthCount: number): string {
  const wholeMiles = Math.floor(sixteenthCount / SIXTEENTHS_PER_MILE);
  const remainder = sixteenthCount % SIXTEENTHS_PER_MILE;
  if (remainder === 0) return String(wholeMiles);
  const divisor = [8, 4, 2].find((candidate) => remainder % candidate === 0) ?? 1;
  const fraction = `${remainder / divisor}/${SIXTEENTHS_PER_MILE / divisor}`;
  return wholeMiles === 0 ? fraction : `${wholeMiles} ${fraction}`;
}

/** A value that was reported in miles comes back as the same fraction. */
function formatMiles(visibilityM: number): string {
  const sixteenthCount = Math.round((visibilityM / METERS_PER_SM) * SIXTEENTHS_PER_MILE);
  const isExact = Math.round((sixteenthCount / SIXTEENTHS_PER_MILE) * METERS_PER_SM) === visibilityM;
  return isExact ? formatSixteenths(sixteenthCount) : formatTruncated(visibilityM / METERS_PER_SM);
}

/** "600 m", "8 km", "10+ km" or "1 1/2 SM" */
export function formatVisibility(
  visibilityM: number,
  unit: VisibilityUnit,
  qualifier: ValueQualifier | null = null,
): string {
  if (unit === 'sm') return formatQualifiedValue(formatMiles(visibilityM), 'SM', qualifier);
  if (visibilityM >= MIN_KILOMETRE_VISIBILITY_M)
    return formatQualifiedValue(formatTruncated(visibilityM / 1000), 'km', qualifier);
  const stepM = visibilityM < 1000 ? 25 : 100;
  return formatQualifiedValue(formatInteger(Math.floor(visibilityM / stepM) * stepM), 'm', qualifier);
}

/** "1002" or "29.92". Hectopascals round down, as they do in a report. */
export function formatPressure(qnhHpa: number, unit: PressureUnit): string {
  return unit === 'inhg' ? (qnhHpa / HPA_PER_INHG).toFixed(2) : String(Math.floor(qnhHpa));
}

/** "−1°" */
export function formatTemperature(temperatureC: number): string {
  return `${formatInteger(temperatureC)}°`;
}

/** "broken 2,200 ft (cumulonimbus)" */
export function describeCloudLayer({ cover, baseFt, type }: CloudLayer, unit: AltitudeUnit): string {
  const height = baseFt === null ? 'at unknown height' : formatAltitude(baseFt, unit);
  return `${cover ? COVER_LABELS[cover] : 'cloud'} ${height}${type ? ` (${CLOUD_TYPE_LABELS[type]})` : ''}`;
}

function findCeilingLayer({ clouds, ceilingFt }: Conditions): CloudLayer | undefined {
  return clouds.find(({ cover, baseFt }) => cover !== 'FEW' && cover !== 'SCT' && baseFt === ceilingFt);
}

/** Says "None" only where the report proves that there is no ceiling. */
export function describeCeiling(conditions: Conditions, unit: AltitudeUnit): { value: string; detail: string | null } {
  const { ceilingFt, clouds, clearSky } = conditions;
  const layer = findCeilingLayer(conditions);
  const cover = layer?.cover ? upperFirst(CEILING_LABELS[layer.cover]) : null;
  if (ceilingFt !== null) return { value: formatAltitude(ceilingFt, unit), detail: cover };
  if (layer || (clouds.length === 0 && clearSky === null)) return { value: 'Unknown', detail: cover };
  return { value: 'None', detail: clearSky?.code ?? null };
}

/** "4 km in light rain, broken 800 ft" */
export function describeConditions(conditions: Conditions, units: Units): string {
  const { visibilityM, visibilityQualifier, weather, clouds, clearSky } = conditions;
  const visibility =
    visibilityM === null ? '' : formatVisibility(visibilityM, units.visibilityUnit, visibilityQualifier);
  const phenomena = weather.map(({ description }) => description.toLowerCase()).join(' and ');
  const sky = clouds.map((layer) => describeCloudLayer(layer, units.altUnit));
  const parts = [[visibility, phenomena].filter(Boolean).join(' in '), ...sky, clearSky?.description.toLowerCase()];
  return upperFirst(parts.filter(Boolean).join(', '));
}

function describeSkyBriefly(metar: MetarReport, unit: AltitudeUnit): string | undefined {
  const layer = findCeilingLayer(metar) ?? metar.clouds[0];
  if (layer?.cover && layer.baseFt !== null) return `${layer.cover} ${formatAltitude(layer.baseFt, unit)}`;
  return metar.clearSky?.code;
}

/** "8 km · -RA · BKN 2,200 ft · 9°" */
export function describeMetarBriefly(metar: MetarReport, units: Units): string {
  const { visibilityM, visibilityQualifier, weather, temperatureC } = metar;
  return [
    visibilityM !== null && formatVisibility(visibilityM, units.visibilityUnit, visibilityQualifier),
    weather[0]?.code,
    describeSkyBriefly(metar, units.altUnit),
    temperatureC !== null && formatTemperature(temperatureC),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Runway 27L: 550 m to 800 m, rising". In feet where visibility is shown in miles. */
export function describeRunwayVisualRange(rvr: RunwayVisualRange, unit: VisibilityUnit): string {
  const formatRange = (rangeM: number, qualifier: ValueQualifier | null): string =>
    unit === 'sm'
      ? formatQualifiedValue(
          formatInteger(Math.round(rangeM / METERS_PER_FT / RVR_STEP_FT) * RVR_STEP_FT),
          'ft',
          qualifier,
        )
      : formatQualifiedValue(formatInteger(rangeM), 'm', qualifier);
  const upperText = rvr.maxRangeM === null ? '' : ` to ${formatRange(rvr.maxRangeM, rvr.maxQualifier)}`;
  return `Runway ${rvr.runway}: ${formatRange(rvr.rangeM, rvr.qualifier)}${upperText}${rvr.trend ? `, ${rvr.trend}` : ''}`;
}
