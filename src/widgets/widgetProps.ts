// The build step that embeds the widgets' first layout resolves relative imports only.
import type { AirportCardEntry, AirportCardProps, CardPalette } from '../lib/lockScreen/airportCard';
import { getCategoryColor } from '../theme/categoryColors';
import { PALETTES, type ColorName } from '../theme/colors';

/** A layout cannot import the theme, so the airport widgets receive it. */
export const WIDGET_THEME = {
  palettes: PALETTES,
  categoryColors: {
    VFR: getCategoryColor('VFR'),
    MVFR: getCategoryColor('MVFR'),
    IFR: getCategoryColor('IFR'),
    LIFR: getCategoryColor('LIFR'),
    none: getCategoryColor(null),
  } satisfies Record<AirportCardProps['category'], ColorName>,
};

interface ThemedProps {
  theme: typeof WIDGET_THEME;
  palette: CardPalette;
}

/** One entry of the WidgetKit timeline. All widgets share it, and each draws the airport that it is set to. */
export interface IosWidgetProps extends ThemedProps {
  cards: AirportCardProps[];
}

export interface IosWidgetConfiguration {
  /** An ICAO code, or `Automatic` for the first pin. */
  airport: string | null;
}

/** Glance has no timeline, so the layout selects each airport's entry whenever it is drawn. */
export interface AndroidWidgetProps extends ThemedProps {
  timelines: AirportCardEntry[][];
}
