import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AirportsHeader } from '@/components/airports/AirportsHeader';
import { EmptyAirportsIllustration } from '@/components/airports/EmptyAirportsIllustration';
import { PinnedAirportList } from '@/components/airports/PinnedAirportList';
import { ActiveFollows } from '@/components/follows/ActiveFollows';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SplitView } from '@/components/ui/SplitView';
import { AirportDetail } from '@/components/weather/AirportDetail';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { usePinnedAirports } from '@/hooks/usePinnedAirports';
import { subscribeToAppendedPins, updatePinsFromTable } from '@/stores/pinStore';

function EmptyAirports({ onSearch }: { onSearch: () => void }): ReactElement {
  return (
    <>
      <ScreenHeader title="Airports" />
      <ScrollContent>
        <ActiveFollows />
        <EmptyState
          illustration={<EmptyAirportsIllustration />}
          title="Pin an airport to begin"
          message="See its ATIS, weather and runway winds at a glance. Pins stay on this device."
        >
          <Button icon={Search} label="Search airports" onPress={onSearch} />
        </EmptyState>
      </ScrollContent>
    </>
  );
}

export function AirportsScreen(): ReactElement {
  const navigation = useNavigation();
  const airports = usePinnedAirports();
  const isWideLayout = useIsWideLayout();
  const [chosenIcao, setChosenIcao] = useState<string | null>(null);

  useEffect(updatePinsFromTable, []);
  useEffect(() => subscribeToAppendedPins(({ icao }) => setChosenIcao(icao)), []);

  const openSearch = (): void => navigation.navigate('AirportSearch');
  const openAirport = useCallback(
    (icao: string): void => (isWideLayout ? setChosenIcao(icao) : navigation.navigate('AirportDetail', { icao })),
    [isWideLayout, navigation],
  );

  const chosenAirport = airports.find(({ icao }) => icao === chosenIcao) ?? airports[0];
  if (chosenAirport === undefined) {
    return (
      <Screen isBelowTabBar>
        <EmptyAirports onSearch={openSearch} />
      </Screen>
    );
  }

  const selectedIcao = isWideLayout ? chosenAirport.icao : null;
  return (
    <Screen isBelowTabBar>
      <SplitView
        list={
          <>
            <AirportsHeader onSearch={openSearch} />
            <PinnedAirportList
              airports={airports}
              selectedIcao={selectedIcao}
              header={<ActiveFollows />}
              onOpen={openAirport}
            />
          </>
        }
        detail={selectedIcao && <AirportDetail key={selectedIcao} icao={selectedIcao} />}
      />
    </Screen>
  );
}
