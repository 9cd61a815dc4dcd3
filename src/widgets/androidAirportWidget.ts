import { createWidget } from 'expo-widgets';
import { AndroidAirportLayout } from './AndroidAirportLayout';
import { WIDGET_THEME, type AndroidWidgetProps } from './widgetProps';

export const androidAirportWidget = createWidget<AndroidWidgetProps>('AirportWidget', AndroidAirportLayout, {
  theme: WIDGET_THEME,
  palette: 'system',
  timelines: [],
});
