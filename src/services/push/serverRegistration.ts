import type { ApiClient } from '../api/apiClient';
import { deleteFollow, putFollows } from '../api/followsApi';
import { FAILED_REGISTRATION, type PushGateway } from './pushGateway';

/** The half of a gateway that stores follows on the server, under a push token. */
export function createServerRegistration(api: ApiClient): Pick<PushGateway, 'register' | 'unregister'> {
  return {
    async register(token, follows, options) {
      if (!token) return FAILED_REGISTRATION;
      const result = await putFollows(api, { ...options, token: token.value, environment: token.environment, follows });
      return {
        notifier: result.pushEnabled ? 'server' : 'app',
        mayBeLate: !result.pushEnabled,
        follows: result.follows,
      };
    },
    async unregister(followId, token) {
      if (token) await deleteFollow(api, followId, token.value);
    },
  };
}
