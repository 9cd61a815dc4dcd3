import { clamp, compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import type { Airport } from '@/lib/airports/airport';
import { findNearestAirports } from '@/lib/airports/nearestAirports';
import { getViewportRadiusNm, isInViewport, type MapViewport } from '@/lib/map/camera';
import { MAP_COLORS } from '@/theme/mapColors';
import { usePaletteName } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';

import { useLandRings } from './landRings';
import { buildGraticulePath, buildLandPath, buildLinePath, getViewPoint } from './svgPaths';

const MIN_ZOOM_BY_AIRPORT_SIZE = { large: 6.5, medium: 8.5, small: 10 };
const MIN_RUNWAY_ZOOM = 8.5;
const MIN_DESIGNATOR_ZOOM = 11;
const MAX_AIRPORT_COUNT = 600;
const AIRPORT_MARGIN_PT = 400;
const DESIGNATOR_OFFSET_PT = 14;

function listVisibleAirports(viewport: MapViewport): Airport[] {
  if (viewport.zoom < MIN_ZOOM_BY_AIRPORT_SIZE.large) return [];
  return findNearestAirports(viewport.center, getViewportRadiusNm(viewport) + 5, MAX_AIRPORT_COUNT)
    .map(({ airport }) => airport)
    .filter((airport) => viewport.zoom >= MIN_ZOOM_BY_AIRPORT_SIZE[airport.size])
    .filter((airport) => isInViewport(viewport, airport, AIRPORT_MARGIN_PT));
}

function AirportSymbol({ airport, viewport }: { airport: Airport; viewport: MapViewport }): ReactElement {
  const colors = MAP_COLORS[usePaletteName()];
  const { x, y } = getViewPoint(viewport, airport);
  const runwayPath = airport.runways
    .map(({ ends: [start, end] }) =>
      start.threshold && end.threshold ? buildLinePath(viewport, [start.threshold, end.threshold]) : '',
    )
    .join('');
  const hasRunways = viewport.zoom >= MIN_RUNWAY_ZOOM && runwayPath !== '';
  const textProps = { fill: colors.placeName, fontFamily: FONTS.semibold, fontSize: 10, textAnchor: 'middle' } as const;

  return (
    <G>
      {hasRunways ? (
        <Path d={runwayPath} stroke={colors.runway} strokeWidth={clamp(2 ** (viewport.zoom - 10), 1.4, 18)} />
      ) : (
        <Circle cx={x} cy={y} r={2.5} fill="none" stroke={colors.runway} strokeWidth={1.3} />
      )}
      {viewport.zoom < MIN_DESIGNATOR_ZOOM ? (
        <Text {...textProps} x={x} y={y + (hasRunways ? 12 + 2 ** (viewport.zoom - 6) : 15)} opacity={0.85}>
          {compact([airport.city, airport.iata ?? airport.icao]).join(' ')}
        </Text>
      ) : (
        airport.runways
          .flatMap(({ ends }) => ends)
          .map(({ ident, threshold, trueHeadingDeg }) => {
            if (!threshold) return null;
            const end = getViewPoint(viewport, threshold);
            const transform = `translate(${end.x} ${end.y}) rotate(${trueHeadingDeg})`;
            return (
              <Text {...textProps} key={ident} y={DESIGNATOR_OFFSET_PT} transform={transform}>
                {ident}
              </Text>
            );
          })
      )}
    </G>
  );
}

/** Countries, a graticule and airports, in place of Google's tiles. */
export const BaseMap = memo(function BaseMap({ viewport }: { viewport: MapViewport }): ReactElement {
  const colors = MAP_COLORS[usePaletteName()];
  const landPath = buildLandPath(viewport, useLandRings(viewport.zoom));
  return (
    <G>
      <Path
        d={landPath}
        fill="none"
        stroke={colors.border}
        strokeOpacity={0.2}
        strokeWidth={9}
        strokeLinejoin="round"
      />
      <Path d={landPath} fill={colors.land} stroke={colors.border} strokeLinejoin="round" />
      <Path d={buildGraticulePath(viewport)} stroke={colors.placeName} strokeOpacity={0.09} />
      {listVisibleAirports(viewport).map((airport) => (
        <AirportSymbol key={airport.icao} airport={airport} viewport={viewport} />
      ))}
    </G>
  );
});
