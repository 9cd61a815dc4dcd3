import { getApiFailure } from '@/services/api/apiClient';
import type { Follow } from '@/services/api/generated';
import type { AppServices } from '@/services/appServices';
import { FAILED_REGISTRATION, type PushToken, type RegistrationResult } from '@/services/push/pushGateway';
import { getCardPalette } from './cardPalette';
import { useDeliveryStore } from './deliveryStore';
import { adoptState, getEntries, useFollowStore } from './followStore';

/** Registers every follow and returns the side that notifies until the next registration. Never rejects. */
export async function registerFollows(services: AppServices): Promise<RegistrationResult['notifier']> {
  // A device that follows nothing asks for no token.
  const currentToken = getEntries().length > 0 ? await services.pushGateway.getToken() : null;
  const follows = getEntries().map(({ follow }) => follow);
  const token = follows.length > 0 ? currentToken : useFollowStore.getState().registeredToken;

  const result = await sendRegistration(services, token, follows).catch((error: unknown) => {
    // A request that timed out may have been stored, so its token must be kept for the removal.
    if (getApiFailure(error) === 'offline' && !useFollowStore.getState().registeredToken)
      useFollowStore.setState({ registeredToken: token });
    return FAILED_REGISTRATION;
  });
  result.follows.forEach(({ id, state }) => adoptState(id, state));
  useDeliveryStore.setState({ mayBeLate: result.mayBeLate && follows.length > 0 });
  return result.notifier;
}

/** Removes the token and every follow from the server. Rejects when the server may still hold them. */
export async function unregisterAllFollows(services: AppServices): Promise<void> {
  await sendRegistration(services, useFollowStore.getState().registeredToken, []);
}

async function sendRegistration(
  { pushGateway, lockScreen }: AppServices,
  token: PushToken | null,
  follows: Follow[],
): Promise<RegistrationResult> {
  const previousValue = useFollowStore.getState().registeredToken?.value;
  const { pushToStartToken, activities } = await lockScreen.getActivityTokens();
  const result = await pushGateway.register(token, follows, {
    palette: getCardPalette(),
    previousToken: previousValue === token?.value ? undefined : previousValue,
    pushToStartToken,
    activities: activities.filter(({ followId }) => follows.some(({ id }) => id === followId)),
  });
  if (token) useFollowStore.setState({ registeredToken: follows.length > 0 ? token : null });
  return result;
}
