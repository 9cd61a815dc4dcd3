import { withTimeout } from 'es-toolkit';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { addNotificationReceivedListener, addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { SECOND_MS } from '@/lib/format/time';
import type { ApiClient } from '../api/apiClient';
import { parseAlertData } from '../notifications/phoneNotifications';
import type { PushGateway, PushToken } from './pushGateway';
import { createServerRegistration } from './serverRegistration';

/** iOS neither returns a token nor fails while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

async function getToken(): Promise<PushToken | null> {
  try {
    const { data } = await withTimeout(getDevicePushTokenAsync, TOKEN_TIMEOUT_MS);
    // The environment comes from the provisioning profile. It is null in an App Store build, which has none.
    const environment = await getIosPushNotificationServiceEnvironmentAsync();
    return { value: String(data), environment: environment === 'development' ? 'sandbox' : 'production' };
  } catch {
    return null;
  }
}

export function createApnsGateway(api: ApiClient): PushGateway {
  return {
    ...createServerRegistration(api),
    getToken,
    onMessage(handler) {
      const subscriptions = [
        addPushTokenListener(() => void handler({ type: 'tokenChange' })),
        addNotificationReceivedListener((notification) => {
          const alert = parseAlertData(notification);
          if (alert?.state) void handler({ type: 'alert', ...alert });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
