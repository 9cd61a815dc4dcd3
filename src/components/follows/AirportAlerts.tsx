import type { ReactElement } from 'react';
import { AirportCardSwitch } from '@/components/lockScreen/AirportCardSwitch';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFollow } from '@/hooks/follows/useFollow';
import { useServices } from '@/hooks/useServices';
import { getAirportSubject } from '@/lib/follows/subjects';
import { requestPermission } from '@/stores/follows/deliveryStore';
import { removeFollow } from '@/stores/follows/followActions';
import { DeliveryNotice } from './DeliveryNotice';

export function AirportAlerts({ icao }: { icao: string }): ReactElement {
  const services = useServices();
  const { entry, enable } = useFollow(getAirportSubject(icao));
  return (
    <Card title="Notifications">
      <SwitchRow
        title="Runway and category"
        description="When the runways in use or the flight category change"
        value={entry !== undefined}
        onChange={() => (entry ? removeFollow(services, entry) : void enable({}))}
      />
      {entry?.follow.kind === 'airport' && (
        <SwitchRow
          title="Each new ATIS letter"
          description="Usually once or twice an hour"
          value={entry.follow.notifyEachLetter}
          onChange={(notifyEachLetter) => void enable({ notifyEachLetter })}
        />
      )}
      <AirportCardSwitch icao={icao} onEnable={() => void requestPermission(services.notifications)} />
      {entry && <DeliveryNotice />}
    </Card>
  );
}
