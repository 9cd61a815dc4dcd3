import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '@/theme/mapColors';

const HIDDEN = [{ visibility: 'off' }];

/** Keeps coasts, borders, motorways, town names and airports, so that the aircraft stand out. Later rules win. */
export function buildGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.placeName }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colors.border }] },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'administrative.neighborhood', stylers: HIDDEN },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'road.local', stylers: HIDDEN },
    { featureType: 'transit.line', stylers: HIDDEN },
    { featureType: 'transit.station.airport', elementType: 'geometry.fill', stylers: [{ color: colors.border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'water', elementType: 'labels', stylers: HIDDEN },
  ];
}
