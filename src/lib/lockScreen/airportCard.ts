import type { FlightCardProps, FlightCategory } from '@/services/api/generated';

export type CardPalette = FlightCardProps['palette'];

/** Finished labels. No field is null: iOS keeps widget props in a property list, which cannot hold null. */
export interface AirportCardProps {
  icao: string;
  name: string;
  link: string;
  /** "R", "R / G" with a departure ATIS, "R old", or empty. */
  letters: string;
  /** "ATIS 12:55Z" or "No digital ATIS" */
  atisLabel: string;
  isAtisOld: boolean;
  windLabel: string;
  isWindOld: boolean;
  /** `none` without a current METAR. */
  category: FlightCategory | 'none';
  /** "MVFR · 12:55Z" or "Old · 10:55Z", with the time of the report that the wind is from. */
  reportLabel: string;
  conditionsLabel: string;
  accessibilityLabel: string;
}

/** An airport's card from `startsAtMs` until the next entry starts. */
export interface AirportCardEntry {
  startsAtMs: number;
  card: AirportCardProps;
}

export interface AirportWidgetProps {
  palette: CardPalette;
  /** For each pin, in order: its current card, then the cards that follow as its reports grow old. */
  timelines: AirportCardEntry[][];
}

/** Returns the card that applies at `timeMs`; before the first entry, that is the first card. */
export function findCardAt(timeline: readonly AirportCardEntry[], timeMs: number): AirportCardProps | undefined {
  return (timeline.findLast(({ startsAtMs }) => startsAtMs <= timeMs) ?? timeline[0])?.card;
}
