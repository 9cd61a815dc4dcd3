import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { Traffic } from '@/hooks/map/useTraffic';

import { MapNotice } from './MapNotice';

/** Says why the map shows no aircraft, or only old ones. */
export function TrafficNotice({ traffic }: { traffic: Traffic }): ReactElement | null {
  const { aircraft, failure, isLoading, retry } = traffic;
  const action = { label: 'Retry', onPress: retry };

  if (failure === 'offline')
    return <MapNotice icon={WifiOff} message="Offline – traffic is not updating" action={action} />;
  if (failure === 'refused') return <MapNotice message="Couldn’t update traffic" action={action} />;
  if (aircraft.length > 0) return null;
  const message = isLoading ? 'Looking for aircraft…' : 'No aircraft here. Move the map or search.';
  return <MapNotice icon={Radar} color="secondary" message={message} />;
}
