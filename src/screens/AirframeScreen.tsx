import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AirframeDetail } from '@/components/history/AirframeDetail';
import { NotInHistory } from '@/components/history/NotInHistory';
import { Screen } from '@/components/ui/Screen';
import { useAirframe } from '@/hooks/history/useAirframe';
import type { ScreenProps } from '@/navigation/routes';

export function AirframeScreen({ route }: ScreenProps<'Airframe'>): ReactElement {
  const navigation = useNavigation();
  const airframe = useAirframe(route.params.icao24);
  if (!airframe) return <NotInHistory subject="aircraft" />;
  return (
    <Screen>
      <AirframeDetail key={airframe.icao24} airframe={airframe} onBack={navigation.goBack} />
    </Screen>
  );
}
