import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

/** Values from a link arrive as strings; the screen validates them. */
export interface MapParams {
  airport?: string;
  icao24?: string;
  lat?: number | string;
  lon?: number | string;
  seenAt?: string;
}

export type TabParamList = {
  Airports: undefined;
  Map: MapParams | undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AirportSearch: undefined;
  AirportDetail: { icao: string };
  Boards: undefined;
  Airframe: { icao24: string };
  LegTrack: { icao24: string; date: string; legId: string };
  DataSources: undefined;
  Privacy: undefined;
  Licences: undefined;
  Disclaimer: undefined;
};

type ParamList = StackParamList & TabParamList;

export interface ScreenProps<Name extends keyof ParamList> {
  route: RouteProp<ParamList, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
