import type { ApiClient } from '@/services/api/apiClient';
import type { PushGateway, PushMessage } from '@/services/push/pushGateway';
import { createServerRegistration } from '@/services/push/serverRegistration';

export interface FakePushGateway extends PushGateway {
  /** Passes `message` to the handlers, as the system would. */
  emitMessage(message: PushMessage): Promise<void>;
}

/** Registers with the server as an iPhone does. The dev server enables push for `production` tokens only. */
export function createFakePushGateway(api: ApiClient, token: string): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => Promise<void>>();
  return {
    ...createServerRegistration(api),
    getToken: async () => ({ value: token, environment: 'production' }),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async emitMessage(message) {
      await Promise.all([...handlers].map((handler) => handler(message)));
    },
  };
}
