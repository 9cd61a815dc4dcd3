import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFollow } from '@/hooks/follows/useFollow';
import { getDelayBasis } from '@/lib/follows/delayBasis';
import { getDelayOptions } from '@/lib/follows/followEntry';
import { getAircraftSubject } from '@/lib/follows/subjects';
import type { AircraftDetail, AircraftPosition } from '@/services/api/generated';
import { showUndoToast } from '@/stores/toastStore';
import { SPACING } from '@/theme/metrics';
import { DelayAlertForm } from './DelayAlertForm';
import { DeliveryNotice } from './DeliveryNotice';

interface FlightFollowActionsProps {
  position: AircraftPosition;
  detail: AircraftDetail | null;
  /** A button that shares the row of the bell. */
  children: ReactNode;
}

export function FlightFollowActions({ position, detail, children }: FlightFollowActionsProps): ReactElement {
  const subject = getAircraftSubject(position, detail);
  const { entry, enable, disable } = useFollow(subject);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFollowing = entry?.follow.showCard ?? false;
  const isBellOn = getDelayOptions(entry) !== null;

  const follow = (): void => void enable({ showCard: true });
  const closeSheet = (): void => setIsSheetOpen(false);

  function stopFollowingFlight(): void {
    disable('showCard');
    showUndoToast(`${subject.title} removed from your Lock Screen`, follow);
  }

  return (
    <View style={styles.actions}>
      {isFollowing ? (
        <Button
          variant="selected"
          icon={Check}
          label="Following"
          accessibilityHint="Stops following"
          onPress={stopFollowingFlight}
        />
      ) : (
        <Button icon={Radio} label="Follow" accessibilityHint="Shows the flight on your Lock Screen" onPress={follow} />
      )}
      <View style={styles.row}>
        <Button
          variant={isBellOn ? 'selected' : 'secondary'}
          icon={isBellOn ? BellRing : Bell}
          label={isBellOn ? 'Alerts on' : 'Notify on delay'}
          style={styles.bell}
          onPress={() => setIsSheetOpen(true)}
        />
        {children}
      </View>
      {entry && <DeliveryNotice />}
      <Sheet title="Notify on delay" isOpen={isSheetOpen} onClose={closeSheet}>
        <DelayAlertForm subject={subject} basis={getDelayBasis(detail)} onDone={closeSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  bell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
