import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegFacts } from '@/components/history/LegFacts';
import { NotInHistory } from '@/components/history/NotInHistory';
import { TrackMap } from '@/components/map/TrackMap';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SplitView } from '@/components/ui/SplitView';
import { useAirframe } from '@/hooks/history/useAirframe';
import { useStoredLeg } from '@/hooks/history/useStoredLeg';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useNow } from '@/hooks/useNow';
import { findAirport } from '@/lib/airports/airportTable';
import { MINUTE_MS } from '@/lib/format/time';
import { formatDayTitle } from '@/lib/history/dayList';
import { formatLegRoute, getLocalDate } from '@/lib/history/legText';
import { createTrackLabels } from '@/lib/history/trackLabels';
import { joinDetails } from '@/lib/map/aircraftText';
import type { ScreenProps } from '@/navigation/routes';
import type { Leg } from '@/services/api/generated/types.gen';
import { SPACING } from '@/theme/metrics';

function LegTrack({ leg }: { leg: Leg }): ReactElement {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const airframe = useAirframe(leg.icao24);
  const dayTitle = formatDayTitle(getLocalDate(leg), useNow(MINUTE_MS));
  const labels = useMemo(() => createTrackLabels(leg), [leg]);

  const openAirport = useCallback(
    (icao: string): void => {
      if (findAirport(icao)) navigation.navigate('AirportDetail', { icao });
    },
    [navigation],
  );

  const map = <TrackMap track={leg.track} labels={labels} onAirportPress={openAirport} />;
  return (
    <SplitView
      list={
        <>
          <ScreenHeader
            title={formatLegRoute(leg)}
            subtitle={joinDetails([leg.callsign, airframe?.registration, dayTitle])}
            onBack={navigation.goBack}
          />
          {!isWideLayout && <View style={styles.map}>{map}</View>}
          <LegFacts leg={leg} />
        </>
      }
      detail={isWideLayout ? map : null}
    />
  );
}

export function LegTrackScreen({ route: { params } }: ScreenProps<'LegTrack'>): ReactElement {
  const leg = useStoredLeg(params.icao24, params.date, params.legId);
  if (leg === null) return <NotInHistory subject="flight" />;
  return <Screen>{leg && <LegTrack leg={leg} />}</Screen>;
}

const styles = StyleSheet.create({ map: { height: '40%', marginBottom: SPACING.md } });
