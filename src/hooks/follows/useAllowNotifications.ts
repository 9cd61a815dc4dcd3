import { useServices } from '@/hooks/useServices';
import { refreshPermission, requestPermission } from '@/stores/follows/deliveryStore';

/** Returns a function that shows the system prompt, or opens the system settings once no prompt is left. */
export function useAllowNotifications(): () => Promise<void> {
  const { notifications } = useServices();
  return async () => {
    if ((await notifications.getPermission()) === 'undetermined') return requestPermission(notifications);
    await notifications.openSystemSettings();
    await refreshPermission(notifications);
  };
}
