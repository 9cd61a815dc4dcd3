import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useOpenMap } from '@/hooks/useOpenMap';

const SCHIPHOL_ICAO = 'EHAM';

export function AirportLinks({ icao }: { icao: string }): ReactElement {
  const navigation = useNavigation();
  const openMap = useOpenMap();
  return (
    <>
      <Button label="Show on map" icon={MapIcon} variant="secondary" onPress={() => openMap({ airport: icao })} />
      {icao === SCHIPHOL_ICAO && (
        <Button label="Schiphol boards" icon={PlaneTakeoff} onPress={() => navigation.navigate('Boards')} />
      )}
    </>
  );
}
