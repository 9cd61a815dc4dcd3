import { compact, uniq } from 'es-toolkit';
import type { WidgetTimelineEntry } from 'expo-widgets';
import { findCardAt, type AirportWidgetProps } from '@/lib/lockScreen/airportCard';
import { WIDGET_THEME, type IosWidgetProps } from './widgetProps';

export function getWidgetPropsAt({ palette, timelines }: AirportWidgetProps, timeMs: number): IosWidgetProps {
  return { theme: WIDGET_THEME, palette, cards: compact(timelines.map((timeline) => findCardAt(timeline, timeMs))) };
}

/** Merges the airports' timelines into the one that WidgetKit takes. */
export function buildWidgetTimeline(props: AirportWidgetProps, nowMs: number): WidgetTimelineEntry<IosWidgetProps>[] {
  const laterTimesMs = uniq(props.timelines.flat().map(({ startsAtMs }) => startsAtMs))
    .filter((timeMs) => timeMs > nowMs)
    .sort((first, second) => first - second);
  return [nowMs, ...laterTimesMs].map((timeMs) => ({ date: new Date(timeMs), props: getWidgetPropsAt(props, timeMs) }));
}
