import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { AirportDetail } from '@/components/weather/AirportDetail';
import type { ScreenProps } from '@/navigation/routes';

export function AirportDetailScreen({ route }: ScreenProps<'AirportDetail'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <AirportDetail icao={route.params.icao} onBack={navigation.goBack} />
    </Screen>
  );
}
