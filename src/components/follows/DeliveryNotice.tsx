import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useAllowNotifications } from '@/hooks/follows/useAllowNotifications';
import { useDeliveryStore } from '@/stores/follows/deliveryStore';

/** Says why notifications will not arrive, or not on time. Shown beside an active follow. */
export function DeliveryNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { permission, mayBeLate } = useDeliveryStore();
  const allowNotifications = useAllowNotifications();
  const isBlocked = permission !== null && permission !== 'granted';
  if (!isBlocked && !mayBeLate) return null;

  return (
    <View style={style}>
      {isBlocked ? (
        <Banner
          icon={BellOff}
          message="Notifications are off"
          action={{ label: permission === 'denied' ? 'Open Settings' : 'Allow', onPress: allowNotifications }}
        />
      ) : (
        <Banner icon={Clock} message="Alerts may be late" />
      )}
    </View>
  );
}
