import { createWidget } from 'expo-widgets';
import { IosAirportLayout } from './IosAirportLayout';
import { WIDGET_THEME, type IosWidgetConfiguration, type IosWidgetProps } from './widgetProps';

export const iosAirportWidget = createWidget<IosWidgetProps, IosWidgetConfiguration>(
  'AirportWidget',
  IosAirportLayout,
  {
    theme: WIDGET_THEME,
    palette: 'system',
    cards: [],
  },
);
