import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AirportSearchResults } from '@/components/airports/AirportSearchResults';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { useIsPinLimitReached } from '@/hooks/usePinnedAirports';
import type { Airport } from '@/lib/airports/airport';
import { PIN_LIMIT_MESSAGE, pinAirport } from '@/stores/pinActions';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';

export function AirportSearchScreen(): ReactElement {
  const navigation = useNavigation();
  const isPinLimitReached = useIsPinLimitReached();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const selectAirport = useCallback(
    (airport: Airport): void => {
      Keyboard.dismiss();
      if (isPinLimitReached) {
        navigation.navigate('AirportDetail', { icao: airport.icao });
        return;
      }
      pinAirport(airport);
      navigation.navigate('Tabs', { screen: 'Airports' }, { pop: true });
    },
    [isPinLimitReached, navigation],
  );

  return (
    <Screen>
      <ScreenHeader title="Pin an airport" onBack={navigation.goBack} />
      <View style={styles.fieldRow}>
        <SearchField autoFocus placeholder="Code, name or city" value={query} onChangeText={setQuery} />
      </View>
      <ScrollContent keyboardDismissMode="on-drag">
        {isPinLimitReached && <Banner icon={Pin} message={`${PIN_LIMIT_MESSAGE} You can still open any airport.`} />}
        <AirportSearchResults query={deferredQuery} onSelect={selectAirport} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldRow: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.md },
});
