import { noop } from 'es-toolkit';
import { isExpired, type FollowEntry } from '@/lib/follows/followEntry';
import { MINUTE_MS } from '@/lib/format/time';
import { fetchFollowStatuses } from '@/services/api/followsApi';
import type { FollowStatus } from '@/services/api/generated';
import type { AppServices } from '@/services/appServices';
import type { RegistrationResult } from '@/services/push/pushGateway';
import { getNowMs } from '../clockStore';
import { findAirframe } from '../history/airframeStore';
import { addToHistory } from '../history/historyActions';
import { refreshRecentLegs } from '../history/refreshHistory';
import { getCardPalette } from './cardPalette';
import { drawCard } from './followCards';
import { adoptState, findEntry, removeEntry, updateEntry } from './followStore';

type Notifier = RegistrationResult['notifier'];

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Requests and applies the status of `entries`, and returns the time of their next check. Never rejects. */
export async function checkFollows(services: AppServices, entries: FollowEntry[], notifier: Notifier): Promise<number> {
  if (entries.length === 0) return Infinity;
  const request = { palette: getCardPalette(), follows: entries.map(({ follow }) => follow) };
  const statuses = await fetchFollowStatuses(services.api, request).catch(() => null);
  if (!statuses) {
    // Without this, an unreachable server would keep the follows, and Android's service, running indefinitely.
    entries.filter(({ follow }) => isExpired(follow, getNowMs())).forEach(({ follow }) => removeEntry(follow.id));
    return getNowMs() + RETRY_INTERVAL_MS;
  }

  // A follow whose native call fails keeps its state, so the next check repeats it. The others are unaffected.
  await Promise.allSettled(statuses.map((status) => applyStatus(services, status, notifier)));
  return Math.min(...statuses.map(({ nextCheckAt }) => Date.parse(nextCheckAt)));
}

async function applyStatus(services: AppServices, status: FollowStatus, notifier: Notifier): Promise<void> {
  const { id, card, notification, isEnded } = status;
  const entry = findEntry(id);
  if (!entry) return;
  updateEntry(id, { card: card ?? entry.card, aircraft: status.aircraft ?? entry.aircraft });
  // A followed flight number enters History when its aircraft is found.
  if (status.aircraft && !entry.aircraft) void addToHistory(services.api, status.aircraft);

  if (notifier === 'app') {
    if (notification) await services.notifications.show(notification);
    adoptState(id, status.state);
  }

  if (card && isEnded) await services.lockScreen.endCard(card);
  else if (card) await drawCard(services.lockScreen, id);

  // Removing a follow would cancel a last notification that the server has yet to push.
  if (!isEnded || (notifier === 'server' && notification)) return;

  // The finished leg is fetched first, because the removal of the last follow ends Android's service.
  const icao24 = status.aircraft?.icao24;
  if (icao24 && findAirframe(icao24)) await refreshRecentLegs(services.api, icao24).catch(noop);
  removeEntry(id);
}
