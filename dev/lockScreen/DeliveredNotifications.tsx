import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { simulatedNotifications } from '../notifications/simulatedNotifications';
import { SYSTEM_COLORS } from './systemColors';

export function DeliveredNotifications({ onPress }: { onPress: () => void }): ReactElement[] {
  const delivered = useStore(simulatedNotifications.store, (centre) => centre.delivered);
  return delivered.map(({ id, title, body }) => (
    <Touchable
      key={id}
      testID="notification"
      style={styles.notification}
      onPress={() => {
        simulatedNotifications.press(id);
        onPress();
      }}
    >
      <View aria-hidden>
        <Image source={require('../../assets/icons/icon.png')} style={styles.icon} />
      </View>
      <View style={styles.texts}>
        <Text variant="strong" style={styles.text}>
          {title}
        </Text>
        <Text style={styles.text}>{body}</Text>
      </View>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: 22,
    backgroundColor: SYSTEM_COLORS.material,
  },
  icon: { width: 38, height: 38, borderRadius: 9 },
  texts: { flex: 1 },
  text: { color: SYSTEM_COLORS.text },
});
