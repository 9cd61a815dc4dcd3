import Bell from 'lucide-react-native/icons/bell';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapIcon from 'lucide-react-native/icons/map';
import Radar from 'lucide-react-native/icons/radar';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StackedPage } from '@/components/ui/StackedPage';

export function PrivacyScreen(): ReactElement {
  return (
    <StackedPage title="Privacy" subtitle="No account, no ads, no tracking">
      <SectionLabel>What stays here</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Smartphone}
          title="Your data"
          description="Your list of pins, history, limits and settings are stored only on this device. Nearby airports are worked out here too."
        />
      </RowGroup>
      <SectionLabel>What leaves this device</SectionLabel>
      <RowGroup>
        <ListRow
          icon={CloudSun}
          title="Airports and flights you look up"
          description="The Rampside server receives the airport, aircraft or flight you ask about, answers, and keeps no record of who asked."
        />
        <ListRow
          icon={Radar}
          title="The area you view"
          description="To find traffic, the server receives the map’s centre rounded to about 15 NM. It passes that area and your aircraft searches to the traffic provider, with nothing that identifies you."
        />
        <ListRow
          icon={Bell}
          title="What you follow"
          description="On iPhone and iPad, the server stores an anonymous push token with each follow, its alert options and its card’s theme, and sends alerts through Apple. A follow is deleted when you stop it, or after 7 days at most without use."
        />
        <ListRow
          icon={MapIcon}
          title="Google Maps"
          description="When you open a map, Google’s map software receives your IP address, the area shown, and device and usage details, under Google’s privacy policy. It doesn’t load before then."
        />
        <ListRow
          icon={Server}
          title="Your IP address"
          description="The server uses it only to answer and to limit excessive requests. It isn’t logged or saved."
        />
      </RowGroup>
    </StackedPage>
  );
}
