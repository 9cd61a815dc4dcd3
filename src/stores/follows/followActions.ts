import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import {
  applyOptions,
  createEntry,
  hasBell,
  type FollowEntry,
  type FollowOptions,
  type FollowSubject,
} from '@/lib/follows/followEntry';
import { getFollowTitle } from '@/lib/follows/followText';
import type { AppServices } from '@/services/appServices';
import { playImpactHaptic } from '@/services/haptics';
import { getNowMs } from '../clockStore';
import { addToHistory } from '../history/historyActions';
import { showToast, showUndoToast } from '../toastStore';
import { requestPermission } from './deliveryStore';
import { MAX_FOLLOW_COUNT, removeEntry, saveEntry, selectEntry, useFollowStore } from './followStore';

/** Creates the follow of `subject`, or adds `options` to it. Returns false, and tells the user why, at the limit. */
export async function enableFollow(
  services: AppServices,
  subject: FollowSubject,
  options: FollowOptions,
): Promise<boolean> {
  // The prompt comes first, because a flight that is already late notifies at once.
  await requestPermission(services.notifications).catch(noop);
  const entry = selectEntry(useFollowStore.getState(), subject) ?? createEntry(subject, randomUUID(), getNowMs());
  const isSaved = saveWithFeedback(applyOptions(entry, options));
  if (isSaved && options.showCard && entry.aircraft) void addToHistory(services.api, entry.aircraft);
  return isSaved;
}

/** Turns off the card or the delay notifications of `subject`, and removes a follow that has neither left. */
export function disableFollow(services: AppServices, subject: FollowSubject, option: 'showCard' | 'notifyDelay'): void {
  const entry = selectEntry(useFollowStore.getState(), subject);
  if (!entry) return;
  const changedEntry = applyOptions(entry, { [option]: false });
  if (changedEntry.follow.showCard || hasBell(changedEntry.follow)) saveEntry(changedEntry);
  else removeFollow(services, entry);
}

export function removeFollow({ pushGateway }: AppServices, { follow }: FollowEntry): void {
  removeEntry(follow.id);
  // A failure needs no handling: the next registration omits the follow, which removes it too.
  pushGateway.unregister(follow.id, useFollowStore.getState().registeredToken).catch(noop);
}

/** Offers Undo, which restores the follow with its state, so that no notification is repeated. */
export function stopFollow(services: AppServices, entry: FollowEntry): void {
  removeFollow(services, entry);
  showUndoToast(`Stopped following ${getFollowTitle(entry)}`, () => {
    const isFollowedAgain = useFollowStore.getState().entries.some(({ follow }) => follow.key === entry.follow.key);
    if (!isFollowedAgain) saveWithFeedback({ ...entry, cardStartedAtMs: null });
  });
}

function saveWithFeedback(entry: FollowEntry): boolean {
  const isSaved = saveEntry(entry);
  if (isSaved) playImpactHaptic();
  else
    showToast({ message: `You have reached the limit of ${MAX_FOLLOW_COUNT} follows. Stop one on the Airports tab.` });
  return isSaved;
}
