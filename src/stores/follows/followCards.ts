import { HOUR_MS } from '@/lib/format/time';
import type { FollowCard } from '@/services/api/generated';
import type { LockScreen } from '@/services/lockScreen/lockScreen';
import { getNowMs } from '../clockStore';
import { getCardPalette } from './cardPalette';
import { useDeliveryStore } from './deliveryStore';
import { findEntry, getEntries, updateEntry } from './followStore';

/** iOS ends a Live Activity at this age. A younger card that is not running was dismissed by the user. */
const MAX_CARD_AGE_MS = 8 * HOUR_MS;

/** Starts or updates the card of a follow from its stored props, in the current theme. */
export async function drawCard(lockScreen: LockScreen, followId: string): Promise<void> {
  const entry = findEntry(followId);
  if (!entry?.card || !entry.follow.showCard) return;
  const card = applyPalette(entry.card, getCardPalette());

  const isStartDue = entry.cardStartedAtMs === null || getNowMs() - entry.cardStartedAtMs >= MAX_CARD_AGE_MS;
  if (!isStartDue) await lockScreen.updateCard(card, { mayBeLate: useDeliveryStore.getState().mayBeLate });
  else if (await lockScreen.showCard(card)) updateEntry(followId, { cardStartedAtMs: getNowMs() });
}

export async function redrawCards(lockScreen: LockScreen): Promise<void> {
  await Promise.allSettled(getEntries().map(({ follow }) => drawCard(lockScreen, follow.id)));
}

/** Removes the running cards whose follow has been stopped, or is a bell alone now. */
export async function removeUnusedCards(lockScreen: LockScreen): Promise<void> {
  const followIds = await lockScreen.listCardFollowIds();
  const unusedIds = followIds.filter((followId) => !findEntry(followId)?.follow.showCard);
  await Promise.allSettled(unusedIds.map((followId) => lockScreen.removeCard(followId)));
}

function applyPalette<Card extends FollowCard>(card: Card, palette: FollowCard['props']['palette']): Card {
  return { ...card, props: { ...card.props, palette } };
}
