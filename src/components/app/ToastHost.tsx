import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SECOND_MS } from '@/lib/format/time';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';

const MESSAGE_DURATION_MS = 4 * SECOND_MS;
const ACTION_DURATION_MS = 8 * SECOND_MS;

export function ToastHost(): ReactElement | null {
  const { toast, toastCount } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast and its action.
    Keyboard.dismiss();
    // The snackbar is a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <Snackbar
      key={toastCount}
      visible
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      style={styles.toast}
      wrapperStyle={styles.wrapper}
      onDismiss={() => {
        // An action may have shown the next toast already.
        if (useToastStore.getState().toast === toast) dismissToast();
      }}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 480, alignSelf: 'center' },
  toast: { margin: SPACING.lg, borderRadius: RADIUS.button },
  action: { minHeight: MIN_TARGET_SIZE },
});
