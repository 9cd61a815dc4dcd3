import type { ImageRequireSource } from 'react-native';

import type { AircraftSymbol } from '@/lib/map/markers';
import type { PaletteName } from '@/theme/colors';

/** Written by `npm run generate`. */
export const MARKER_IMAGES: Record<PaletteName, Record<AircraftSymbol, ImageRequireSource>> = {
  dim: {
    ground: require('../../../assets/map/dim/ground.png'),
    low: require('../../../assets/map/dim/low.png'),
    medium: require('../../../assets/map/dim/medium.png'),
    high: require('../../../assets/map/dim/high.png'),
    veryHigh: require('../../../assets/map/dim/veryHigh.png'),
    stale: require('../../../assets/map/dim/stale.png'),
    expired: require('../../../assets/map/dim/expired.png'),
    selected: require('../../../assets/map/dim/selected.png'),
    selectedStale: require('../../../assets/map/dim/selectedStale.png'),
    selectedExpired: require('../../../assets/map/dim/selectedExpired.png'),
  },
  bright: {
    ground: require('../../../assets/map/bright/ground.png'),
    low: require('../../../assets/map/bright/low.png'),
    medium: require('../../../assets/map/bright/medium.png'),
    high: require('../../../assets/map/bright/high.png'),
    veryHigh: require('../../../assets/map/bright/veryHigh.png'),
    stale: require('../../../assets/map/bright/stale.png'),
    expired: require('../../../assets/map/bright/expired.png'),
    selected: require('../../../assets/map/bright/selected.png'),
    selectedStale: require('../../../assets/map/bright/selectedStale.png'),
    selectedExpired: require('../../../assets/map/bright/selectedExpired.png'),
  },
};
