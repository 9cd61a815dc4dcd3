import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from './routes';

export const LINK_PREFIX = 'rampside://';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // A link opened from a cold start has the tabs below it, so Back works.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Airports: '', Map: 'map', History: 'history', Settings: 'settings' } },
      AirportSearch: 'search',
      AirportDetail: { path: 'airport/:icao', parse: { icao: (icao: string) => icao.trim().toUpperCase() } },
      Boards: 'boards',
      Airframe: 'airframe/:icao24',
      LegTrack: 'airframe/:icao24/:date/:legId',
      DataSources: 'data-sources',
      Privacy: 'privacy',
      Licences: 'licences',
      Disclaimer: 'disclaimer',
    },
  },
};
