import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAirframe } from '@/hooks/history/useAirframe';
import { useServices } from '@/hooks/useServices';
import type { AircraftPosition } from '@/services/api/generated/types.gen';
import { playImpactHaptic } from '@/services/haptics';
import { addToHistory } from '@/stores/history/historyActions';
import { SPACING } from '@/theme/metrics';

/** Adds the aircraft to History, and from then on opens its legs. */
export function AddToHistoryButton({ position }: { position: AircraftPosition }): ReactElement {
  const { api } = useServices();
  const navigation = useNavigation();
  const isInHistory = useAirframe(position.icao24) !== null;

  function addAircraft(): void {
    playImpactHaptic();
    void addToHistory(api, position);
  }

  return isInHistory ? (
    <Button
      variant="selected"
      icon={Check}
      label="In History"
      accessibilityHint="Opens this aircraft’s flights"
      style={styles.button}
      onPress={() => navigation.navigate('Airframe', { icao24: position.icao24 })}
    />
  ) : (
    <Button variant="secondary" icon={History} label="Add to History" style={styles.button} onPress={addAircraft} />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.md } });
