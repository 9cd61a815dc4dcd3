import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, useState, type ReactElement } from 'react';
import { AirframeDetail } from '@/components/history/AirframeDetail';
import { AirframeList } from '@/components/history/AirframeList';
import { EmptyHistoryIllustration } from '@/components/history/EmptyHistoryIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SplitView } from '@/components/ui/SplitView';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useOpenMap } from '@/hooks/useOpenMap';
import { useAirframeStore } from '@/stores/history/airframeStore';

function EmptyHistory(): ReactElement {
  const openMap = useOpenMap();
  return (
    <Screen isBelowTabBar>
      <ScreenHeader title="History" />
      <ScrollContent>
        <EmptyState
          illustration={<EmptyHistoryIllustration />}
          title="Track an aircraft’s day"
          message="Follow an aircraft on the map, or add it to History, and its flights collect here."
        >
          <Button icon={MapIcon} label="Find an aircraft" onPress={() => openMap({})} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { airframes } = useAirframeStore();
  const isWideLayout = useIsWideLayout();
  const [chosenIcao24, setChosenIcao24] = useState<string | null>(null);

  const openAirframe = useCallback(
    (icao24: string): void => (isWideLayout ? setChosenIcao24(icao24) : navigation.navigate('Airframe', { icao24 })),
    [isWideLayout, navigation],
  );

  const chosenAirframe = airframes.find(({ icao24 }) => icao24 === chosenIcao24) ?? airframes[0];
  if (chosenAirframe === undefined) return <EmptyHistory />;

  const selectedIcao24 = isWideLayout ? chosenAirframe.icao24 : null;
  return (
    <Screen isBelowTabBar>
      <SplitView
        list={<AirframeList airframes={airframes} selectedIcao24={selectedIcao24} onOpen={openAirframe} />}
        detail={selectedIcao24 && <AirframeDetail key={selectedIcao24} airframe={chosenAirframe} />}
      />
    </Screen>
  );
}
